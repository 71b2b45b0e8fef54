import type { Span } from '@weftwatch/domain/spans';
import type { Attributes } from 'sequelize';

import type { Connection, Context } from '../../context';
import type { RunFigure } from '../../models/RunFigure';
import { WeekFigure } from '../../models/WeekFigure';
import { sql, writeRows } from '../query';

/** `bulkCreate` takes longer to build these rows than the figures take to calculate. */
export const insertRunFigures = (connection: Connection, rows: Attributes<RunFigure>[]) =>
  writeRows(
    connection,
    `INSERT INTO run_figures (run_id, loom_id, operator_id, beam_id, style_id,
       picks, metres, capacity, capacity_metres, gap_capacity, missing_capacity, downtime_ms, idle_ms, stoppage_count,
                              reason_ms, reason_counts, reason_lost_picks)
     SELECT * FROM json_to_recordset($rows) AS figures (
       "runId" integer, "loomId" uuid, "operatorId" uuid, "beamId" uuid, "styleId" uuid, picks float8, metres float8,
       capacity float8, "capacityMetres" float8,
       "gapCapacity" float8, "missingCapacity" float8, "downtimeMs" integer, "idleMs" integer,
       "stoppageCount" integer, "reasonMs" integer[], "reasonCounts" integer[],
       "reasonLostPicks" float8[])`,
    rows,
  );

export const insertWeekFigures = (connection: Connection, rows: Attributes<WeekFigure>[]) =>
  writeRows(
    connection,
    `INSERT INTO week_figures (factory_id, monday, shift_id, loom_id, beam_id, style_id, picks, metres,
       capacity, capacity_metres, missing_capacity, downtime_ms, idle_ms, stoppage_count,
       reason_ms, reason_counts)
     SELECT * FROM json_to_recordset($rows) AS figures (
       "factoryId" uuid, monday date, "shiftId" uuid, "loomId" uuid, "beamId" uuid, "styleId" uuid,
       picks float8, metres float8, capacity float8, "capacityMetres" float8,
       "missingCapacity" float8, "downtimeMs" integer, "idleMs" integer, "stoppageCount" integer,
       "reasonMs" integer[], "reasonCounts" integer[])`,
    rows,
  );

export interface LoomSpan extends Span {
  loomId: string;
}

// Cached rows are marked, not deleted, and later replaced in one transaction.
// So a report that overlaps a write never finds a loom's rows missing.

/** Call it, under the looms' locks, for the time that a write affects. */
export const markStale = async (
  context: Context,
  spans: readonly LoomSpan[],
  onlyShiftId: string | null = null,
) => {
  if (spans.length === 0) return;
  await sql(
    context,
    `INSERT INTO stale_figures (run_id, loom_id)
     SELECT runs.id, loom_id
     FROM unnest($loomIds::uuid[], $starts::float8[], $ends::float8[]) AS span (loom_id, start_ms, end_ms)
     JOIN runs ON end_at > from_ms(start_ms) AND start_at <= from_ms(end_ms)
     WHERE factory_id = $factoryId AND end_at > from_ms($earliest) AND NOT day_off
       AND ($onlyShiftId::uuid IS NULL OR shift_id = $onlyShiftId)
     ON CONFLICT DO NOTHING`,
    {
      onlyShiftId,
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
