import { runFigures, type RunFigures } from '@weftwatch/domain/figures/runFigures';
import { chunk, flatMapAsync } from 'es-toolkit';

import type { Context } from '../../db/context';
import type { CalculatedLoom } from '../looms/listLooms';
import { previousRunEnd, type StoredRun } from '../schedule/storedRuns';
import { loadRunRecords, type LoomRun, type RecordOptions } from './loadRunRecords';
import type { ReasonSlot } from './reasonSlots';

// A run of 5,000 looms has 100,000 stoppages, which must not all be in memory at once.
const LOOMS_AT_A_TIME = 250;

/** Calculates each of some looms in one run, and collects what `take` wants of it. */
export const calculateRun = async <Taken>(
  context: Context,
  run: StoredRun,
  looms: readonly CalculatedLoom[],
  take: (figures: RunFigures, records: LoomRun) => Taken[],
  options?: RecordOptions,
) => {
  const previousEndAt = await previousRunEnd(context, run);
  const window = { startAt: run.startAt, endAt: run.endAt, previousEndAt };
  const calculate = async (some: CalculatedLoom[]) =>
    (await loadRunRecords(context, [run], some, { since: previousEndAt, ...options })).flatMap(
      (records) => take(runFigures(window, records, context.now), records),
    );
  // A transaction has only one connection.
  const concurrency = context.transaction ? 1 : 2;
  return flatMapAsync(chunk(looms, LOOMS_AT_A_TIME), calculate, { concurrency });
};

/** A loom's figures in the form of the cached rows, with one place in each array for each reason. */
export const figureRowsOf = (
  { rows, counts }: RunFigures,
  { run, loomId }: LoomRun,
  slots: ReasonSlot[],
) =>
  rows.map((row) => {
    const reasons = slots.map(({ reasonId }) => row.reasons.get(reasonId));
    return {
      runId: run.id,
      loomId,
      hasCount: counts.length > 0,
      reasonMs: reasons.map((reason) => reason?.downtimeMs ?? 0),
      reasonCounts: reasons.map((reason) => reason?.count ?? 0),
      reasonLostPicks: reasons.map((reason) => reason?.lostPicks ?? 0),
      ...row,
    };
  });

export type FigureRow = ReturnType<typeof figureRowsOf>[number];

export interface RowOptions extends RecordOptions {
  /** Without them, the rows' arrays of reasons are left empty. */
  slots?: ReasonSlot[];
}

export const calculateRows = (
  context: Context,
  run: StoredRun,
  looms: readonly CalculatedLoom[],
  { slots = [], ...options }: RowOptions = {},
) =>
  calculateRun(
    context,
    run,
    looms,
    (figures, records) => figureRowsOf(figures, records, slots),
    options,
  );
