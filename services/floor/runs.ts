import type { PlannedRun } from '@weftwatch/domain/contracts/floor';
import type { RunName, ShiftRun } from '@weftwatch/domain/contracts/shifts';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import type { OperatorPeriod } from '@weftwatch/domain/operatorPeriods';
import { parseSpan, spanAt, type Span } from '@weftwatch/domain/spans';
import { groupBy } from 'es-toolkit';

import { localName } from '@/locales';

/** A run in the form that the calculations take. */
export interface FloorRun extends Span, RunName {
  name: string;
  /** By loom. */
  operatorPeriods: Record<string, (OperatorPeriod & { operatorName: string })[] | undefined>;
}

export const toFloorRun = (run: ShiftRun & Partial<PlannedRun>): FloorRun => {
  const operatorPeriods = (run.crew ?? []).flatMap((post) => {
    const period = {
      operatorId: post.operatorId,
      operatorName: post.operatorName,
      ...parseSpan(post),
    };
    return post.loomIds.map((loomId) => ({ ...period, loomId }));
  });
  return {
    ...parseSpan(run),
    shiftId: run.id,
    date: run.date,
    name: localName(run.name),
    operatorPeriods: groupBy(operatorPeriods, ({ loomId }) => loomId),
  };
};

export const runKey = ({ shiftId, date }: RunName) => `${date} ${shiftId}`;

export const isSameRun = (run: Partial<RunName>, other: RunName | null | undefined) =>
  !!other && run.shiftId === other.shiftId && run.date === other.date;

/** The run under way, and the one that ended within the last hour and still takes counts. */
export const runsAt = (runs: readonly FloorRun[], at: number) => ({
  current: spanAt(runs, at),
  ended: runs.filter(({ endAt }) => endAt <= at && at < endAt + COUNT_GRACE).pop(),
});
