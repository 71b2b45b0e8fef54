import type { RunCount, Tile } from '@weftwatch/domain/contracts/floor';
import { countedEfficiencyPct } from '@weftwatch/domain/efficiency';
import { MINUTE } from '@weftwatch/domain/time';
import { useTranslation } from 'react-i18next';

import { localName } from '@/locales';
import { useStopReason } from '@/services/floor/hooks';
import type { LoomView } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useNow } from '@/services/redux/hooks';
import { formatPercent, formatWhole, NO_FIGURE } from '@/utils/numbers';
import { describeDuration, joinFacts } from '@/utils/words';

export const isStopped = ({ baseStatus }: LoomView) =>
  baseStatus === 'stopped' || baseStatus === 'breakdown';

const COUNT_IS_OLD = 15 * MINUTE;

/** Its figure would be 0.0%, which would say that it had woven nothing. */
export const awaitsCount = (loom: Tile) =>
  !loom.gatewayId && !loom.lastCountAt && loom.picks === 0 && loom.uncountedCapacity > 0;

/** A loom's state in words, the same wherever it is shown. */
export const useLoomWords = () => {
  const { t } = useTranslation();
  const { timeOf } = useFactoryTime();
  const now = useNow();
  const reasonWith = useStopReason();

  return {
    status: (loom: LoomView) =>
      joinFacts(
        t(`common.status.${loom.status}`),
        describeDuration(now - Date.parse(loom.statusSince)),
      ),
    reason: (loom: LoomView) =>
      isStopped(loom) &&
      joinFacts(
        loom.fitterName && t('repairs.isOnIt', { name: loom.fitterName }),
        localName(reasonWith(loom.openReasonId)?.label ?? t('stoppages.noReasonYet')),
      ),
    /** Its figure sinks as an old count falls behind, so this gives the one that it had then. */
    atLastCount: (loom: LoomView) =>
      loom.lastCountAt !== null &&
      loom.uncountedCapacity > 0 &&
      now - Date.parse(loom.lastCountAt) >= COUNT_IS_OLD &&
      t('floor.atCount', {
        percent: formatPercent(countedEfficiencyPct(loom) ?? 0),
        time: timeOf(loom.lastCountAt),
      }),
    efficiency: (loom: LoomView) =>
      awaitsCount(loom) ? t('floor.noCountYet') : formatPercent(loom.efficiencyPct),
    speed: ({ picksPerMin, status }: LoomView, { isShort = false } = {}) =>
      t(isShort ? 'units.perMin' : 'units.picksPerMin', {
        value: picksPerMin === 0 && status === 'running' ? NO_FIGURE : formatWhole(picksPerMin),
      }),
    lastCounted: ({ lastCountAt }: Pick<RunCount, 'lastCountAt'>) =>
      lastCountAt ? t('floor.counted', { time: timeOf(lastCountAt) }) : t('floor.noCountYet'),
  };
};
