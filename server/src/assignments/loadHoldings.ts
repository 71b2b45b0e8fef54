import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { holdingsIn, type AssignmentRecord } from '@weftwatch/domain/holdings';
import { contains, type Span } from '@weftwatch/domain/spans';
import { groupBy, uniq } from 'es-toolkit';

import { byLoom, idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { runAt } from '../runs/storedRuns';

/** By loom, the assignments that may reach these runs: for all looms, or some. */
export const loadAssignments = async (
  scope: Scope,
  runs: readonly RunName[],
  loomIds?: string[],
) => {
  const rows = await sql<AssignmentRecord & { loomId: string }>(
    scope,
    `SELECT id, loom_id AS "loomId", shift_id AS "shiftId", operator_id AS "operatorId",
            date::text, last_date::text AS "lastDate", repeats, to_ms(from_at) AS "fromAt"
     FROM assignments
     WHERE shift_id = ANY($shiftIds) AND last_date >= ANY($dates::date[]) AND date <= ANY($dates)
       AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))`,
    {
      shiftIds: uniq(runs.map((run) => run.shiftId)),
      dates: uniq(runs.map((run) => run.date)),
      loomIds: loomIds ?? null,
    },
  );
  return groupBy(rows, (row) => row.loomId);
};

export const holdingsInRun = async (scope: Scope, run: RunName & Span, loomIds?: string[]) =>
  Object.entries(await loadAssignments(scope, [run], loomIds)).flatMap(([loomId, assignments]) =>
    holdingsIn(run, assignments).map((holding) => ({ loomId, ...holding })),
  );

export const loadHoldings = async (scope: Scope, run: RunName & Span, loomIds: string[]) =>
  byLoom(await holdingsInRun(scope, run, loomIds));

export const holdingsOfLoom = (scope: Scope, run: RunName & Span, loomId: string) =>
  holdingsInRun(scope, run, [loomId]);

/** The looms on which an operator's name stands, on a date or later. */
export const loomsAssignedTo = async (scope: Scope, userId: string, date: string) =>
  idsOf(
    await sql<{ id: string }>(
      scope,
      `SELECT DISTINCT loom_id AS id FROM assignments
       WHERE operator_id = $userId AND last_date >= $date`,
      { userId, date },
    ),
  );

/** Looks up the looms that an operator has at this moment. It is quicker for only one of them. */
export const loadOwnLooms = async (scope: Scope, onlyUserId?: string) => {
  const run = await runAt(scope, scope.now);
  const loomIds =
    run && onlyUserId ? await loomsAssignedTo(scope, onlyUserId, run.date) : undefined;
  const holdings = run ? await holdingsInRun(scope, run, loomIds) : [];
  const current = holdings.filter((holding) => contains(holding, scope.now));
  const byOperator = groupBy(current, (holding) => holding.operatorId);
  return (userId: string) => (byOperator[userId] ?? []).map((holding) => holding.loomId);
};
