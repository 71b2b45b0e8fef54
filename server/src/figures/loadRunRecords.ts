import type { RunRecords } from '@weftwatch/domain/figures/records';
import { cutAtEdges, type Span } from '@weftwatch/domain/spans';

import { loadHoldings } from '../assignments/loadHoldings';
import { byLoom, idsOf } from '../db/byLoom';
import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { loadHistories, type LoomSpan } from '../history/loadHistories';
import { loadRates } from '../looms/loadRates';
import type { StoredRun } from '../runs/storedRuns';
import { loadBuckets, loadCounts } from './loadProduction';

const loadBeams = async (scope: Scope, { startAt, endAt }: Span, loomIds: string[]) =>
  byLoom(
    await sql<LoomSpan & { id: string }>(
      scope,
      `SELECT id, loom_id AS "loomId",
              to_ms(start_at) AS "startAt", to_ms(coalesce(end_at, 'infinity')) AS "endAt"
       FROM beams
       WHERE loom_id = ANY($loomIds)
         AND coalesce(end_at, 'infinity') > from_ms($startAt) AND start_at < from_ms($endAt)`,
      { loomIds, startAt, endAt },
    ),
  );

/** Everything that the calculation needs about some looms in one run. */
export const loadRunRecords = async (
  scope: Scope,
  run: StoredRun,
  looms: readonly LoomFields[],
  loadLoomHistories = loadHistories,
) => {
  const loomIds = idsOf(looms);
  const spans = loomIds.map((loomId) => ({ loomId, startAt: run.startAt, endAt: run.endAt }));
  const historyOf = await loadLoomHistories(scope, spans);
  const ratesOf = await loadRates(scope, looms, run.startAt);
  const holdingsOf = await loadHoldings(scope, run, loomIds);
  const beamsOf = await loadBeams(scope, run, loomIds);
  const countsOf = await loadCounts(scope, run.id, loomIds);

  const isDivided = (id: string) => cutAtEdges(run, [...holdingsOf(id), ...beamsOf(id)]).length > 1;
  const bucketsOf = await loadBuckets(scope, run.id, loomIds, loomIds.filter(isDivided));

  return (loom: LoomFields): RunRecords => ({
    history: historyOf(loom),
    rates: ratesOf(loom),
    holdings: holdingsOf(loom.id),
    beams: beamsOf(loom.id),
    counts: countsOf(loom.id),
    buckets: bucketsOf(loom.id),
  });
};
