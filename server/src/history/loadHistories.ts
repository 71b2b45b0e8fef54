import { OPEN, type Span } from '@weftwatch/domain/spans';
import {
  NEVER,
  type History,
  type Spell,
  type StoppageSpan,
} from '@weftwatch/domain/status/history';

import { byLoom } from '../db/byLoom';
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

export const loadStoppages = async (scope: Scope, spans: readonly LoomSpan[]) =>
  byLoom(
    await sql<StoppageSpan & LoomSpan>(
      scope,
      // A loom's stoppages never overlap, so the scan stops at the first that ends after the span.
      `SELECT wanted.loom_id AS "loomId", found.* FROM ${WANTED}, LATERAL (
         SELECT id, to_ms(start_at) AS "startAt", to_ms(coalesce(end_at, 'infinity')) AS "endAt",
                to_ms(breakdown_at) AS "breakdownAt", reason_id AS "reasonId"
         FROM stoppages
         WHERE loom_id = wanted.loom_id AND voided_at IS NULL AND start_at < until_at
           AND coalesce(end_at, 'infinity') BETWEEN from_at AND coalesce(
             (SELECT min(coalesce(end_at, 'infinity')) FROM stoppages
              WHERE loom_id = wanted.loom_id AND voided_at IS NULL
                AND coalesce(end_at, 'infinity') >= until_at),
             'infinity')
         ORDER BY coalesce(end_at, 'infinity')
       ) AS found`,
      wantedValues(spans),
    ),
  );

export const loadSpells = async (scope: Scope, spans: readonly LoomSpan[]) =>
  byLoom(
    await sql<Spell & LoomSpan>(
      scope,
      `SELECT loom_id AS "loomId", kind,
              to_ms(start_at) AS "startAt", to_ms(coalesce(end_at, 'infinity')) AS "endAt"
       FROM ${WANTED} JOIN spells USING (loom_id)
       WHERE coalesce(end_at, 'infinity') >= from_at AND start_at < until_at
       ORDER BY start_at`,
      wantedValues(spans),
    ),
  );

export const wokeAtOf = (loom: Pick<LoomFields, 'wokeAt'>) => loom.wokeAt?.getTime() ?? NEVER;

/** The part of each loom's history that touches its span. */
export const loadHistories = async (scope: Scope, spans: readonly LoomSpan[]) => {
  const stoppagesOf = await loadStoppages(scope, spans);
  const spellsOf = await loadSpells(scope, spans);
  return (loom: Pick<LoomFields, 'id' | 'wokeAt'>): History => ({
    wokeAt: wokeAtOf(loom),
    stoppages: stoppagesOf(loom.id),
    spells: spellsOf(loom.id),
  });
};

/** Everything from an instant on, which is what a move at that instant must see. */
export const onwards = (loom: { id: string }, at: number): LoomSpan => ({
  loomId: loom.id,
  startAt: at,
  endAt: OPEN,
});
