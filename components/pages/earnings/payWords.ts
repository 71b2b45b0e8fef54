import type { Earnings, PayLine, PieceRate, Slip } from '@weftwatch/domain/contracts/earnings';
import { isInDebt, metresIn, payoutOf, sumDecimals } from '@weftwatch/domain/earnings/lines';
import type { TFunction } from 'i18next';

import { describeDate, describeRange } from '@/components/common/calendarDates';
import { i18n } from '@/locales';
import { formatDecimal } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

// These take `t`, since a slip is printed in its operator's language.

export const describePieceRate = (
  t: TFunction,
  amount: string,
  per: PieceRate['per'],
  currency: string,
) => t(`earnings.ratePer.${per}`, { amount: formatDecimal(amount, currency) });

/** What a line is, and how it comes to its amount. */
export const describeLine = (line: PayLine, currency: string, language: string) => {
  const t = i18n.getFixedT(language);
  const money = (amount: string | null) =>
    amount === null ? t('earnings.noRate') : formatDecimal(amount, currency);
  const value = money(line.amount);

  switch (line.kind) {
    case 'work': {
      const quantity = t(`earnings.quantity.${line.per}`, { value: formatDecimal(line.quantity) });
      return {
        title: line.styleName ?? t('earnings.weaving'),
        subtitle: line.rate ? `${quantity} × ${money(line.rate)}` : quantity,
        value,
      };
    }
    case 'carried':
      return {
        title: t('earnings.carried', { dates: describeRange(line.period, language) }),
        subtitle: joinFacts(
          ...line.causes.map((cause) => t(`earnings.cause.${cause}`)),
          `${money(line.was)} → ${money(line.now)}`,
        ),
        value,
      };
    default:
      return {
        title: t(`earnings.kind.${line.kind}`),
        subtitle: joinFacts(describeDate(line.date, language), line.note),
        value,
      };
  }
};

export const describeTotal = (t: TFunction, slip: Slip) =>
  t(isInDebt(slip) ? 'earnings.owes' : 'earnings.total');

export const describeDebts = (earnings: Earnings) => {
  const { owed, debtors } = payoutOf(earnings);
  if (debtors.length === 0) return undefined;
  return i18n.t('earnings.owed', {
    count: debtors.length,
    amount: formatDecimal(owed, earnings.currency),
  });
};

export const lacksRate = ({ lines }: Slip) => lines.some(({ amount }) => amount === null);

/** The work that a statement does not pay for. */
export const gapsOf = ({ operators, withoutOperator }: Earnings) => {
  const unrated = operators.flatMap(({ lines }) => lines.filter(({ amount }) => amount === null));
  const uncredited = sumDecimals(
    withoutOperator.map(({ metres }) => metres),
    2,
  );
  return {
    unrated:
      unrated.length > 0 &&
      i18n.t('earnings.unrated', { metres: formatDecimal(metresIn(unrated)) }),
    uncredited:
      withoutOperator.length > 0 &&
      i18n.t('earnings.uncredited', {
        count: withoutOperator.length,
        metres: formatDecimal(uncredited),
      }),
  };
};
