import type { Summary } from '@weftwatch/domain/contracts/reports';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { BarList } from '@/components/common/charts/BarList';
import { localName } from '@/locales';
import { formatPercent } from '@/utils/numbers';
import { describeMetres } from '@/utils/words';

import { colorAgainst } from './reportWords';

interface ShiftComparisonProps {
  shifts: (Summary & { name: string })[];
  target: number;
}

export const ShiftComparison = ({ shifts, target }: ShiftComparisonProps) => {
  const { t } = useTranslation();
  const bars = shifts.flatMap(({ name, efficiencyPct: value, metres }) =>
    value === null
      ? []
      : {
          label: localName(name),
          value,
          detail: describeMetres(metres),
          color: colorAgainst(target, value),
        },
  );
  if (bars.length < 2) return null;

  return (
    <Card title={t('reports.byShift')}>
      <BarList bars={bars} max={100} formatValue={formatPercent} summary={t('reports.byShift')} />
    </Card>
  );
};
