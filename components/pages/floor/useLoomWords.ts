import type { RunCount } from '@weftwatch/domain/contracts/floor';
import { useTranslation } from 'react-i18next';

import type { LoomView } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useNow } from '@/services/redux/hooks';
import { formatPercent, formatWhole } from '@/utils/numbers';
import { describeDuration, joinFacts } from '@/utils/words';

export const isStopped = ({ baseStatus }: LoomView) =>
  baseStatus === 'stopped' || baseStatus === 'breakdown';

/** Its figure would be 0.0%, which would say that it had woven nothing. */
export const awaitsCount = (loom: LoomView) =>
  !loom.gatewayId && !loom.lastCountAt && loom.picks === 0 && loom.capacity > 0;

/** A loom's state in words, the same wherever it is shown. */
export const useLoomWords = () => {
  const { t } = useTranslation();
  const { timeOf } = useFactoryTime();
  const now = useNow();
  const reasons = useAppSelector((state) => state.snapshot.plan?.stopReasons);

  return {
    status: (loom: LoomView) =>
      joinFacts(
        t(`common.status.${loom.status}`),
        describeDuration(now - Date.parse(loom.statusSince)),
      ),
    reason: (loom: LoomView) =>
      isStopped(loom) &&
      (reasons?.find(({ id }) => id === loom.openReasonId)?.label ?? t('stoppages.noReasonYet')),
    efficiency: (loom: LoomView) =>
      awaitsCount(loom) ? t('floor.noCountYet') : formatPercent(loom.efficiencyPct),
    speed: (loom: LoomView) => t('units.picksPerMin', { value: formatWhole(loom.picksPerMin) }),
    lastCounted: ({ lastCountAt }: RunCount) =>
      lastCountAt ? t('floor.counted', { time: timeOf(lastCountAt) }) : t('floor.noCountYet'),
  };
};
