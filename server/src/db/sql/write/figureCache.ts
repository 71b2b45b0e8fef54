import type { Attributes } from 'sequelize';

import type { Connection, Context } from '../../context';
import type { OperatorFigure } from '../../models/OperatorFigure';
import type { RunFigure } from '../../models/RunFigure';
import { sql, writeRows } from '../query';
import type { LoomSpan } from '../read/selectHistories';

/** `bulkCreate` takes longer to build these rows than the figures take to calculate. */
export const insertRunFigures = (connection: Connection, rows: Attributes<RunFigure>[]) =>
  writeRows(
    connection,
    `INSERT INTO run_figures (run_id, loom_id, operator_id, beam_id, picks, metres, capacity,
                              missing_capacity, downtime_ms, idle_ms, stoppage_count,
                              reason_ms, reason_counts, reason_lost_picks)
     SELECT * FROM json_to_recordset($rows) AS figures (
       "runId" integer, "loomId" uuid, "operatorId" uuid, "beamId" uuid, picks float8, metres float8,
       capacity float8, "missingCapacity" float8, "downtimeMs" integer, "idleMs" integer,
       "stoppageCount" integer, "reasonMs" integer[], "reasonCounts" integer[],
       "reasonLostPicks" float8[])`,
    rows,
  );

export const insertOperatorFigures = (connection: Connection, rows: Attributes<OperatorFigure>[]) =>
  writeRows(
    connection,
    `INSERT INTO operator_figures (run_id, operator_id, picks, metres, capacity, downtime_ms, idle_ms,
                                   stoppage_count, reason_ms, reason_counts, reason_lost_picks)
     SELECT * FROM json_to_recordset($rows) AS figures (
       "runId" integer, "operatorId" uuid, picks float8, metres float8, capacity float8,
       "downtimeMs" float8, "idleMs" float8, "stoppageCount" integer, "reasonMs" float8[],
       "reasonCounts" float8[], "reasonLostPicks" float8[])`,
    rows,
  );

// Cached rows are marked, not deleted, and later replaced in one transaction.
// So a report that overlaps a write never finds a loom's rows missing.

/** Call it, under the looms' locks, for the time that a write affects. */
export const markStale = async (context: Context, spans: readonly LoomSpan[]) => {
  if (spans.length === 0) return;
  await sql(
    context,
    `INSERT INTO stale_figures (run_id, loom_id)
     SELECT runs.id, loom_id
     FROM unnest($loomIds::uuid[], $starts::float8[], $ends::float8[]) AS span (loom_id, start_ms, end_ms)
     JOIN runs ON end_at > from_ms(start_ms) AND start_at <= from_ms(end_ms)
     WHERE factory_id = $factoryId AND end_at > from_ms($earliest) AND NOT day_off
     ON CONFLICT DO NOTHING`,
    {
      loomIds: spans.map((span) => span.loomId),
      starts: spans.map((span) => span.startAt),
      ends: spans.map((span) => span.endAt),
      earliest: Math.min(...spans.map((span) => span.startAt)),
      factoryId: context.factory.id,
    },
  );
};

/** For every loom of their factory. */
export const markRunsStale = (connection: Connection, runIds: number[]) =>
  sql(
    connection,
    `INSERT INTO stale_figures (run_id, loom_id)
     SELECT runs.id, looms.id FROM runs JOIN looms USING (factory_id) WHERE runs.id = ANY($runIds)
     ON CONFLICT DO NOTHING`,
    { runIds },
  );
