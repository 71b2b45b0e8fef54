import type { RunRecords } from '@weftwatch/domain/figures/records';
import { runFigures, sumTotals, type RunWindow } from '@weftwatch/domain/figures/runFigures';
import { chunk, flatMapAsync, sumBy } from 'es-toolkit';
import type { Attributes } from 'sequelize';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import type { RunFigure } from '../../db/models/RunFigure';
import { previousRunEnd, type StoredRun } from '../schedule/storedRuns';
import { loadRunRecords, type RecordOptions } from './loadRunRecords';
import { loadReasonSlots, type ReasonSlot } from './reasonSlots';

// A run of 5,000 looms has 100,000 stoppages, which must not all be in memory at once.
const LOOMS_AT_A_TIME = 250;

export type FigureRow = Attributes<RunFigure>;

export const rowsFromRecords = (
  { run, slots, now }: { run: StoredRun & RunWindow; slots: ReasonSlot[]; now: number },
  records: RunRecords & { loomId: string },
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
      loomId: records.loomId,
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
  context: Context,
  run: StoredRun,
  looms: readonly LoomRow[],
  options?: RecordOptions,
) => {
  const setting = {
    run: { ...run, previousEndAt: await previousRunEnd(context, run) },
    slots: await loadReasonSlots(context),
    now: context.now,
  };
  const calculate = async (some: LoomRow[]) =>
    (await loadRunRecords(context, run, some, options)).flatMap((records) =>
      rowsFromRecords(setting, records),
    );
  // A transaction has only one connection.
  const concurrency = context.transaction ? 1 : 2;
  return flatMapAsync(chunk(looms, LOOMS_AT_A_TIME), calculate, { concurrency });
};
