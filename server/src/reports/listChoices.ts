import type { Person } from '@weftwatch/domain/contracts/fields';
import type { ReportChoices, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { uniq } from 'es-toolkit';

import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { runsOnDates } from '../runs/storedRuns';
import { listShifts } from '../shifts/listShifts';

/** Retired shifts and removed operators stay on offer for the dates that they worked. */
export const listChoices = async (
  scope: Scope,
  { from, to }: ReportQuery,
): Promise<ReportChoices> => {
  const runs = await runsOnDates(scope, from, to);
  const operators = await sql<Person>(
    scope,
    `SELECT user_id AS "userId", name FROM members
     WHERE factory_id = $factoryId AND (
       (role = 'operator' AND active)
       OR EXISTS (SELECT FROM assignments
                  WHERE operator_id = user_id AND last_date >= $from AND date <= $to
                    AND shift_id = ANY($shiftIds))
       OR EXISTS (SELECT FROM production_entries
                  WHERE operator_id = user_id AND run_id = ANY($runIds)))
     ORDER BY name, email`,
    {
      from,
      to,
      factoryId: scope.factory.id,
      runIds: idsOf(runs),
      shiftIds: uniq(runs.map((run) => run.shiftId)),
    },
  );

  return {
    shifts: (await listShifts(scope))
      .filter(({ id, retired }) => !retired || runs.some((run) => run.shiftId === id))
      .map(({ id, name }) => ({ id, name })),
    operators,
  };
};
