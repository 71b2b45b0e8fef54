import type { Report, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { splitCapacity } from '@weftwatch/domain/figures/capacitySplit';
import { sumTotals, type Totals } from '@weftwatch/domain/figures/runFigures';
import { summarise } from '@weftwatch/domain/figures/summary';
import { groupBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { loadReasonSlots, type ReasonSlot } from '../figures/reasonSlots';
import { currentFigures, ENDED_OPERATOR_FIGURES, type Selection } from '../figures/selectFigures';
import {
  reasonSums,
  reasonTotals,
  sumPerReason,
  TOTALS,
  type PerReason,
  type ReasonSums,
} from '../figures/sums';
import { loadPeople } from '../members/loadPeople';
import type { StoredRun } from '../runs/storedRuns';
import { defectsByType, picksOutsideShifts } from './besideFigures';
import { countMissing } from './missingCounts';
import { selectReport } from './selectReport';

export const NO_OPERATOR = 'No operator';

type RunSums = Totals & ReasonSums & { runId: number; reasonLostPicks: PerReason };

const sumByRun = (scope: Scope, selection: Selection, slots: ReasonSlot[]) =>
  sql<RunSums>(
    scope,
    `SELECT run_id AS "runId", ${TOTALS}, ${reasonSums(slots)},
            to_json(${sumPerReason('reason_lost_picks', slots)}) AS "reasonLostPicks"
     FROM ${ENDED_OPERATOR_FIGURES} GROUP BY run_id`,
    selection,
  );

type OperatorSums = Totals & { operatorId: string | null };

const sumByOperator = (scope: Scope, selection: Selection) =>
  sql<OperatorSums>(
    scope,
    `SELECT operator_id AS "operatorId", ${TOTALS} FROM ${ENDED_OPERATOR_FIGURES} GROUP BY operator_id`,
    selection,
  );

/** Whoever wove most comes first, and work with no operator last. */
const operatorsTable = async (scope: Scope, sums: OperatorSums[]) => {
  const personOf = await loadPeople(
    scope,
    sums.map(({ operatorId }) => operatorId),
  );
  const rows = Object.entries(groupBy(sums, ({ operatorId }) => operatorId ?? '')).map(
    ([id, own]) => ({
      operatorId: id || null,
      name: id ? personOf(id).name : NO_OPERATOR,
      ...summarise(own),
    }),
  );
  return sortBy(rows, [(row) => row.operatorId === null, (row) => -row.picks, 'operatorId']);
};

export const readReport = async (scope: Scope, query: ReportQuery): Promise<Report> => {
  const { runs, selection } = await selectReport(scope, query);
  const slots = await loadReasonSlots(scope);
  const [byRun, byOperator, current, missingCounts, defects, outside] = await Promise.all([
    sumByRun(scope, selection, slots),
    sumByOperator(scope, selection),
    currentFigures(scope, selection),
    countMissing(scope, selection),
    defectsByType(scope, query),
    picksOutsideShifts(scope, query),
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
    ...splitCapacity(sumTotals(sums), reasonTotals(slotsWithLosses, sums)),
    targetEfficiencyPct: scope.factory.targetEfficiencyPct,
    picksOutsideShifts: outside,
    operators: await operatorsTable(scope, [...byOperator, ...current]),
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
