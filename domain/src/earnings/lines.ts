import { Big } from 'big.js';
import { groupBy, maxBy, partition, sortBy, sumBy } from 'es-toolkit';

import type { Earnings, PayLine, PieceRate, Slip, WorkLine } from '../contracts/earnings';
import type { Woven } from '../figures/records';
import { orNotFound } from '../refusal';

/** What one operator wove of one style, on dates that all have the rates of `date`. */
export interface Work extends Woven {
  date: string;
  styleId: string | null;
}

/** How a factory pays. */
export interface PayTerms {
  rates: readonly PieceRate[];
  /** Those of its currency's smallest unit. */
  decimals: number;
  styleNames: ReadonlyMap<string | null, string>;
}

/** The style's own latest rate on that date, or else the default. */
export const rateFor = (
  rates: readonly PieceRate[],
  { styleId, date }: Pick<Work, 'styleId' | 'date'>,
) => {
  const latestOf = (id: string | null) =>
    maxBy(
      rates.filter((rate) => rate.styleId === id && rate.from <= date),
      ({ from }) => Date.parse(from),
    );
  return latestOf(styleId) ?? latestOf(null);
};

/** Trimmed first, so that the order in which floats were added cannot tip the rounding. */
export const toQuantity = (value: number) =>
  new Big(value.toPrecision(12)).toFixed(2, Big.roundHalfUp);

export const sumDecimals = (values: readonly (string | null)[], decimals: number) =>
  values.reduce((sum, value) => sum.plus(value ?? 0), new Big(0)).toFixed(decimals);

export const totalOf = (lines: readonly { amount: string | null }[], decimals: number) =>
  sumDecimals(
    lines.map(({ amount }) => amount),
    decimals,
  );

/** One operator's work as a line for each style and rate. */
export const workLinesOf = (work: readonly Work[], { rates, decimals, styleNames }: PayTerms) => {
  const keyOf = (one: Work) => {
    const rate = rateFor(rates, one);
    return `${one.styleId} ${rate?.per} ${rate?.amount}`;
  };

  const lines = Object.values(
    groupBy(
      work.filter(({ picks }) => picks > 0),
      keyOf,
    ),
  ).map((same): WorkLine => {
    const { styleId, date } = orNotFound(same[0]);
    const rate = rateFor(rates, { styleId, date });
    const picks = sumBy(same, (one) => one.picks);
    const metres = toQuantity(sumBy(same, (one) => one.metres));
    const quantity = rate?.per === 'thousandPicks' ? toQuantity(picks / 1000) : metres;
    return {
      kind: 'work',
      styleId,
      styleName: styleNames.get(styleId) ?? null,
      picks,
      metres,
      quantity,
      per: rate?.per ?? 'metre',
      rate: rate?.amount ?? null,
      amount: rate ? new Big(quantity).times(rate.amount).toFixed(decimals, Big.roundHalfUp) : null,
    };
  });
  return sortBy(lines, [(line) => line.styleName ?? '', 'per', (line) => Number(line.rate)]);
};

export const isWork = (line: PayLine) => line.kind === 'work';

export const metresIn = (lines: readonly PayLine[]) =>
  sumDecimals(
    lines.filter(isWork).map(({ metres }) => metres),
    2,
  );

export const isInDebt = ({ amount }: Slip) => new Big(amount).lt(0);

/** One operator's debt makes nobody else's wage smaller, so the two are summed apart. */
export const payoutOf = ({ operators, amount }: Earnings) => {
  const [, fraction = ''] = amount.split('.');
  const [debtors, others] = partition(operators, isInDebt);
  return {
    toPay: totalOf(others, fraction.length),
    owed: new Big(totalOf(debtors, fraction.length)).abs().toFixed(fraction.length),
    debtors,
  };
};
