import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/common/Figure';
import { formatPercent } from '@/utils/numbers';

interface EfficiencyFigureProps {
  label?: string;
  percent: number | null;
  target: number;
  large?: boolean;
}

/** An efficiency, coloured by how it stands to the target. */
export const EfficiencyFigure = ({ label, percent, target, large }: EfficiencyFigureProps) => {
  const { t } = useTranslation();
  const tone = Number(percent) < target ? 'warning' : 'success';
  return (
    <Figure
      large={large}
      label={label ?? t('figures.efficiency')}
      value={formatPercent(percent)}
      hint={t('figures.target', { target: formatPercent(target) })}
      tone={percent === null ? 'muted' : tone}
    />
  );
};
