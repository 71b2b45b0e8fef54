import { useNavigation } from '@react-navigation/native';
import { efficiencyPct } from '@weftwatch/domain/efficiency';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { CodeLine } from '@/components/pages/floor/CodeLine';
import { StatusCard } from '@/components/pages/floor/StatusCard';
import { StatusLine } from '@/components/pages/floor/StatusLine';
import { useLoomWords } from '@/components/pages/floor/useLoomWords';
import type { LoomActions } from '@/components/pages/loomDetail/useLoomActions';
import { palette, radii, sizes, spacing } from '@/constants/theme';
import { useStyleName } from '@/services/floor/hooks';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { formatPercent } from '@/utils/numbers';
import { describeMetres, joinFacts } from '@/utils/words';

import type { MyLoom } from './useMyLooms';

interface MyLoomCardProps extends MyLoom {
  actions: LoomActions;
}

export const MyLoomCard = ({ loom, startsAt, isAfterShift, actions }: MyLoomCardProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { timeOf } = useFactoryTime();
  const words = useLoomWords();
  const style = useStyleName()(loom.styleId);
  // After the bell, what matters to this operator is the run that they worked.
  const endedRun = isAfterShift ? loom.endedRun : null;
  const facts = endedRun
    ? joinFacts(
        words.lastCounted(endedRun),
        endedRun.lastCountAt && formatPercent(efficiencyPct(endedRun)),
      )
    : joinFacts(
        words.reason(loom),
        words.atLastCount(loom) || words.efficiency(loom),
        loom.metres > 0 && describeMetres(loom.metres),
        style ?? (loom.lastCountAt && !words.atLastCount(loom) && words.lastCounted(loom)),
      );

  const renderButton = (
    name: 'start' | 'end' | 'stop' | 'reason' | 'count',
    variant: 'go' | 'primary' | 'secondary',
  ) => {
    const action = actions[name];
    const label = t(`myLooms.${name}`);
    return (
      action && (
        <Button
          size="glove"
          variant={variant}
          label={label}
          accessibilityLabel={`${label}: ${loom.code}`}
          onPress={action.onPress}
          style={styles.button}
        />
      )
    );
  };

  return (
    <Card style={styles.card}>
      <StatusCard loom={loom}>
        <Touchable
          haptic
          aria-label={joinFacts(loom.code, words.status(loom), facts)}
          onPress={() => navigate('LoomDetail', { loomId: loom.id })}
          style={styles.facts}
        >
          <CodeLine large loom={loom}>
            <StatusLine large loom={loom} />
          </CodeLine>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {facts}
          </Text>
        </Touchable>
      </StatusCard>

      {startsAt ? (
        <Tag icon="lock-clock" label={t('myLooms.yoursFrom', { time: timeOf(startsAt) })} />
      ) : (
        <View style={styles.buttons}>
          {renderButton('start', 'go') ||
            renderButton('end', 'go') ||
            renderButton('stop', 'primary')}
          {renderButton('reason', 'secondary') || renderButton('count', 'secondary')}
          {actions.quality && (
            <Touchable
              haptic
              aria-label={`${actions.quality.label}: ${loom.code}`}
              onPress={actions.quality.onPress}
              style={styles.quality}
            >
              <Icon name={actions.quality.icon} size={sizes.iconLarge} color={palette.primary} />
              <Text variant="captionStrong" tone="primary">
                {t('myLooms.quality')}
              </Text>
            </Touchable>
          )}
        </View>
      )}
      {endedRun && <Tag icon="bell-ring-outline" label={t('myLooms.countOnly')} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.xs, borderRadius: radii.group },
  facts: { flexGrow: 1, paddingHorizontal: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
  quality: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.glove,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.page,
  },
});
