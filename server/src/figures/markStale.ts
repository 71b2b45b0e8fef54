import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { WANTED, wantedValues, type LoomSpan } from '../history/loadHistories';

// Cached rows are marked, not deleted, and later replaced in one transaction.
// So a report that overlaps a write never finds a loom's rows missing.

/** Call it, under the loom's lock, for the time that a write reaches into. */
export const markStale = async (scope: Scope, spans: readonly LoomSpan[]) => {
  if (spans.length === 0) return;
  await sql(
    scope,
    `INSERT INTO stale_figures (run_id, loom_id)
     SELECT runs.id, loom_id FROM ${WANTED} JOIN runs ON end_at > from_at AND start_at <= until_at
     WHERE factory_id = $factoryId AND end_at > from_ms($earliest) AND NOT day_off
     ON CONFLICT DO NOTHING`,
    {
      ...wantedValues(spans),
      earliest: Math.min(...spans.map((span) => span.startAt)),
      factoryId: scope.factory.id,
    },
  );
};

export const markRunsStale = (scope: Scope, runIds: number[]) =>
  sql(
    scope,
    `INSERT INTO stale_figures (run_id, loom_id)
     SELECT runs.id, looms.id FROM runs JOIN looms USING (factory_id) WHERE runs.id = ANY($runIds)
     ON CONFLICT DO NOTHING`,
    { runIds },
  );

export const forgetRuns = async (scope: Scope, runIds: number[]) => {
  await sql(scope, 'DELETE FROM stale_figures WHERE run_id = ANY($runIds)', { runIds });
  await sql(scope, 'DELETE FROM run_figures WHERE run_id = ANY($runIds)', { runIds });
  await sql(scope, 'DELETE FROM operator_figures WHERE run_id = ANY($runIds)', { runIds });
};

export const markEntryStale = (
  scope: Scope,
  { runId, loomId }: { runId: number; loomId: string },
) =>
  sql(scope, 'INSERT INTO stale_figures VALUES ($runId, $loomId) ON CONFLICT DO NOTHING', {
    runId,
    loomId,
  });
