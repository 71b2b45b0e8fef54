import { lockLooms } from '../db/locks';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { runAt } from '../runs/storedRuns';
import { loadOwnLooms } from './loadHoldings';
import { addForOneRun } from './storeAssignments';

/** Takes someone who is no longer an operator off their looms from now. What they worked stays. */
export const releaseLooms = async (scope: Scope, userId: string) => {
  const run = await runAt(scope, scope.now);
  if (run) {
    const loomIds = (await loadOwnLooms(scope))(userId);
    await lockLooms(scope, loomIds);
    const target = { shiftId: run.shiftId, date: run.date, loomIds, operatorId: null };
    await addForOneRun(scope, target, new Date(scope.now));
  }

  const lastRuns = `(
    SELECT id, (SELECT coalesce(max(date), '-infinity') FROM runs WHERE shift_id = shifts.id) AS began
    FROM shifts WHERE factory_id = $factoryId
  ) AS shift`;
  const values = { userId, factoryId: scope.factory.id, now: scope.now };
  await sql(
    scope,
    `DELETE FROM assignments USING ${lastRuns}
     WHERE shift_id = shift.id AND operator_id = $userId
       AND (date > began OR from_at >= from_ms($now))`,
    values,
  );
  await sql(
    scope,
    `UPDATE assignments SET last_date = began FROM ${lastRuns}
     WHERE shift_id = shift.id AND operator_id = $userId AND last_date > began`,
    values,
  );
};
