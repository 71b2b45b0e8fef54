import type * as Api from '@weftwatch/domain/contracts/types';
import type { DialReading } from '@weftwatch/domain/dialReadings';
import { MAX_TO_DO } from '@weftwatch/domain/limits';
import type { AssignmentRecord } from '@weftwatch/domain/operatorPeriods';
import type { ScheduledRun } from '@weftwatch/domain/schedule/runs';
import type { Span } from '@weftwatch/domain/spans';
import type { StoppageSpan } from '@weftwatch/domain/status/history';

import type { Connection, Context } from '../../context';
import { PAGE_LIMIT, type Position } from '../../paging';
import { idsOf } from '../../rows';
import { sql } from '../query';

const UNEXPLAINED = `unexplained AS NOT MATERIALIZED (
  SELECT * FROM stoppages
  WHERE factory_id = $factoryId AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))
    AND reason_id IS NULL AND voided_at IS NULL)`;

export const countWithoutReason = async (context: Context, leastMinutes: number) => {
  const [found] = await sql<{ count: number }>(
    context,
    `WITH ${UNEXPLAINED}
     SELECT count(*)::integer FROM (
       (SELECT 1 FROM unexplained WHERE end_at - start_at >= $leastMinutes * interval '1 minute'
        ORDER BY end_at - start_at DESC LIMIT $most)
       UNION ALL
       SELECT 1 FROM unexplained
       WHERE end_at IS NULL AND from_ms($now) - start_at >= $leastMinutes * interval '1 minute'
       LIMIT $most) AS found`,
    {
      factoryId: context.factory.id,
      loomIds: null,
      now: context.now,
      leastMinutes,
      most: MAX_TO_DO,
    },
  );
  return found?.count ?? 0;
};

/** A page of the stoppages that need a reason, longest first. `value` is the length of each. */
export const findLongestWithoutReason = (
  context: Context,
  loomIds: string[] | null,
  after: Position,
) =>
  sql<Position>(
    context,
    // Open ones still grow, so they are ranked apart from the ended ones, which have an index.
    `WITH ${UNEXPLAINED}
     SELECT id, round(date_part('epoch', length) * 1000) AS value FROM (
       (SELECT id, end_at - start_at AS length FROM unexplained
        WHERE (end_at - start_at, id) < ($value * interval '1 millisecond', $id)
        ORDER BY end_at - start_at DESC, id DESC LIMIT $limit)
       UNION ALL
       SELECT id, from_ms($now) - start_at FROM unexplained WHERE end_at IS NULL
     ) AS ranked
     WHERE (length, id) < ($value * interval '1 millisecond', $id)
     ORDER BY length DESC, id DESC LIMIT $limit`,
    { ...after, factoryId: context.factory.id, loomIds, now: context.now, limit: PAGE_LIMIT },
  );

/** By when each loom was weaving again after an instant, going by its counts and its gateway. */
export const findWeavingAfter = (connection: Connection, loomIds: string[], at: number) =>
  sql<{ loomId: string; weavingAgainBy: number | null }>(
    connection,
    `SELECT loom AS "loomId", to_ms(least(
       (SELECT min(start_at) FROM production_entries JOIN runs ON runs.id = run_id
        WHERE loom_id = loom AND counted_at > from_ms($at) AND start_at > from_ms($at)
          AND voided_at IS NULL AND coalesce(picks, metres, run_minutes) > 0),
       (SELECT start_at FROM gateway_buckets
        WHERE loom_id = loom AND bucket_at > from_ms($at) ORDER BY bucket_at LIMIT 1),
       (SELECT running_at FROM gateway_states WHERE loom_id = loom AND running_at > from_ms($at))
     )) AS "weavingAgainBy"
     FROM unnest($loomIds::uuid[]) AS loom`,
    { loomIds, at },
  );

export interface StoredDialReading extends DialReading {
  id: string;
  loomId: string;
  runId: number;
}

/** Each series' standing readings in a span, with the one before it and the one after, in order. */
export const findDialReadings = async (
  connection: Connection,
  series: { loomId: string; counterSeries: number | null }[],
  { startAt, endAt }: Span,
) => {
  if (series.length === 0) return [];
  return sql<StoredDialReading>(
    connection,
    `SELECT id, loom AS "loomId", run_id AS "runId", reading, to_ms(counted_at) AS at,
       rolled_over AS "rolledOver", opens_run AS "opensRun", to_ms(made_at) AS "madeAt"
     FROM unnest($loomIds::uuid[], $numbers::integer[]) AS series (loom, number), LATERAL (
       WITH standing AS NOT MATERIALIZED (
         SELECT id, run_id, reading, rolled_over, counted_at, at AS made_at, position,
           counted_at = (SELECT start_at FROM runs WHERE runs.id = run_id) AS opens_run
         FROM production_entries
         WHERE loom_id = loom AND counter_series = number AND voided_at IS NULL)
       (SELECT * FROM standing WHERE counted_at < from_ms($startAt)
        ORDER BY counted_at DESC, opens_run DESC, made_at DESC, position DESC LIMIT 1)
       UNION ALL
       SELECT * FROM standing WHERE counted_at BETWEEN from_ms($startAt) AND from_ms($endAt)
       UNION ALL
       (SELECT * FROM standing WHERE counted_at > from_ms($endAt)
        ORDER BY counted_at, opens_run, made_at, position LIMIT 1)
     ) AS found
     ORDER BY counted_at, opens_run, made_at, position`,
    {
      loomIds: series.map(({ loomId }) => loomId),
      numbers: series.map(({ counterSeries }) => counterSeries),
      startAt,
      endAt,
    },
  );
};

