import type { Bucket } from '@weftwatch/domain/figures/records';
import type { ReadingState } from '@weftwatch/domain/gateway/applyReadings';
import type { Setup } from '@weftwatch/domain/setups';

import type { Connection, Context } from '../../context';
import type { LoomRow } from '../../models/Loom';
import { StopReason } from '../../models/StopReason';
import { sql, writeRows } from '../query';

// Every gateway batch runs these, so each is one statement for all of the batch's looms.

export interface ReportingLoom extends Pick<LoomRow, 'id' | 'code' | 'retired' | 'status'>, Setup {
  /** As it was asked for. */
  place: number;
  statusSince: number;
  wokeAt: number | null;
  heardAt: number;
  setupChangedAt: number | null;
  state: ReadingState;
}

/** A stop reason that a reading can name by its `stopCode`. */
export type CodedReason = Pick<StopReason, 'id' | 'kind'> & { code: string };

// Locked in id order, so that two batches cannot deadlock. The state is locked with its loom,
// since after a wait PostgreSQL reads afresh only the rows that it locks.
export const lockLoomsByCode = async (
  context: Context,
  wanted: { gatewayId: string; code: string; place: number }[],
  { waits }: { waits: boolean },
) => {
  const [found] = await sql<{ looms: ReportingLoom[] | null; reasons: CodedReason[] | null }>(
    context,
    `SELECT json_agg(loom) AS looms,
       (SELECT json_agg(reason) FROM (
          SELECT id, kind, code FROM stop_reasons
          WHERE factory_id = $factoryId AND active AND code IS NOT NULL) AS reason) AS reasons
     FROM (
       SELECT id, place, looms.code, retired, looms.status, to_ms(status_since) AS "statusSince",
              to_ms(woke_at) AS "wokeAt", to_ms(heard_at) AS "heardAt",
              rated_picks_per_min AS "ratedPicksPerMin", picks_per_metre AS "picksPerMetre",
              style_id AS "styleId", to_ms(setup_changed_at) AS "setupChangedAt",
         json_build_object(
                'readingAt', to_ms(reading_at), 'status', state.status, 'value', value,
                'runningAt', to_ms(running_at), 'picklessSince', to_ms(pickless_since),
                'picksPerMin', picks_per_min, 'speedAt', to_ms(speed_at),
                'counter', counter, 'counterBreak', counter_break) AS state
       FROM unnest($gatewayIds::uuid[], $codes::text[], $places::integer[]) AS wanted (gateway, code, place)
       JOIN looms ON gateway_id = gateway AND lower(looms.code) = lower(wanted.code)
       JOIN gateway_states AS state ON loom_id = id
       WHERE factory_id = $factoryId
       ORDER BY id FOR NO KEY UPDATE OF looms, state ${waits ? '' : 'NOWAIT'}) AS loom`,
    {
      factoryId: context.factory.id,
      gatewayIds: wanted.map(({ gatewayId }) => gatewayId),
      codes: wanted.map(({ code }) => code),
      places: wanted.map(({ place }) => place),
    },
  );
  return { looms: found?.looms ?? [], codedReasons: found?.reasons ?? [] };
};

export const updateGatewayStates = (
  context: Context,
  states: (ReadingState & { loomId: string })[],
) =>
  writeRows(
    context,
    `UPDATE gateway_states
     SET heard_at = from_ms($now), reading_at = from_ms("readingAt"), status = state.status,
         value = state.value, running_at = from_ms("runningAt"),
         pickless_since = from_ms("picklessSince"), picks_per_min = "picksPerMin",
         speed_at = from_ms("speedAt"), counter = state.counter, counter_break = "counterBreak"
     FROM json_to_recordset($rows) AS state (
       "loomId" uuid, "readingAt" float8, status text, value float8, "runningAt" float8,
       "picklessSince" float8, "picksPerMin" float8, "speedAt" float8, counter json,
       "counterBreak" json)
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
       INSERT INTO gateway_buckets AS bucket (loom_id, bucket_at, start_at, end_at, picks, run_id)
       SELECT "loomId", from_ms("bucketAt"), from_ms("startAt"), from_ms("endAt"), picks, "runId"
       FROM json_to_recordset($rows) AS added (
         "loomId" uuid, "bucketAt" float8, "startAt" float8, "endAt" float8,
         picks integer,  "runId" integer)
       ON CONFLICT (loom_id, bucket_at) DO UPDATE
       SET picks = bucket.picks + excluded.picks, 
           end_at = excluded.end_at, run_id = coalesce(excluded.run_id, bucket.run_id)
       RETURNING run_id, loom_id)
     INSERT INTO stale_figures SELECT DISTINCT run_id, loom_id FROM saved WHERE run_id IS NOT NULL
     ON CONFLICT DO NOTHING`,
    additions,
  );
