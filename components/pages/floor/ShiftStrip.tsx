import { lengthOf } from '@weftwatch/domain/spans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { selectCurrentRun, selectNextRun } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useNow } from '@/services/redux/hooks';
import { describeDuration, joinFacts } from '@/utils/words';

interface ShiftStripProps {
  /** A figure, shown beside the shift's name. */
  children?: ReactNode;
}

export const ShiftStrip = ({ children }: ShiftStripProps) => {
  const { t } = useTranslation();
  const { hoursOf, whenOf } = useFactoryTime();
  const now = useNow();
  const run = useAppSelector(selectCurrentRun);
  const next = useAppSelector(selectNextRun);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.shift}>
          <Text variant="title" role="heading">
            {run?.name ?? t('floor.noShift')}
          </Text>
          <Text variant="caption" tone="muted">
            {run &&
              joinFacts(
                hoursOf(run),
                t('floor.left', { duration: describeDuration(run.endAt - now) }),
              )}
            {!run && next && t('floor.nextShift', { name: next.name, time: whenOf(next.startAt) })}
          </Text>
        </View>
        {children}
      </View>
      {run && (
        <ProgressBar label={t('floor.progress')} progress={(now - run.startAt) / lengthOf(run)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shift: { flex: 1 },
});
