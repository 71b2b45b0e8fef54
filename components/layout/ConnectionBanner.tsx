import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { sizes, spacing, statusTones, tones } from '@/constants/theme';
import { selectQueue } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

/** Says how old the screen is when the server is out of reach, and what has not been sent. */
export const ConnectionBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { whenOf } = useFactoryTime();
  const { waiting, stuck } = useAppSelector(selectQueue);
  const staleSince = useAppSelector(({ connection, snapshot }) =>
    connection.isReached ? 0 : snapshot.updatedAt,
  );
  const isStale = staleSince > 0;
  const isStalled = useAppSelector(({ connection }) => connection.isStalled);
  const showsWaiting = (isStale || isStalled) && waiting.length > 0;
  if (!isStale && !showsWaiting && stuck.length === 0) return null;

  const tone = stuck.length > 0 ? tones.error : statusTones.offline;
  const message = joinFacts(
    isStale && t('connection.lastUpdated', { time: whenOf(staleSince) }),
    showsWaiting && t('connection.waitingCount', { total: waiting.length }),
    stuck.length > 0 && t('connection.notSentCount', { total: stuck.length }),
  );

  return (
    <Touchable
      aria-label={message}
      onPress={() => navigation.navigate('NotSent')}
      style={[styles.banner, { backgroundColor: tone.tint }]}
    >
      <Icon name={isStale ? 'cloud-off-outline' : 'alert-circle-outline'} color={tone.text} />
      <Text variant="smallStrong" color={tone.text} style={styles.message}>
        {message}
      </Text>
      <Icon name="chevron-right" color={tone.text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
