import { metres } from '@weftwatch/domain/contracts/fields';
import { neighboursOf, timeOfReading } from '@weftwatch/domain/dialReadings';
import { MINUTE } from '@weftwatch/domain/time';

import { i18n } from '@/locales';
import { formatExact, formatWhole } from '@/utils/numbers';
import { typedDecimal } from '@/utils/typedFields';
import { describeDuration, describePicks, joinFacts } from '@/utils/words';

import { unitOf, type Amount } from './amounts';
import type { CountBasis } from './countBasis';

export const describeAmount = (amount: Amount) => {
  switch (unitOf(amount)) {
    case 'picks':
      return describePicks(amount.picks ?? 0);
    case 'metres':
      return i18n.t('units.metres', { value: formatExact(amount.metres ?? 0) });
    case 'reading':
      return i18n.t('production.readingOf', { value: amount.reading });
    case 'panel':
      return `${describeDuration((amount.runMinutes ?? 0) * MINUTE)} × ${amount.picksPerMin}`;
  }
};

/** For a loom that takes readings: what the new one will be compared with. */
export const describePrevious = (basis: CountBasis) => {
  const { previous, next } = neighboursOf(basis.readings, timeOfReading(basis));
  return joinFacts(
    previous
      ? i18n.t('production.previous', { value: previous.reading, step: basis.multiplier })
      : i18n.t('production.noPrevious'),
    next && i18n.t('production.next', { value: next.reading }),
  );
};

/** Nothing, unless more than one operator is credited. */
export const describeShares = (shares: { name?: string; picks: number }[]) =>
  shares.length > 1 &&
  joinFacts(
    ...shares.map(
      ({ name, picks }) => `${name ?? i18n.t('assignments.noOperator')} ${formatWhole(picks)}`,
    ),
  );

/** Shows typed metres back, since "1,250" means different things in different regions. */
export const metresUnderstood = (text: string) => {
  const { data } = typedDecimal.pipe(metres).safeParse(text);
  return data === undefined ? undefined : describeAmount({ metres: data });
};
