import type { ReportChoices, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { uniq } from 'es-toolkit';

import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { listMembers } from '../members/listMembers';
import { runsOnDates } from '../runs/storedRuns';
import { listShifts } from '../shifts/listShifts';

/** Retired shifts and removed operators stay on offer for the dates that they worked. */
export const listChoices = async (
  scope: Scope,
  { from, to }: ReportQuery,
): Promise<ReportChoices> => {
  const runs = await runsOnDates(scope, from, to);
  const workers = await sql<{ userId: string }>(
    scope,
    `SELECT operator_id AS "userId" FROM assignments
     WHERE shift_id = ANY($shiftIds) AND last_date >= $from AND date <= $to
     UNION SELECT operator_id FROM production_entries WHERE run_id = ANY($runIds)`,
    { from, to, runIds: idsOf(runs), shiftIds: uniq(runs.map((run) => run.shiftId)) },
  );

  return {
    shifts: (await listShifts(scope))
      .filter(({ id, retired }) => !retired || runs.some((run) => run.shiftId === id))
      .map(({ id, name }) => ({ id, name })),
    operators: (await listMembers(scope))
      .filter(
        ({ userId, role, active }) =>
          (role === 'operator' && active) || workers.some((worker) => worker.userId === userId),
      )
      .map(({ userId, name }) => ({ userId, name })),
  };
};
