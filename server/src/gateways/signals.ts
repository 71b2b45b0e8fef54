import type { Signal } from '@weftwatch/domain/gateway/applyReadings';

import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql, writeRows } from '../db/sql';

const NO_SIGNAL: Signal = {
  readingAt: null,
  runningAt: null,
  picksPerMin: 0,
  counter: { good: null, suspect: null },
};

/** A row of `loom_signals` as the domain's `Signal`. */
export const SIGNAL = `json_build_object(
  'readingAt', to_ms(reading_at), 'runningAt', to_ms(running_at), 'picksPerMin', picks_per_min,
  'counter', json_build_object('good', good, 'suspect', suspect))`;

export const loadSignals = async (
  scope: Scope,
  looms: readonly { id: string; gatewayId: string | null }[],
) => {
  const rows = await sql<{ loomId: string; signal: Signal }>(
    scope,
    `SELECT loom_id AS "loomId", ${SIGNAL} AS signal FROM loom_signals WHERE loom_id = ANY($loomIds)`,
    { loomIds: idsOf(looms.filter((loom) => loom.gatewayId)) },
  );
  const signals = new Map(rows.map(({ loomId, signal }) => [loomId, signal]));
  return (loomId: string) => signals.get(loomId) ?? NO_SIGNAL;
};

/** Each gateway loom's picks per minute between its last two readings. */
export const loadSpeeds = async (scope: Scope, loomIds: string[]) => {
  const rows = await sql<{ id: string; speed: number }>(
    scope,
    'SELECT loom_id AS id, picks_per_min AS speed FROM loom_signals WHERE loom_id = ANY($loomIds)',
    { loomIds },
  );
  return new Map(rows.map(({ id, speed }) => [id, speed]));
};

export const saveSignals = (scope: Scope, signals: (Signal & { loomId: string })[]) =>
  writeRows(
    scope,
    `UPDATE loom_signals
     SET heard_at = from_ms($now), reading_at = from_ms("readingAt"),
         running_at = from_ms("runningAt"), picks_per_min = "picksPerMin",
         good = counter -> 'good', suspect = counter -> 'suspect'
     FROM json_to_recordset($rows) AS signal (
       "loomId" uuid, "readingAt" float8, "runningAt" float8, "picksPerMin" float8, counter json)
     WHERE loom_id = "loomId"`,
    signals,
    { now: scope.now },
  );

/** Silence counts from now, and the next reading after the loom's last manual count is a baseline. */
export const restartSignals = (scope: Scope, loomIds: string[]) =>
  sql(
    scope,
    `INSERT INTO loom_signals AS signal (loom_id, linked_at, heard_at, reading_at)
     SELECT loom, from_ms($now), from_ms($now),
            (SELECT max(counted_at) FROM production_entries WHERE loom_id = loom AND voided_at IS NULL)
     FROM unnest($loomIds::uuid[]) AS loom
     ON CONFLICT (loom_id) DO UPDATE
     SET linked_at = excluded.linked_at, heard_at = excluded.heard_at,
         reading_at = greatest(signal.reading_at, excluded.reading_at),
         running_at = NULL, picks_per_min = 0, good = NULL, suspect = NULL`,
    { loomIds, now: scope.now },
  );
