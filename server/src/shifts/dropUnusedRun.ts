import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

/** Removes a shift's run under way if nothing is recorded in it, so that it follows an edit. */
export const dropUnusedRun = (scope: Scope, shiftId: string) =>
  sql(
    scope,
    `DELETE FROM runs AS run
     WHERE shift_id = $shiftId AND end_at > from_ms($now)
       AND NOT EXISTS (SELECT FROM production_entries WHERE run_id = run.id)
       AND NOT EXISTS (SELECT FROM gateway_buckets WHERE run_id = run.id)
       AND NOT EXISTS (
         SELECT FROM quality_issues
         WHERE factory_id = run.factory_id AND date = run.date AND shift_id = run.shift_id)
       AND NOT EXISTS (
         SELECT FROM looms JOIN stoppages ON loom_id = looms.id
         WHERE looms.factory_id = run.factory_id
           AND coalesce(stoppages.end_at, 'infinity') > run.start_at)`,
    { shiftId, now: scope.now },
  );
