import { isClosingTime } from '@weftwatch/domain/counts';
import { CLOSING_TIME } from '@weftwatch/domain/limits';
import { MINUTE } from '@weftwatch/domain/time';
import { useTranslation } from 'react-i18next';

import type { LoomView } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';

import type { Unit } from './amounts';
import { countedUntil, type CountBasis } from './countBasis';

/** What someone must know before typing picks or metres for this loom now, if anything. */
export const useCountHint = () => {
  const { t } = useTranslation();
  const { timeOf } = useFactoryTime();

  return (loom: LoomView, basis: CountBasis | undefined, unit: Unit) => {
    if (!basis || unit === 'reading' || unit === 'panel') return undefined;
    if (loom.countedByPanel && !isClosingTime(basis.run, basis.at))
      return t('production.panelFrom', { time: timeOf(basis.run.endAt - CLOSING_TIME) });
    const since = countedUntil(basis);
    const { gatewayGap: gap } = basis;
    if (gap && gap.endAt < basis.at - MINUTE)
      return t('production.onlyBetween', {
        from: timeOf(since ?? gap.startAt),
        to: timeOf(gap.endAt),
      });
    return since === null ? undefined : t('production.onlySince', { time: timeOf(since) });
  };
};
