import type { Report } from '@weftwatch/domain/contracts/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { palette, sizes, spacing } from '@/constants/theme';
import { formatPercent } from '@/utils/numbers';
import { describeMetres, describeMinutes, describePicks, joinFacts } from '@/utils/words';

import { toneAgainst } from '../floor/EfficiencyFigure';
import { operatorName } from './reportWords';

interface OperatorTableProps {
  operators: Report['operators'];
  target: number;
}

export const OperatorTable = ({ operators, target }: OperatorTableProps) => {
  const { t } = useTranslation();
  return (
    <Card title={t('reports.operators')}>
      {operators.map((row) => (
        <View accessible key={row.operatorId} style={styles.row}>
          <View style={styles.who}>
            <Text variant="smallStrong">{operatorName(row)}</Text>
            <Text variant="caption" tone="muted">
              {joinFacts(
                describePicks(row.picks),
                t('reports.down', { minutes: describeMinutes(row.downtimeMinutes) }),
              )}
            </Text>
          </View>
          <View>
            <Text variant="smallStrong" align="right" tone={toneAgainst(target, row.efficiencyPct)}>
              {formatPercent(row.efficiencyPct)}
            </Text>
            <Text variant="caption" align="right">
              {describeMetres(row.metres)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: palette.divider,
  },
  who: { flex: 1 },
});
