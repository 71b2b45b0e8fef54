import type { RunRecords } from '@weftwatch/domain/figures/records';
import { runFigures, sumTotals, type Figures } from '@weftwatch/domain/figures/runFigures';
import { chunk, flatMapAsync, sumBy } from 'es-toolkit';

import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import type { loadHistories } from '../history/loadHistories';
import type { StoredRun } from '../runs/storedRuns';
import { loadRunRecords } from './loadRunRecords';
import { loadReasonSlots, type ReasonSlot } from './reasonSlots';

// A run of 5,000 looms has 100,000 stoppages, which must not all be in memory at once.
const LOOMS_AT_A_TIME = 250;

/** A row of `run_figures`. Its arrays have one place for each reason slot. */
export interface FigureRow extends Omit<Figures, 'reasons'> {
  runId: number;
  loomId: string;
  uncounted: boolean;
  reasonMs: number[];
  reasonCounts: number[];
  reasonLostPicks: number[];
}

export const rowsFromRecords = (
  { run, slots, now }: { run: StoredRun; slots: ReasonSlot[]; now: number },
  loomId: string,
  records: RunRecords,
) => {
  const rows = runFigures(run, records, now);
  const lostPicks = sumBy(rows, (row) => sumBy([...row.reasons.values()], (r) => r.lostPicks));
  const hasWoven = sumTotals(rows).capacity - lostPicks >= 1;
  const isCounted = records.counts.length > 0 || records.buckets.length > 0;
  const uncounted = run.endAt <= now && hasWoven && !isCounted;

  return rows.map((row): FigureRow => {
    const reasons = slots.map(({ reasonId }) => row.reasons.get(reasonId));
    return {
      runId: run.id,
      loomId,
      operatorId: row.operatorId,
      beamId: row.beamId,
      picks: row.picks,
      metres: row.metres,
      capacity: row.capacity,
      downtimeMs: row.downtimeMs,
      idleMs: row.idleMs,
      stoppageCount: row.stoppageCount,
      uncounted: uncounted && row === rows.at(-1),
      reasonMs: reasons.map((reason) => reason?.downtimeMs ?? 0),
      reasonCounts: reasons.map((reason) => reason?.count ?? 0),
      reasonLostPicks: reasons.map((reason) => reason?.lostPicks ?? 0),
    };
  });
};

/** Some looms' figures in one run, from their records. */
export const calculateRows = async (
  scope: Scope,
  run: StoredRun,
  looms: readonly LoomFields[],
  loadLoomHistories?: typeof loadHistories,
) => {
  const setting = { run, slots: await loadReasonSlots(scope), now: scope.now };
  const calculate = async (some: LoomFields[]) => {
    const recordsOf = await loadRunRecords(scope, run, some, loadLoomHistories);
    return some.flatMap((loom) => rowsFromRecords(setting, loom.id, recordsOf(loom)));
  };
  // A transaction has only one connection.
  const concurrency = scope.transaction ? 1 : 2;
  return flatMapAsync(chunk(looms, LOOMS_AT_A_TIME), calculate, { concurrency });
};
