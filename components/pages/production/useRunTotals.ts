import { skipToken } from '@reduxjs/toolkit/query';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { dialStepOf } from '@weftwatch/domain/dialReadings';
import { lengthOf } from '@weftwatch/domain/spans';
import { HOUR, MINUTE } from '@weftwatch/domain/time';

import { runKey, type FloorRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useNow } from '@/services/redux/hooks';

import type { RunTotals } from './reviewCount';
import { useRunCountQuery } from './services/api';

const JUST_NOW = 15 * MINUTE;

/** How looms stand in the two runs that their tiles know. */
export const useRecentTotals = () => {
  const { countIn } = useAccess();
  const now = useNow();

  const totalsIn = (loom: LoomView, run: FloorRun): RunTotals | undefined => {
    // A reading that goes in behind a later one is compared with one that only the server knows.
    if (dialStepOf(loom) && loom.lastCountAt && run.endAt <= now) return undefined;
    const count = countIn(loom, run);
    if (!count) return undefined;
    const until = Math.min(now, run.endAt);
    return {
      ...count,
      elapsed: until - run.startAt,
      length: lengthOf(run),
      isJustCounted: !!count.lastCountAt && Date.parse(count.lastCountAt) > until - JUST_NOW,
    };
  };

  /** The loom worked a run that has ended, and has no count from its last hour. */
  const awaitsClosingCount = (loom: LoomView, run: FloorRun) => {
    const { capacity = 0, lastCountAt } = countIn(loom, run) ?? {};
    const isClosed = !!lastCountAt && Date.parse(lastCountAt) >= run.endAt - HOUR;
    return run.endAt <= now && capacity > 0 && !isClosed;
  };

  return { totalsIn, awaitsClosingCount };
};

/** How a loom stands in any run. An older one is fetched. */
export const useRunTotals = (loom: LoomView, run: RunName): RunTotals | undefined => {
  const { totalsIn } = useRecentTotals();
  const recent = useAccess()
    .runsToCount(loom)
    .find((other) => runKey(other) === runKey(run));
  const isNeeded = !recent && run.shiftId !== '' && !dialStepOf(loom);
  const older = useRunCountQuery(
    isNeeded ? { id: loom.id, shiftId: run.shiftId, date: run.date } : skipToken,
  );
  return recent
    ? totalsIn(loom, recent)
    : older.currentData && { ...older.currentData, elapsed: 0 };
};
