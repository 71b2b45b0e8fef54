import type * as Api from '@weftwatch/domain/contracts/types';
import type { Count, Rates } from '@weftwatch/domain/figures/records';
import { runFigures, sumTotals } from '@weftwatch/domain/figures/runFigures';
import { OPEN } from '@weftwatch/domain/spans';
import type { History } from '@weftwatch/domain/status/history';
import { toIso, toIsoOrNull } from '@weftwatch/domain/time';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { idsOf } from '../../db/rows';
import { selectHistories } from '../../db/sql/read/selectHistories';
import { loadBuckets, loadCounts } from '../figures/loadProduction';
import { historyOf } from '../looms/loadHistories';
import { loadPastRates, ratesOf } from '../looms/loadRates';
import type { StoredRun } from '../schedule/storedRuns';

export interface LoomOutput {
  picks: number;
  metres: number;
  capacity: number;
  lastCountAt: number | null;
  counts: readonly Count[];
}

export const NO_OUTPUT: LoomOutput = {
  picks: 0,
  metres: 0,
  capacity: 0,
  lastCountAt: null,
  counts: [],
};

/** Looms with their rates and their history from an instant on, less the ended stoppages. */
export const loadLoomFacts = async (context: Context, looms: LoomRow[], since: number) => {
  const loomIds = idsOf(looms);
  const [histories, pastRates] = await Promise.all([
    selectHistories(context, { startAt: since, endAt: OPEN }, { wholeIds: [], briefIds: loomIds }),
    loadPastRates(context, loomIds, since),
  ]);
  return looms.map((loom) => ({
    loom,
    history: historyOf(loom, histories),
    rates: ratesOf(loom, pastRates),
  }));
};

/** What was counted in a run: on some looms, or with `null` on all. */
export const loadRunProduction = async (
  context: Context,
  run: StoredRun,
  loomIds: string[] | null,
) => {
  const [counts, buckets] = await Promise.all([
    loadCounts(context, run.id, loomIds),
    loadBuckets(context, run.id, loomIds),
  ]);
  return { run, counts, buckets };
};

/**
 * What a loom wove in a run, and could have. It is the one calculation, given only the records
 * that these totals depend on: not the stoppages, operators or beams.
 */
export const outputOf = (
  { loom, history, rates }: { loom: LoomRow; history: History; rates: Rates },
  production: Awaited<ReturnType<typeof loadRunProduction>>,
  now: number,
): LoomOutput => {
  const { startAt, endAt } = production.run;
  const counts = production.counts.get(loom.id) ?? [];
  const buckets = production.buckets.get(loom.id) ?? [];
  const records = { history, rates, counts, buckets, operatorPeriods: [], beams: [] };
  const rows = runFigures({ startAt, endAt, previousEndAt: null }, records, now);
  const { picks, metres, capacity } = sumTotals(rows);
  return { picks, metres, capacity, lastCountAt: counts.at(-1)?.at ?? null, counts };
};

export const presentRunCount = ({
  picks,
  capacity,
  lastCountAt,
  counts,
}: LoomOutput): Api.RunCount => ({
  picks,
  capacity,
  lastCountAt: toIsoOrNull(lastCountAt),
  counts: counts.map((count) => ({ id: count.id, at: toIso(count.at), picks: count.picks })),
});
