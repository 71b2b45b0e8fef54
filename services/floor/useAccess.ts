import { canCountRun, canSupervise, canWriteToLoom } from '@weftwatch/domain/permissions';
import { compact } from 'es-toolkit';

import { useAppSelector, useMember, useNow } from '../redux/hooks';
import type { FloorRun } from './runs';
import { selectCurrentRun, selectEndedRun, type LoomView } from './selectors';

/** What the signed-in member may do now, by the same rules that the server refuses by. */
export const useAccess = () => {
  const member = useMember();
  const now = useNow();
  const current = useAppSelector(selectCurrentRun);
  const ended = useAppSelector(selectEndedRun);

  /** What is on record for a loom in one of the two runs that its tile knows. */
  const countIn = (loom: LoomView, run: FloorRun) => (run === current ? loom : loom.endedRun);

  const takesCounts = (loom: LoomView) =>
    member !== null &&
    !loom.retired &&
    (!loom.gatewayId || (loom.status === 'offline' && canSupervise(member)));

  const satOut = (loom: LoomView, run: FloorRun) =>
    !loom.isNew &&
    countIn(loom, run)?.capacity === 0 &&
    (run !== current || loom.baseStatus === 'idle');

  /** The run that just ended, the one under way, both or neither. */
  const runsToCount = (loom: LoomView) =>
    compact([ended, current]).filter(
      (run) =>
        member &&
        takesCounts(loom) &&
        !satOut(loom, run) &&
        canCountRun(member, run, run.operatorPeriods[loom.id] ?? [], now),
    );

  return {
    countIn,
    runsToCount,
    // A supervisor can always name an earlier run.
    canCount: (loom: LoomView) =>
      member && canSupervise(member) ? takesCounts(loom) : runsToCount(loom).length > 0,
    canWrite: (loom: LoomView) =>
      member !== null &&
      !loom.retired &&
      canWriteToLoom(member, current?.operatorPeriods[loom.id] ?? [], now),
  };
};
