import type { Bucket, Rate } from '@weftwatch/domain/figures/records';
import type { ReadingState } from '@weftwatch/domain/gateway/applyReadings';

import type { Connection, Context } from '../../context';
import type { LoomRow } from '../../models/Loom';
import { sql, writeRows } from '../query';

// Every gateway batch runs these, so each is one statement for all of the batch's looms.

export interface ReportingLoom
  extends Pick<LoomRow, 'id' | 'code' | 'retired' | 'status' | 'statusSince' | 'wokeAt'>, Rate {
  state: ReadingState;
}

// Locked in id order, so that two batches cannot deadlock. The state is locked with its loom,
// since after a wait PostgreSQL reads afresh only the rows that it locks.
export const lockLoomsByCode = (connection: Connection, gatewayId: string, codes: string[]) =>
  sql<ReportingLoom>(
    connection,
    `SELECT id, code, retired, status, status_since AS "statusSince", woke_at AS "wokeAt",
            rated_picks_per_min AS "ratedPicksPerMin", picks_per_metre AS "picksPerMetre",
            json_build_object(
              'readingAt', to_ms(reading_at), 'runningAt', to_ms(running_at),
              'picksPerMin', picks_per_min,
              'counter', json_build_object('good', good, 'suspect', suspect)) AS state
     FROM looms JOIN gateway_states ON loom_id = id
     WHERE gateway_id = $gatewayId AND lower(code) IN (SELECT lower(unnest($codes::text[])))
     ORDER BY id FOR NO KEY UPDATE OF looms, gateway_states`,
    { gatewayId, codes },
  );

export const updateGatewayStates = (
  context: Context,
  states: (ReadingState & { loomId: string })[],
) =>
  writeRows(
    context,
    `UPDATE gateway_states
     SET heard_at = from_ms($now), reading_at = from_ms("readingAt"),
         running_at = from_ms("runningAt"), picks_per_min = "picksPerMin",
         good = counter -> 'good', suspect = counter -> 'suspect'
     FROM json_to_recordset($rows) AS state (
       "loomId" uuid, "readingAt" float8, "runningAt" float8, "picksPerMin" float8, counter json)
     WHERE loom_id = "loomId"`,
    states,
    { now: context.now },
  );

export interface BucketAddition extends Bucket {
  loomId: string;
  bucketAt: number;
  runId: number | null;
}

/** It also marks the cached figures of the buckets' runs as stale. */
export const addToBuckets = (connection: Connection, additions: BucketAddition[]) =>
  writeRows(
    connection,
    `WITH saved AS (
       INSERT INTO gateway_buckets AS bucket (loom_id, bucket_at, start_at, end_at, picks, metres, run_id)
       SELECT "loomId", from_ms("bucketAt"), from_ms("startAt"), from_ms("endAt"), picks, metres, "runId"
       FROM json_to_recordset($rows) AS added (
         "loomId" uuid, "bucketAt" float8, "startAt" float8, "endAt" float8,
         picks integer, metres float8, "runId" integer)
       ON CONFLICT (loom_id, bucket_at) DO UPDATE
       SET picks = bucket.picks + excluded.picks, metres = bucket.metres + excluded.metres,
           end_at = excluded.end_at, run_id = coalesce(excluded.run_id, bucket.run_id)
       RETURNING run_id, loom_id)
     INSERT INTO stale_figures SELECT DISTINCT run_id, loom_id FROM saved WHERE run_id IS NOT NULL
     ON CONFLICT DO NOTHING`,
    additions,
  );

/** Silence counts from now, and the next reading after each loom's last manual count is a baseline. */
export const restartGatewayStates = (context: Context, loomIds: string[]) =>
  sql(
    context,
    `INSERT INTO gateway_states AS state (loom_id, linked_at, heard_at, reading_at)
     SELECT loom, from_ms($now), from_ms($now),
            (SELECT max(counted_at) FROM production_entries WHERE loom_id = loom AND voided_at IS NULL)
     FROM unnest($loomIds::uuid[]) AS loom
     ON CONFLICT (loom_id) DO UPDATE
     SET linked_at = excluded.linked_at, heard_at = excluded.heard_at,
         reading_at = greatest(state.reading_at, excluded.reading_at),
         running_at = NULL, picks_per_min = 0, good = NULL, suspect = NULL`,
    { loomIds, now: context.now },
  );
