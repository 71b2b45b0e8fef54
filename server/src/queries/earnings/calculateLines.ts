import type * as Api from '@weftwatch/domain/contracts/types';
import {
  metresIn,
  totalOf,
  workLinesOf,
  type PayTerms,
  type Work,
} from '@weftwatch/domain/earnings/lines';
import { groupBy, mapValues, sumBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { OperatorFigure } from '../../db/models/OperatorFigure';
import { sumFiguresByOperatorAndStyle, type Credit } from '../../db/sql/read/figureSums';
import { currentFigures, selectFigures } from '../figures/selectFigures';
import { runsOnDates } from '../schedule/storedRuns';
import { adjustmentLineOf, findPayAdjustments } from './payRecords';

/** By operator. */
export type LinesByOperator = Record<string, Api.PayLine[]>;

/** The runs of some dates, with the rows of the one under way. */
export const selectWork = async (context: Context, query: Api.EarningsQuery) => {
  const runs = await runsOnDates(context, query.from, query.to);
  const current = await currentFigures(context, selectFigures(context, runs, query), {
    withoutDowntime: true,
  });
  return { query, runs, current };
};

export type SelectedWork = Awaited<ReturnType<typeof selectWork>>;

/** What the records, rates and adjustments of those dates come to today. */
export const calculateLines = async (
  context: Context,
  { query, runs, current }: SelectedWork,
  terms: PayTerms,
) => {
  const work: (Work & Credit)[] = current.map((row) => ({
    date: runs.at(-1)?.date ?? query.to,
    ...row,
  }));
  // PostgreSQL sums each stretch of dates in which no rate changes.
  const latestChangeBy = (date: string) =>
    terms.rates.find(({ from }) => from <= date)?.from ?? query.from;
  for (const [date, some] of Object.entries(groupBy(runs, (run) => latestChangeBy(run.date)))) {
    const sums = await sumFiguresByOperatorAndStyle(context, selectFigures(context, some, query));
    for (const sum of sums) work.push({ date, ...sum });
  }

  const lines: LinesByOperator = {};
  for (const [operatorId, own] of Object.entries(
    groupBy(
      work.filter(({ picks }) => picks > 0),
      (one) => one.operatorId ?? '',
    ),
  )) {
    if (operatorId) lines[operatorId] = workLinesOf(own, terms);
  }
  for (const adjustment of await findPayAdjustments(context, query)) {
    if (!adjustment.voidedAt)
      (lines[adjustment.operatorId] ??= []).push(adjustmentLineOf(adjustment));
  }
  return lines;
};

/** By operator, what they wove in each run. Work with no operator is under ''. */
export const calculateShifts = async (
  context: Context,
  { runs, current }: SelectedWork,
  terms: PayTerms,
  where: { operatorId?: string | null },
) => {
  const ended = await OperatorFigure.findAll({
    where: { ...where, runId: selectFigures(context, runs).endedRunIds },
    attributes: ['runId', 'operatorId', 'styleId', 'picks', 'metres'],
    raw: true,
    transaction: context.transaction,
  });
  const woven = [...ended, ...current].filter(({ picks }) => picks > 0);

  return mapValues(
    groupBy(woven, ({ operatorId }) => operatorId ?? ''),
    (own) => {
      const byRun = groupBy(own, ({ runId }) => runId);
      return runs.flatMap(({ id, date, shiftId, shiftName }): Api.ShiftPay[] => {
        const lines = workLinesOf(
          (byRun[id] ?? []).map(({ styleId, picks, metres }) => ({ date, styleId, picks, metres })),
          terms,
        );
        if (lines.length === 0) return [];
        const isRated = lines.every(({ rate }) => rate !== null);
        return [
          {
            date,
            shiftId,
            shiftName,
            picks: sumBy(lines, ({ picks }) => picks),
            metres: metresIn(lines),
            amount: isRated ? totalOf(lines, terms.decimals) : null,
          },
        ];
      });
    },
  );
};
