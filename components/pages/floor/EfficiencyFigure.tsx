import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/common/Figure';
import { formatPercent } from '@/utils/numbers';

export const toneAgainst = (target: number, percent: number | null) => {
  if (percent === null) return 'muted';
  return percent < target ? 'warning' : 'success';
};

interface EfficiencyFigureProps {
  label?: string;
  percent: number | null;
  target: number;
  /** Takes the target's place under the figure. */
  note?: string | false;
  /** It is not to be judged by the target. */
  isStale?: boolean;
  large?: boolean;
}

/** An efficiency, coloured by how it stands to the target. */
export const EfficiencyFigure = ({
  label,
  percent,
  target,
  note,
  isStale,
  large,
}: EfficiencyFigureProps) => {
  const { t } = useTranslation();
  return (
    <Figure
      large={large}
      label={label ?? t('figures.efficiency')}
      value={formatPercent(percent)}
      hint={note || t('figures.target', { target: formatPercent(target) })}
      tone={isStale ? 'muted' : toneAgainst(target, percent)}
    />
  );
};
