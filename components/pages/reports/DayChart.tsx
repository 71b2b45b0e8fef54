import type { Report } from '@weftwatch/domain/contracts/reports';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ColumnChart } from '@/components/common/charts/ColumnChart';
import { formatPercent } from '@/utils/numbers';
import { describeDay } from '@/utils/words';

import { colorAgainst } from './reportWords';

interface DayChartProps {
  days: Report['days'];
  target: number;
}

export const DayChart = ({ days, target }: DayChartProps) => {
  const { t } = useTranslation();
  const percents = days.flatMap(({ efficiencyPct }) => efficiencyPct ?? []);
  if (percents.length < 2) return null;

  return (
    <Card title={t('reports.byDay')}>
      <ColumnChart
        columns={days.map(({ date, efficiencyPct: value }) => ({
          label: describeDay(date),
          value,
          color: colorAgainst(target, value),
        }))}
        mark={{ value: target, label: t('figures.target', { target: formatPercent(target) }) }}
        formatValue={formatPercent}
        formatTick={(value) => `${value}%`}
        summary={t('reports.byDaySummary', {
          lowest: formatPercent(Math.min(...percents)),
          highest: formatPercent(Math.max(...percents)),
        })}
      />
    </Card>
  );
};
