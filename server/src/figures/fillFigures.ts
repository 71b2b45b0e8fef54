import { chunk } from 'es-toolkit';

import { lock, lockLooms } from '../db/locks';
import type { Scope } from '../db/scope';
import { sql, writeRows } from '../db/sql';
import { runById } from '../runs/storedRuns';
import { calculateRows } from './calculateRows';
import { loadReasonSlots } from './reasonSlots';
import { sumPerReason, TOTALS } from './sums';

// Writes to these looms wait while their rows are made.
const LOOMS_PER_TRANSACTION = 250;

const SUMMED_COLUMNS = `picks, metres, capacity, downtime_ms, idle_ms, stoppage_count,
  reason_ms, reason_counts, reason_lost_picks`;

const sumByOperator = async (scope: Scope, runId: number) => {
  // Two fillers of one run take turns here, so that the second sums the first's rows too.
  await scope.db.Run.findByPk(runId, { lock, transaction: scope.transaction });
  const slots = await loadReasonSlots(scope);
  await sql(scope, 'DELETE FROM operator_figures WHERE run_id = $runId', { runId });
  await sql(
    scope,
    `INSERT INTO operator_figures (run_id, operator_id, ${SUMMED_COLUMNS})
     SELECT run_id, operator_id, ${TOTALS}, ${sumPerReason('reason_ms', slots)},
            ${sumPerReason('reason_counts', slots)}, ${sumPerReason('reason_lost_picks', slots)}
     FROM run_figures WHERE run_id = $runId GROUP BY run_id, operator_id`,
    { runId },
  );
};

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
    `INSERT INTO run_figures (run_id, loom_id, operator_id, beam_id, uncounted, ${SUMMED_COLUMNS})
     SELECT * FROM json_to_recordset($rows) AS figures (
       "runId" integer, "loomId" uuid, "operatorId" uuid, "beamId" uuid, uncounted boolean,
       picks float8, metres float8, capacity float8, "downtimeMs" integer, "idleMs" integer,
       "stoppageCount" integer, "reasonMs" integer[], "reasonCounts" integer[],
       "reasonLostPicks" float8[])`,
    await calculateRows(scope, run, looms),
  );
  await sumByOperator(scope, runId);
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
