import { useNavigation } from '@react-navigation/native';
import { describeAlert, describeAlerts } from '@weftwatch/domain/alerts/wording';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { palette, spacing } from '@/constants/theme';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { currentLanguage } from '@/services/language';
import { useNow } from '@/services/redux/hooks';
import { describeDuration, joinFacts } from '@/utils/words';

import { stateTones, typeLooks } from './alertLooks';
import type { AlertGroup } from './groupAlerts';
import { useAlertMoves } from './useAlertMoves';

interface AlertRowProps {
  group: AlertGroup;
  onOpenGroup: () => void;
}

export const AlertRow = ({ group: { id, lead: alert, alerts }, onOpenGroup }: AlertRowProps) => {
  const isAlone = alerts.length === 1;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { whenOf } = useFactoryTime();
  const moves = useAlertMoves(alert, isAlone ? undefined : id);
  const age = describeDuration(useNow() - Date.parse(alert.createdAt));
  const { title, body } = isAlone
    ? describeAlert(currentLanguage(), alert)
    : describeAlerts(currentLanguage(), alerts);

  const renderMoves = (_progress: unknown, _drag: unknown, row: SwipeableMethods) => (
    // Screen readers get the same moves as actions on the row.
    <View aria-hidden style={styles.moves}>
      {moves.map(({ name, onPress, ...button }) => (
        <Button key={name} {...button} size="small" onPress={() => onPress().finally(row.close)} />
      ))}
    </View>
  );

  return (
    // The list reuses rows. With the key, one that was swiped open does not stay so for the next.
    <Swipeable
      key={id}
      enabled={moves.length > 0}
      renderRightActions={renderMoves}
      childrenContainerStyle={styles.row}
    >
      <ListRow
        {...typeLooks[alert.type]}
        title={title}
        subtitle={`${body}\n${joinFacts(whenOf(alert.createdAt), alert.fitterName)}`}
        right={
          <View style={styles.state}>
            <Tag label={t(`alerts.state.${alert.state}`)} tone={stateTones[alert.state]} />
            <Text variant="caption" tone="muted">
              {t('alerts.ago', { duration: age })}
            </Text>
          </View>
        }
        chevron={false}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          void moves.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={isAlone ? () => navigate('Alert', { alertId: alert.id }) : onOpenGroup}
      />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { backgroundColor: palette.surface },
  state: { alignItems: 'flex-end', gap: spacing.xs },
  moves: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
});
