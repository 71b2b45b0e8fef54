import { useTranslation } from 'react-i18next';

import { Pair } from '../Pair';
import { Text } from '../Text';

interface ChartReadoutProps {
  reading?: { label: string; value: string };
}

/** The touched value. It sits above the chart, where the hand does not cover it. */
export const ChartReadout = ({ reading }: ChartReadoutProps) => {
  const { t } = useTranslation();

  if (reading) return <Pair label={reading.label} value={reading.value} tone="primary" />;

  return (
    <Text variant="small" tone="muted">
      {t('common.chart.touchHint')}
    </Text>
  );
};
