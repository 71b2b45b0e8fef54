import { chunk } from 'es-toolkit';

import { lockLooms } from '../db/locks';
import type { Scope } from '../db/scope';
import { sql, writeRows } from '../db/sql';
import { runById } from '../runs/storedRuns';
import { calculateRows } from './calculateRows';

// Writes to these looms wait while their rows are made.
const LOOMS_PER_TRANSACTION = 250;

const fillRun = async (scope: Scope, runId: number, loomIds: string[]) => {
  const locked = await lockLooms(scope, loomIds);
  // Another server may have filled some while we waited for the locks.
  const claimed = await sql<{ loomId: string }>(
    scope,
    `DELETE FROM stale_figures WHERE run_id = $runId AND loom_id = ANY($loomIds)
     RETURNING loom_id AS "loomId"`,
    { runId, loomIds },
  );
  const staleIds = claimed.map(({ loomId }) => loomId);
  const run = await runById(scope, runId);
  if (!run || staleIds.length === 0) return;

  const looms = locked.filter((loom) => staleIds.includes(loom.id));
  await sql(scope, 'DELETE FROM run_figures WHERE run_id = $runId AND loom_id = ANY($staleIds)', {
    runId,
    staleIds,
  });
  await writeRows(
    scope,
    'INSERT INTO run_figures SELECT * FROM json_populate_recordset(NULL::run_figures, $rows)',
    await calculateRows(scope, run, looms),
  );
};

/** Makes the cached rows of the factory's ended runs whole, or only those of some runs. */
export const fillFigures = async (scope: Scope, runIds?: number[]) => {
  const stale = await sql<{ runId: number; loomIds: string[] }>(
    scope,
    `SELECT run_id AS "runId", json_agg(loom_id) AS "loomIds"
     FROM stale_figures JOIN runs ON runs.id = run_id
     WHERE factory_id = $factoryId AND end_at <= from_ms($now)
       AND ($runIds::integer[] IS NULL OR run_id = ANY($runIds))
     GROUP BY run_id ORDER BY run_id`,
    { factoryId: scope.factory.id, now: scope.now, runIds: runIds ?? null },
  );
  for (const { runId, loomIds } of stale) {
    for (const some of chunk(loomIds, LOOMS_PER_TRANSACTION)) {
      await scope.db.sequelize.transaction((transaction) =>
        fillRun({ ...scope, transaction }, runId, some),
      );
    }
  }
};
