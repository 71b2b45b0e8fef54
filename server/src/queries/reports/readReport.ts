import type * as Api from '@weftwatch/domain/contracts/types';
import { splitCapacity } from '@weftwatch/domain/figures/capacitySplit';
import { summarise } from '@weftwatch/domain/figures/summary';
import { sumTotals, type Totals } from '@weftwatch/domain/figures/totals';
import { groupBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { groupByLoom, idsOf } from '../../db/rows';
import { sumFigures, type Credit } from '../../db/sql/read/figureSums';
import { loadNames, presentPerson } from '../accounts/loadNames';
import { reasonTotals } from '../figures/reasonTotals';
import { currentFigures } from '../figures/selectFigures';
import { listDaysOff } from '../schedule/listDaysOff';
import type { StoredRun } from '../schedule/storedRuns';
import { loadStyleNames, NO_STYLE } from '../settings/listStyles';
import { defectsByType, picksOutsideShifts } from './besideFigures';
import { countMissing } from './missingCounts';
import type { SelectedReport } from './selectReport';

export const NO_OPERATOR = 'No operator';

/** Whatever wove most comes first, and work with none last. */
const summariseBy = (field: keyof Credit, sums: (Totals & Partial<Credit>)[]) => {
  const rows = Object.entries(groupBy(sums, (sum) => sum[field] ?? '')).map(([id, own]) => ({
    id: id || null,
    summary: summarise(own),
  }));
  return sortBy(rows, [({ id }) => id === null, ({ summary }) => -summary.picks, 'id']);
};

const summariseOperators = async (context: Context, sums: (Totals & Partial<Credit>)[]) => {
  const rows = summariseBy('operatorId', sums);
  const names = await loadNames(context, idsOf(rows));
  return rows.map(({ id, summary }) => ({
    operatorId: id,
    name: id ? presentPerson(names, id).name : NO_OPERATOR,
    ...summary,
  }));
};

export const readReport = async (context: Context, report: SelectedReport): Promise<Api.Report> => {
  const { runs, selection, slots } = report;
  const [current, ended, styleNames, missingCounts, defects, outside, daysOff] = await Promise.all([
    currentFigures(context, selection, { slots }),
    sumFigures(context, selection, slots.length),
    loadStyleNames(context),
    countMissing(selection),
    defectsByType(context, report),
    picksOutsideShifts(context, report),
    listDaysOff(context, report.query),
  ]);

  const sums = [...ended.byRun, ...current];
  const reasonSums = [ended.reasons, ...current];
  const sumsOf = groupBy(sums, ({ runId }) => runId);
  const summariseRuns = (some: StoredRun[]) =>
    summarise(some.flatMap((run) => sumsOf[run.id] ?? []));
  const slotsWithLosses = slots.map((slot, index) => ({
    ...slot,
    lostPicks: sumBy(reasonSums, ({ reasonLostPicks }) => reasonLostPicks[index] ?? 0),
  }));

  return {
    ...summarise(sums),
    ...splitCapacity(
      sumTotals(sums),
      reasonTotals(slotsWithLosses, reasonSums),
      sumBy(current, (row) => row.gapRunningCapacity),
    ),
    uncountedLooms: groupByLoom(current.filter((row) => row.uncountedCapacity > 0 && !row.hasCount))
      .size,
    targetEfficiencyPct: context.factory.targetEfficiencyPct,
    picksOutsideShifts: outside,
    operators: await summariseOperators(context, [...ended.byOperator, ...current]),
    styles: summariseBy('styleId', [...ended.byStyle, ...current]).map(({ id, summary }) => ({
      styleId: id,
      name: styleNames.get(id) ?? NO_STYLE,
      ...summary,
    })),
    defects,
    daysOff,
    missingCounts,
    days: Object.entries(groupBy(runs, ({ date }) => date)).map(([date, ofDate]) => ({
      date,
      ...summariseRuns(ofDate),
    })),
    shifts: uniqBy(runs, ({ shiftId }) => shiftId).map(({ shiftId, shiftName }) => ({
      shiftId,
      name: shiftName,
      ...summariseRuns(runs.filter((run) => run.shiftId === shiftId)),
    })),
  };
};
