import type * as Api from '@weftwatch/domain/contracts/types';
import { splitCapacity } from '@weftwatch/domain/figures/capacitySplit';
import { summarise } from '@weftwatch/domain/figures/summary';
import { sumTotals, type Totals } from '@weftwatch/domain/figures/totals';
import { groupBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { groupByLoom } from '../../db/rows';
import { sumFiguresByOperator, sumFiguresByRun } from '../../db/sql/read/figureSums';
import { loadNames, presentPerson } from '../accounts/loadNames';
import { loadReasonSlots } from '../figures/reasonSlots';
import { reasonTotals } from '../figures/reasonTotals';
import { currentFigures } from '../figures/selectFigures';
import type { StoredRun } from '../schedule/storedRuns';
import { defectsByType, picksOutsideShifts } from './besideFigures';
import { countMissing } from './missingCounts';
import { selectReport } from './selectReport';

export const NO_OPERATOR = 'No operator';

type OperatorSums = Totals & { operatorId: string | null };

/** Whoever wove most comes first, and work with no operator last. */
const operatorsTable = async (context: Context, sums: OperatorSums[]) => {
  const names = await loadNames(
    context,
    sums.map(({ operatorId }) => operatorId),
  );
  const rows = Object.entries(groupBy(sums, ({ operatorId }) => operatorId ?? '')).map(
    ([id, own]) => ({
      operatorId: id || null,
      name: id ? presentPerson(names, id).name : NO_OPERATOR,
      ...summarise(own),
    }),
  );
  return sortBy(rows, [(row) => row.operatorId === null, (row) => -row.picks, 'operatorId']);
};

export const readReport = async (context: Context, query: Api.ReportQuery): Promise<Api.Report> => {
  const { runs, selection } = await selectReport(context, query);
  const slots = await loadReasonSlots(context);
  const [byRun, byOperator, current, missingCounts, defects, outside] = await Promise.all([
    sumFiguresByRun(context, selection, slots.length),
    sumFiguresByOperator(context, selection),
    currentFigures(context, selection),
    countMissing(selection),
    defectsByType(context, query),
    picksOutsideShifts(context, query),
  ]);

  const sums = [...byRun, ...current];
  const sumsOf = groupBy(sums, ({ runId }) => runId);
  const summariseRuns = (isIncluded: (run: StoredRun) => boolean) =>
    summarise(runs.filter(isIncluded).flatMap((run) => sumsOf[run.id] ?? []));
  const slotsWithLosses = slots.map((slot, index) => ({
    ...slot,
    lostPicks: sumBy(sums, ({ reasonLostPicks }) => reasonLostPicks[index] ?? 0),
  }));

  return {
    ...summarise(sums),
    ...splitCapacity(
      sumTotals(sums),
      reasonTotals(slotsWithLosses, sums),
      sumBy(current, (row) => row.gapRunningCapacity),
    ),
    uncountedLooms: groupByLoom(current.filter((row) => row.uncountedCapacity > 0 && !row.hasCount))
      .size,
    targetEfficiencyPct: context.factory.targetEfficiencyPct,
    picksOutsideShifts: outside,
    operators: await operatorsTable(context, [...byOperator, ...current]),
    defects,
    missingCounts,
    days: uniqBy(runs, ({ date }) => date).map(({ date }) => ({
      date,
      ...summariseRuns((run) => run.date === date),
    })),
    shifts: uniqBy(runs, ({ shiftId }) => shiftId).map(({ shiftId, shiftName }) => ({
      shiftId,
      name: shiftName,
      ...summariseRuns((run) => run.shiftId === shiftId),
    })),
  };
};
