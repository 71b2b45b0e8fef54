import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate } from '@weftwatch/domain/time';
import { partition } from 'es-toolkit';

import type { Context } from '../../db/context';
import { readTogether } from '../../db/context';
import { findInBulk } from '../../db/findInBulk';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { anyOf, idsOf } from '../../db/rows';
import type { FigureFilter } from '../../db/sql/read/figureSums';
import { listLoomsToCalculate } from '../looms/listLooms';
import { loomsAssignedTo } from '../schedule/loadAssignments';
import { runsOnDates, type StoredRun } from '../schedule/storedRuns';
import { calculateRows, type RowOptions } from './calculateRows';

// A selection's figures come in two parts, which callers read at once and add up:
// PostgreSQL sums the cached rows of the ended runs, and the run under way is calculated.
// The route must have called `fillFigures` for the ended ones.

export interface Selection extends FigureFilter {
  currentRun: StoredRun | undefined;
}

interface Narrowing {
  operatorId?: string;
  styleId?: string;
  loomIds?: string[];
}

export const selectFigures = (
  { now }: Context,
  runs: readonly StoredRun[],
  { operatorId, styleId, loomIds }: Narrowing = {},
): Selection => {
  const [ended, [currentRun]] = partition(runs, (run) => run.endAt <= now);
  return {
    endedRunIds: idsOf(ended),
    currentRun,
    operatorId: operatorId ?? null,
    styleId: styleId ?? null,
    loomIds: loomIds ?? null,
  };
};

/** Today and the six days before it, as in a report on "7 days". */
export const selectRecentFigures = async (context: Context, narrowing?: Narrowing) => {
  const today = dateAt(context.factory.timeZone, context.now);
  return selectFigures(context, await runsOnDates(context, addToDate(today, -6), today), narrowing);
};

/** The looms on which an operator can have been credited with anything in a run. */
const loomsWorkedBy = async (context: Context, run: StoredRun, operatorId: string) => {
  const { transaction } = context;
  const [assigned, entries] = await readTogether(context, [
    () => loomsAssignedTo(context, operatorId, run.date),
    () =>
      findInBulk(ProductionEntry, ['loomId'], {
        where: { operatorId, runId: run.id },
        transaction,
      }),
  ]);
  return [...assigned, ...entries.map(({ loomId }) => loomId)];
};

/** The selected rows of the run under way. */
export const currentFigures = async (
  context: Context,
  { currentRun: run, operatorId, styleId, loomIds }: Selection,
  options?: RowOptions,
) => {
  if (!run) return [];
  const ids = loomIds ?? (operatorId ? await loomsWorkedBy(context, run, operatorId) : undefined);
  const rows = await calculateRows(
    context,
    run,
    await listLoomsToCalculate(context, ids && { id: anyOf(ids) }),
    options,
  );
  return rows.filter(
    (row) =>
      (!operatorId || row.operatorId === operatorId) && (!styleId || row.styleId === styleId),
  );
};
