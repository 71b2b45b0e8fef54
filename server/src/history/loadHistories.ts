import { OPEN, type Span } from '@weftwatch/domain/spans';
import {
  NEVER,
  type History,
  type Spell,
  type StoppageSpan,
} from '@weftwatch/domain/status/history';

import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

export interface LoomSpan extends Span {
  loomId: string;
}

/** Some spans of time, one per loom, as the table `wanted (loom_id, from_at, until_at)`. */
export const WANTED = `(
  SELECT loom_id, from_ms(start_ms) AS from_at, from_ms(end_ms) AS until_at
  FROM unnest($loomIds::uuid[], $starts::float8[], $ends::float8[]) AS s (loom_id, start_ms, end_ms)
) AS wanted`;

export const wantedValues = (spans: readonly LoomSpan[]) => ({
  loomIds: spans.map((span) => span.loomId),
  starts: spans.map((span) => span.startAt),
  ends: spans.map((span) => span.endAt),
});

// A loom's stoppages never overlap, so the scan stops at the first that ends after the span.
const TOUCHES_SPAN = `start_at < until_at AND coalesce(end_at, 'infinity') BETWEEN from_at AND coalesce(
  (SELECT min(coalesce(end_at, 'infinity')) FROM stoppages
   WHERE loom_id = wanted.loom_id AND voided_at IS NULL
     AND coalesce(end_at, 'infinity') >= until_at AND isfinite(until_at)),
  'infinity')`;

interface StoredHistory {
  loomId: string;
  stoppages: StoppageSpan[] | null;
  spells: Spell[] | null;
}

const selectHistories = async (
  scope: Scope,
  spans: readonly LoomSpan[],
  whichStoppages: string,
) => {
  // One row of JSON for each loom is read several times faster than one row for each stoppage.
  const rows = await sql<StoredHistory>(
    scope,
    `SELECT loom_id AS "loomId", stoppages, spells FROM ${WANTED},
     LATERAL (SELECT json_agg(stoppage) AS stoppages FROM (
       SELECT id, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt",
              to_ms(breakdown_at) AS "breakdownAt", reason_id AS "reasonId"
       FROM stoppages WHERE loom_id = wanted.loom_id AND voided_at IS NULL AND ${whichStoppages}
       ORDER BY coalesce(end_at, 'infinity')) AS stoppage) AS stopped,
     LATERAL (SELECT json_agg(spell) AS spells FROM (
       SELECT kind, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt"
       FROM spells WHERE loom_id = wanted.loom_id
         AND coalesce(end_at, 'infinity') >= from_at AND start_at < until_at
       ORDER BY start_at) AS spell) AS rested
     WHERE stoppages IS NOT NULL OR spells IS NOT NULL`,
    wantedValues(spans),
  );
  for (const { stoppages, spells } of rows) {
    for (const span of [...(stoppages ?? []), ...(spells ?? [])]) span.endAt ??= OPEN;
  }

  const stored = new Map(rows.map((row) => [row.loomId, row]));
  return ({ id, wokeAt }: Pick<LoomFields, 'id' | 'wokeAt'>): History => ({
    wokeAt: wokeAt?.getTime() ?? NEVER,
    stoppages: stored.get(id)?.stoppages ?? [],
    spells: stored.get(id)?.spells ?? [],
  });
};

/** The part of each loom's history that touches its span. */
export const loadHistories = (scope: Scope, spans: readonly LoomSpan[]) =>
  selectHistories(scope, spans, TOUCHES_SPAN);

/** The same without the ended stoppages, on which neither status, picks nor capacity depends. */
export const loadBriefHistories = (scope: Scope, spans: readonly LoomSpan[]) =>
  selectHistories(scope, spans, `coalesce(end_at, 'infinity') = 'infinity'`);

/** Everything from an instant on, which is what a move at that instant must see. */
export const onwards = (loom: { id: string }, at: number): LoomSpan => ({
  loomId: loom.id,
  startAt: at,
  endAt: OPEN,
});
