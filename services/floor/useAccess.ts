import type { Audit } from '@weftwatch/domain/contracts/corrections';
import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import {
  canCorrect,
  canExplain,
  canSetReason,
  canSupervise,
  canWriteToLoom,
  countTimeIn,
  recentPeriodOf,
} from '@weftwatch/domain/permissions';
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
    member !== null && !loom.retired && (!loom.gatewayId || canSupervise(member));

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
        countTimeIn(member, run, run.operatorPeriods[loom.id] ?? [], now) !== null,
    );

  const recentPeriodsOn = (loomId: string) =>
    compact([ended, current]).flatMap((run) => run.operatorPeriods[loomId] ?? []);

  return {
    canCorrect: ({ loomId, enteredBy, at }: Audit & { loomId: string; at: string }) => {
      const periods = recentPeriodsOn(loomId).filter(({ startAt }) => startAt <= Date.parse(at));
      return (
        member !== null &&
        canCorrect(member, { enteredBy: enteredBy?.userId ?? null }, periods, now)
      );
    },
    /** It is theirs, or was within the hour. */
    hadLoom: (loom: LoomView) =>
      member !== null && recentPeriodOf(member, recentPeriodsOn(loom.id), now) !== undefined,
    canExplain: (stoppage: Stoppage) =>
      member !== null &&
      canSetReason(member, stoppage) &&
      canExplain(member, Date.parse(stoppage.startAt), recentPeriodsOn(stoppage.loomId), now),
    countIn,

    /** Whoever started a stop may end it, even when the loom is no longer theirs. */
    startedStopOn: (loom: LoomView) => loom.openStoppageBy === member?.userId,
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