/** Each of these standing stoppages, paired with every other one that covers all of its time. */
export const findCoveringStoppages = (connection: Connection, ids: string[]) =>
  sql<StoppageSpan & { coveredId: string; explainedBy: string | null }>(
    connection,
    `SELECT own.id AS "coveredId", other.id, to_ms(other.start_at) AS "startAt",
            to_ms(coalesce(other.end_at, 'infinity')) AS "endAt", other.reason_id AS "reasonId",
            to_ms(other.breakdown_at) AS "breakdownAt", other.explained_by AS "explainedBy"
     FROM stoppages AS own JOIN stoppages AS other
       ON other.loom_id = own.loom_id AND other.id <> own.id AND other.start_at <= own.start_at
      AND coalesce(other.end_at, 'infinity') >= coalesce(own.end_at, 'infinity')
     WHERE own.id = ANY($ids) AND own.voided_at IS NULL AND other.voided_at IS NULL`,
    { ids },
  );

export type WantedFigures = Partial<Pick<Api.ReportQuery, 'from' | 'to' | 'shiftId'>> & {
  loomIds?: string[];
};

/** The ended runs whose cached figures are stale. The latest, which are the likeliest to be asked for, come first. */
export const findStaleRunIds = async (context: Context, wanted: WantedFigures) => {
  const { from = '-infinity', to = 'infinity', shiftId = null, loomIds = null } = wanted;
  const runs = await sql<{ id: number }>(
    context,
    `SELECT id FROM runs, LATERAL (
       SELECT FROM stale_figures
       WHERE run_id = id AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))
       ORDER BY loom_id LIMIT 1) AS stale
     WHERE factory_id = $factoryId AND end_at <= from_ms($now) AND date BETWEEN $from AND $to
       AND ($shiftId::uuid IS NULL OR shift_id = $shiftId)
     ORDER BY id DESC`,
    { factoryId: context.factory.id, now: context.now, from, to, shiftId, loomIds },
  );
  return idsOf(runs);
};

/** The quality issues in the runs in which an operator had their loom, each with that run's assignments. */
export const findIssuesOnLoomsOf = (
  context: Context,
  operatorId: string,
  { from, to }: Api.Dates,
) =>
  sql<{ id: string; at: number; assignments: AssignmentRecord[] }>(
    context,
    `SELECT id, to_ms(at) AS at, assignments
     FROM quality_issues AS issue,
       LATERAL (SELECT shift_id, date FROM runs
                WHERE factory_id = $factoryId AND end_at > at ORDER BY end_at LIMIT 1) AS run,
       LATERAL (SELECT json_agg(assignment) AS assignments FROM (
         SELECT id, loom_id AS "loomId", shift_id AS "shiftId", operator_id AS "operatorId", date,
           last_date AS "lastDate", repeats, to_ms(from_at) AS "fromAt"
         FROM assignments
         WHERE loom_id = issue.loom_id AND shift_id = run.shift_id
           AND run.date BETWEEN date AND last_date) AS assignment
         HAVING bool_or("operatorId" = $operatorId)) AS assigned
     WHERE issue.date BETWEEN $from AND $to AND loom_id = ANY(ARRAY(
       SELECT DISTINCT loom_id FROM assignments WHERE operator_id = $operatorId AND last_date >= $from))`,
    { factoryId: context.factory.id, operatorId, from, to },
  );

/** The working runs that meet a span, in time order. Every batch, write and tile needs them, and a model's join is slow to build. */
export const selectRunsOverlapping = (context: Context, { startAt, endAt }: Span) =>
  sql<ScheduledRun & { id: number }>(
    context,
    `SELECT id, shift_id AS "shiftId", (SELECT name FROM shifts WHERE id = shift_id) AS "shiftName",
       date::text, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt"
     FROM runs
     WHERE factory_id = $factoryId AND NOT day_off
       AND end_at > from_ms($startAt) AND start_at < from_ms($endAt)
     ORDER BY end_at`,
    { factoryId: context.factory.id, startAt, endAt },
  );
