import type { PlannedRun } from '@weftwatch/domain/contracts/floor';
import type { RunName, ShiftRun } from '@weftwatch/domain/contracts/shifts';
import type { Holding } from '@weftwatch/domain/holdings';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { parseSpan, spanAt, type Span } from '@weftwatch/domain/spans';
import { groupBy } from 'es-toolkit';

/** A run in the form that the calculations take. */
export interface FloorRun extends Span, RunName {
  name: string;
  /** By loom. */
  holdings: Record<string, (Holding & { operatorName: string })[] | undefined>;
}

export const toFloorRun = (run: ShiftRun & Partial<PlannedRun>): FloorRun => {
  const holdings = (run.crew ?? []).flatMap((post) => {
    const holding = {
      operatorId: post.operatorId,
      operatorName: post.operatorName,
      ...parseSpan(post),
    };
    return post.loomIds.map((loomId) => ({ ...holding, loomId }));
  });
  return {
    ...parseSpan(run),
    shiftId: run.id,
    date: run.date,
    name: run.name,
    holdings: groupBy(holdings, ({ loomId }) => loomId),
  };
};

export const runKey = ({ shiftId, date }: Partial<RunName>) => `${date} ${shiftId}`;

/** The run under way, and the one that ended within the last hour and still takes counts. */
export const runsAt = (runs: readonly FloorRun[], at: number) => ({
  current: spanAt(runs, at),
  ended: runs.filter(({ endAt }) => endAt <= at && at < endAt + COUNT_GRACE).pop(),
});
