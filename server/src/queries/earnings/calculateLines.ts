import type * as Api from '@weftwatch/domain/contracts/types';
import {
  metresIn,
  totalOf,
  workLinesOf,
  type PayTerms,
  type Work,
} from '@weftwatch/domain/earnings/lines';
import { groupBy, mapValues, pick, sumBy } from 'es-toolkit';

import { readTogether, type Context } from '../../db/context';
import { sumWork, sumWorkByRun, type Credit } from '../../db/sql/read/figureSums';
import { currentFigures, selectFigures } from '../figures/selectFigures';
import { runsOnDates, type StoredRun } from '../schedule/storedRuns';
import { adjustmentLineOf, findPayAdjustments } from './payRecords';

/** By operator. */
export type LinesByOperator = Record<string, Api.PayLine[]>;

/** PostgreSQL sums each stretch of dates in which no rate changes. */
const sumEndedWork = async (
  context: Context,
  query: Api.EarningsQuery,
  runs: StoredRun[],
  { rates }: PayTerms,
) => {
  const latestChangeBy = (date: string) =>
    rates.find(({ from }) => from <= date)?.from ?? query.from;
  const work: (Work & Credit)[] = [];
  for (const [date, some] of Object.entries(groupBy(runs, (run) => latestChangeBy(run.date)))) {
    for (const sum of await sumWork(context, selectFigures(context, some, query)))
      work.push({ date, ...sum });
  }
  return work;
};

/** The runs of some dates, what was woven in them, and the rows of the one under way. */
export const selectWork = async (context: Context, query: Api.EarningsQuery, terms: PayTerms) => {
  const runs = await runsOnDates(context, query.from, query.to);
  const [ended, current] = await readTogether(context, [
    () => sumEndedWork(context, query, runs, terms),
    () => currentFigures(context, selectFigures(context, runs, query), { withoutDowntime: true }),
  ]);
  const date = runs.at(-1)?.date ?? query.to;
  const work = [
    ...ended,
    ...current.map((row) => ({ date, ...pick(row, ['operatorId', 'styleId', 'picks', 'metres']) })),
  ];
  return { query, runs, current, work };
};

export type SelectedWork = Awaited<ReturnType<typeof selectWork>>;

/** What the records, rates and adjustments of those dates come to today. */
export const calculateLines = async (
  context: Context,
  { query, work }: SelectedWork,
  terms: PayTerms,
) => {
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
    // Dates that span a closing already hold the advance from which its debt came.
    const isCountedAlready = adjustment.kind === 'debt' && adjustment.date > query.from;
    if (!adjustment.voidedAt && !isCountedAlready)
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
  const ended = await sumWorkByRun(context, selectFigures(context, runs).endedRunIds, where);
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
