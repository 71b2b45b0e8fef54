import type { RunFigures } from '@weftwatch/domain/figures/runFigures';
import { chunk } from 'es-toolkit';

import { inTransaction, within, type Context } from '../../db/context';
import { lockLooms } from '../../db/locks';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { RunDoubt } from '../../db/models/RunDoubt';
import { RunFigure } from '../../db/models/RunFigure';
import { StaleFigure } from '../../db/models/StaleFigure';
import { findStaleRunIds, type WantedFigures } from '../../db/sql/read/searches';
import { insertRunFigures } from '../../db/sql/write/figureCache';
import { calculateRun, figureRowsOf } from '../../queries/figures/calculateRows';
import { loadConfirmations, openDoubtsOf } from '../../queries/figures/findDoubts';
import type { LoomRun } from '../../queries/figures/loadRunRecords';
import { loadReasonSlots, type ReasonSlot } from '../../queries/figures/reasonSlots';
import { runById, type StoredRun } from '../../queries/schedule/storedRuns';
import { sumRun, sumWeek } from './storeSums';

// Writes to these looms wait while their rows are made.
const LOOMS_PER_TRANSACTION = 250;

/** Looms times runs: about a third of a second's work. */
const MOST_FILLED_FOR_A_SCREEN = 1000;

const findStaleLoomIds = async ({ transaction }: Context, runId: number, among?: string[]) => {
  const stale = await StaleFigure.findAll({
    where: { runId, ...(among && { loomId: among }) },
    raw: true,
    transaction,
  });
  return stale.map(({ loomId }) => loomId);
};

const calculateForCache = async (
  context: Context,
  run: StoredRun,
  looms: LoomRow[],
  slots: ReasonSlot[],
) => {
  const confirmations = await loadConfirmations(context, run);
  const take = (figures: RunFigures, records: LoomRun) => {
    const doubts = openDoubtsOf(figures, records, confirmations, context.now);
    const isMissing = doubts.some(({ kind }) => kind === 'missing_count');
    const rows = figureRowsOf(figures, records, slots).map((row) => ({
      missingCapacity: isMissing ? row.gapCapacity : 0,
      ...row,
    }));
    return [{ rows, doubts }];
  };
  return calculateRun(context, run, looms, take, { everyBucket: true });
};

const fillRun = async (context: Context, runId: number, loomIds: string[]) => {
  const locked = await lockLooms(context, loomIds);
  // Another server may have filled some while we waited for the locks.
  const staleIds = await findStaleLoomIds(context, runId, loomIds);
  const ofStaleLooms = { where: { runId, loomId: staleIds }, transaction: context.transaction };
  await StaleFigure.destroy(ofStaleLooms);
  const run = await runById(context, runId);
  if (!run || staleIds.length === 0) return;

  const looms = locked.filter((loom) => staleIds.includes(loom.id));
  const slots = await loadReasonSlots(context);
  const calculated = await calculateForCache(context, run, looms, slots);
  await RunFigure.destroy(ofStaleLooms);
  await insertRunFigures(
    context,
    calculated.flatMap(({ rows }) => rows),
  );
  await RunDoubt.destroy(ofStaleLooms);
  await RunDoubt.bulkCreate(
    calculated.flatMap(({ doubts }) => doubts),
    { transaction: context.transaction, returning: false },
  );
  await sumWeek(context, run, staleIds, slots);
  await sumRun(context, run);
};

/** Brings the cached figures of ended runs up to date: all of the factory's, or those wanted. */
export const fillFigures = async (
  context: Context,
  { mostRuns, ...wanted }: WantedFigures & { mostRuns?: number } = {},
) => {
  const staleRunIds = await findStaleRunIds(context, wanted);
  for (const runId of staleRunIds.slice(0, mostRuns)) {
    const staleIds = await findStaleLoomIds(context, runId, wanted.loomIds);
    for (const some of chunk(staleIds, LOOMS_PER_TRANSACTION)) {
      await inTransaction(context, (inner) => fillRun(inner, runId, some));
    }
  }
};

/** For a screen that must not wait behind a change to months of history. The server's job fills the rest. */
export const fillLatestFigures = async (context: Context) => {
  const looms = await Loom.count(within(context));
  await fillFigures(context, { mostRuns: Math.ceil(MOST_FILLED_FOR_A_SCREEN / (looms + 1)) });
};
