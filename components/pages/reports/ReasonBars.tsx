import type { ReasonTotal } from '@weftwatch/domain/contracts/floor';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { BarList } from '@/components/common/charts/BarList';
import { Text } from '@/components/common/Text';
import { statusTones } from '@/constants/theme';
import { describeMinutes } from '@/utils/words';

import { reasonName } from './reportWords';

interface ReasonBarsProps {
  title: string;
  subtitle?: string;
  reasons: readonly ReasonTotal[];
}

export const ReasonBars = ({ reasons, ...heading }: ReasonBarsProps) => {
  const { t } = useTranslation();
  const bars = reasons.map((reason) => ({
    label: reasonName(reason),
    value: reason.minutes,
    detail: t('units.stoppages', { count: reason.count }),
    color: statusTones[reason.reasonId ? 'stopped' : 'idle'].edge,
  }));

  return (
    <Card {...heading}>
      {bars.length > 0 ? (
        <BarList bars={bars} formatValue={describeMinutes} summary={heading.title} />
      ) : (
        <Text variant="small" tone="muted">
          {t('reports.noDowntime')}
        </Text>
      )}
    </Card>
  );
};
