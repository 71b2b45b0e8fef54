import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate } from '@weftwatch/domain/time';
import { partition } from 'es-toolkit';

import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { listLooms } from '../looms/listLooms';
import { runsOnDates, type StoredRun } from '../runs/storedRuns';
import { calculateRows } from './calculateRows';
import { fillFigures } from './fillFigures';

/** The selected rows as the table `figures`: cached for ended runs, calculated for the current. */
export const FIGURES = `(
  SELECT * FROM (
    SELECT * FROM run_figures WHERE run_id = ANY($endedRunIds)
    UNION ALL
    SELECT * FROM json_populate_recordset(NULL::run_figures, $currentRows)
  ) AS every_row
  WHERE ($operatorId::uuid IS NULL OR operator_id = $operatorId)
    AND ($loomId::uuid IS NULL OR loom_id = $loomId)
) AS figures`;

interface Narrowing {
  operatorId?: string;
  loomId?: string;
}

/** Gets the figures of some runs ready, and returns the values that `FIGURES` is bound to. */
export const selectFigures = async (
  scope: Scope,
  runs: readonly StoredRun[],
  { operatorId, loomId }: Narrowing = {},
) => {
  const [ended, [current]] = partition(runs, (run) => run.endAt <= scope.now);
  await fillFigures(scope, idsOf(ended));

  const currentRows = current
    ? await calculateRows(scope, current, await listLooms(scope, loomId ? { id: loomId } : {}))
    : [];

  return {
    endedRunIds: idsOf(ended),
    currentRows: JSON.stringify(currentRows),
    operatorId: operatorId ?? null,
    loomId: loomId ?? null,
  };
};

export type Selection = Awaited<ReturnType<typeof selectFigures>>;

/** Today and the six days before it, as in a report on "7 days". */
export const selectRecentFigures = async (scope: Scope, narrowing?: Narrowing) => {
  const today = dateAt(scope.factory.timeZone, scope.now);
  return selectFigures(scope, await runsOnDates(scope, addToDate(today, -6), today), narrowing);
};
