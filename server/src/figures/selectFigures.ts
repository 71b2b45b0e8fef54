import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate } from '@weftwatch/domain/time';
import { partition } from 'es-toolkit';

import { loomsAssignedTo } from '../assignments/loadHoldings';
import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { listLooms } from '../looms/listLooms';
import { runsOnDates, type StoredRun } from '../runs/storedRuns';
import { calculateRows } from './calculateRows';
import { fillFigures } from './fillFigures';

// A selection's figures come in two parts, which callers read at once and add up:
// PostgreSQL sums the cached rows of the ended runs, and the run under way is calculated.

interface Narrowing {
  operatorId?: string;
  loomId?: string;
}

/** Chooses the figures of some runs, and makes sure that the cached ones are up to date. */
export const selectFigures = async (
  scope: Scope,
  runs: readonly StoredRun[],
  { operatorId, loomId }: Narrowing = {},
) => {
  const [ended, [currentRun]] = partition(runs, (run) => run.endAt <= scope.now);
  const endedRunIds = idsOf(ended);
  await fillFigures(scope, endedRunIds);
  return { endedRunIds, currentRun, operatorId: operatorId ?? null, loomId: loomId ?? null };
};

export type Selection = Awaited<ReturnType<typeof selectFigures>>;

/** Today and the six days before it, as in a report on "7 days". */
export const selectRecentFigures = async (scope: Scope, narrowing?: Narrowing) => {
  const today = dateAt(scope.factory.timeZone, scope.now);
  return selectFigures(scope, await runsOnDates(scope, addToDate(today, -6), today), narrowing);
};

/** The cached rows as the table `figures`, in a query that is bound to a selection. */
export const ENDED_FIGURES = `(
  SELECT * FROM run_figures
  WHERE run_id = ANY($endedRunIds)
    AND ($operatorId::uuid IS NULL OR operator_id = $operatorId)
    AND ($loomId::uuid IS NULL OR loom_id = $loomId)
) AS figures`;

/** The same, already summed per run and operator. */
export const ENDED_OPERATOR_FIGURES = `(
  SELECT * FROM operator_figures
  WHERE run_id = ANY($endedRunIds) AND ($operatorId::uuid IS NULL OR operator_id = $operatorId)
) AS figures`;

/** The looms on which an operator can have been credited with anything in a run. */
const loomsWorkedBy = async (scope: Scope, run: StoredRun, operatorId: string) => {
  const assigned = await loomsAssignedTo(scope, operatorId, run.date);
  const counted = await sql<{ id: string }>(
    scope,
    `SELECT DISTINCT loom_id AS id FROM production_entries
     WHERE operator_id = $operatorId AND run_id = $runId`,
    { operatorId, runId: run.id },
  );
  return listLooms(scope, { id: [...assigned, ...idsOf(counted)] });
};

/** The rows of the run under way: the whole floor's, or one operator's. */
export const currentFigures = async (
  scope: Scope,
  { currentRun: run, operatorId }: Pick<Selection, 'currentRun' | 'operatorId'>,
) => {
  if (!run) return [];
  if (!operatorId) return calculateRows(scope, run, await listLooms(scope));
  const rows = await calculateRows(scope, run, await loomsWorkedBy(scope, run, operatorId));
  return rows.filter((row) => row.operatorId === operatorId);
};
