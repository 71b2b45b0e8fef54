import type { Rates } from '@weftwatch/domain/figures/records';
import { runFigures, sumTotals } from '@weftwatch/domain/figures/runFigures';
import type { History } from '@weftwatch/domain/status/history';
import { toIsoOrNull } from '@weftwatch/domain/time';

import type { Scope } from '../db/scope';
import { loadBuckets, loadCounts } from '../figures/loadProduction';
import type { StoredRun } from '../runs/storedRuns';

interface LoomOutput {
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
export const loadOutputs = async (scope: Scope, run: StoredRun, loomIds: string[] | null) => {
  const [countsOf, bucketsOf] = await Promise.all([
    loadCounts(scope, run.id, loomIds),
    loadBuckets(scope, run.id, loomIds),
  ]);

  return (loomId: string, history: History, rates: Rates): LoomOutput => {
    const counts = countsOf(loomId);
    const records = { history, rates, counts, buckets: bucketsOf(loomId), holdings: [], beams: [] };
    const { picks, metres, capacity } = sumTotals(runFigures(run, records, scope.now));
    return { picks, metres, capacity, lastCountAt: counts.at(-1)?.at ?? null };
  };
};

export const presentRunCount = ({ picks, capacity, lastCountAt }: LoomOutput) => ({
  picks,
  capacity,
  lastCountAt: toIsoOrNull(lastCountAt),
});
