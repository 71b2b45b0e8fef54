import { runFigures, sumTotals } from '@weftwatch/domain/figures/runFigures';
import type { History } from '@weftwatch/domain/status/history';
import { toIsoOrNull } from '@weftwatch/domain/time';

import { idsOf } from '../db/byLoom';
import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { loadBuckets, loadCounts } from '../figures/loadProduction';
import { loadRates } from '../looms/loadRates';
import type { StoredRun } from '../runs/storedRuns';

export interface LoomOutput {
  picks: number;
  metres: number;
  capacity: number;
  lastCountAt: number | null;
}

export const NO_OUTPUT: LoomOutput = { picks: 0, metres: 0, capacity: 0, lastCountAt: null };

/**
 * What looms wove in a run, and could have. It is the one calculation, given only the records
 * that these totals depend on: not the stoppages, operators or beams.
 */
export const loadOutputs = async (scope: Scope, run: StoredRun, looms: readonly LoomFields[]) => {
  const [ratesOf, countsOf, bucketsOf] = await Promise.all([
    loadRates(scope, looms, run.startAt),
    loadCounts(scope, run.id, idsOf(looms)),
    loadBuckets(scope, run.id, idsOf(looms)),
  ]);

  return (loom: LoomFields, history: History): LoomOutput => {
    const counts = countsOf(loom.id);
    const buckets = bucketsOf(loom.id);
    const records = { history, rates: ratesOf(loom), counts, buckets, holdings: [], beams: [] };
    const { picks, metres, capacity } = sumTotals(runFigures(run, records, scope.now));
    return { picks, metres, capacity, lastCountAt: counts.at(-1)?.at ?? null };
  };
};

export const presentRunCount = ({ picks, capacity, lastCountAt }: LoomOutput) => ({
  picks,
  capacity,
  lastCountAt: toIsoOrNull(lastCountAt),
});
