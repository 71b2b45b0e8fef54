import { lengthOf } from '@weftwatch/domain/spans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text, type TextTone } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { selectCurrentRun, selectNextRun } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useNow, usePlan } from '@/services/redux/hooks';
import { describeDuration, joinFacts } from '@/utils/words';

/** The figure that is shown beside the shift's name. */
interface ShiftStripProps {
  label: string;
  value: string;
  hint?: string;
  tone?: TextTone;
  /** `Shortcut`s, which stand beside it. */
  children?: ReactNode;
}

export const ShiftStrip = ({ label, value, hint, tone, children }: ShiftStripProps) => {
  const { t } = useTranslation();
  const { hoursOf, whenOf, today } = useFactoryTime();
  const now = useNow();
  const run = useAppSelector(selectCurrentRun);
  const next = useAppSelector(selectNextRun);
  const dayOff = usePlan()?.daysOff.find(({ date }) => date === today);

  return (
    <View style={styles.strip}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.shift}>
            <Text variant="bodyStrong" role="heading">
              {run?.name ??
                (dayOff ? t('floor.dayOff', { label: dayOff.label }) : t('floor.noShift'))}
            </Text>
            <Text variant="caption" tone="muted">
              {run &&
                joinFacts(
                  hint && hoursOf(run),
                  t('floor.left', { duration: describeDuration(run.endAt - now) }),
                )}
              {!run &&
                next &&
                t('floor.nextShift', { name: next.name, time: whenOf(next.startAt) })}
            </Text>
          </View>
          <View accessible aria-label={`${label}: ${joinFacts(value, hint)}`} style={styles.figure}>
            <Text variant={hint ? 'title' : 'bodyStrong'} tone={tone} align="right">
              {value}
            </Text>
            {hint && (
              <Text variant="caption" tone="muted" align="right">
                {hint}
              </Text>
            )}
          </View>
        </View>
        {run && (
          <ProgressBar
            thin
            label={t('floor.progress')}
            progress={(now - run.startAt) / lengthOf(run)}
          />
        )}
      </Card>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shift: { flex: 1 },
  figure: { maxWidth: '50%' },
});
