import { runFigures, sumTotals } from '@weftwatch/domain/figures/runFigures';
import { sumBy } from 'es-toolkit';

import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import type { StoredRun } from '../runs/storedRuns';
import { loadRunRecords } from './loadRunRecords';
import { loadReasonSlots } from './reasonSlots';

/** Some looms' figures in one run, from their records, in the shape of `run_figures`. */
export const calculateRows = async (scope: Scope, run: StoredRun, looms: readonly LoomFields[]) => {
  const recordsOf = await loadRunRecords(scope, run, looms);
  const slots = await loadReasonSlots(scope);

  return looms.flatMap((loom) => {
    const records = recordsOf(loom);
    const rows = runFigures(run, records, scope.now);

    const lostPicks = sumBy(
      rows.flatMap((row) => [...row.reasons.values()]),
      (r) => r.lostPicks,
    );
    const hasWoven = sumTotals(rows).capacity - lostPicks >= 1;
    const isCounted = records.counts.length > 0 || records.buckets.length > 0;
    const uncounted = run.endAt <= scope.now && hasWoven && !isCounted;

    return rows.map((row) => {
      const reasons = slots.map(({ reasonId }) => row.reasons.get(reasonId));
      return {
        run_id: run.id,
        loom_id: loom.id,
        operator_id: row.operatorId,
        beam_id: row.beamId,
        picks: row.picks,
        metres: row.metres,
        capacity: row.capacity,
        downtime_ms: row.downtimeMs,
        idle_ms: row.idleMs,
        stoppage_count: row.stoppageCount,
        uncounted: uncounted && row === rows.at(-1),
        reason_ms: reasons.map((reason) => reason?.downtimeMs ?? 0),
        reason_counts: reasons.map((reason) => reason?.count ?? 0),
        reason_lost_picks: reasons.map((reason) => reason?.lostPicks ?? 0),
      };
    });
  });
};
