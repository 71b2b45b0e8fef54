import { metres } from '@weftwatch/domain/contracts/fields';
import { picks, reading } from '@weftwatch/domain/contracts/production';
import { dialStepOf } from '@weftwatch/domain/dialReadings';

import { i18n } from '@/locales';
import type { Amount } from '@/services/floor/applyWrite';
import type { LoomView } from '@/services/floor/selectors';
import { formatExact, formatWhole } from '@/utils/numbers';
import { typedDecimal, typedWhole } from '@/utils/typedFields';

export type Unit = keyof Amount;

/** A loom that is counted by its dial takes nothing else. */
export const unitFor = (loom: LoomView, chosen: Unit): Unit =>
  dialStepOf(loom) ? 'reading' : chosen;

export const unitOptions = () =>
  (['picks', 'metres'] as const).map((value) => ({
    value,
    label: i18n.t(`production.unit.${value}`),
  }));

const schemas = {
  picks: typedWhole.pipe(picks.min(1, { error: () => i18n.t('units.problem.zero') })),
  metres: typedDecimal.pipe(metres),
  reading: typedWhole.pipe(reading),
};

export const readAmount = (unit: Unit, typed: string): { amount?: Amount; problem?: string } => {
  const { data, error } = schemas[unit].safeParse(typed);
  return error ? { problem: error.issues[0]?.message } : { amount: { [unit]: data } };
};

export const describeAmount = (amount: Amount) => {
  if (amount.reading !== undefined)
    return i18n.t('production.readingOf', { value: amount.reading });
  if (amount.metres !== undefined)
    return i18n.t('units.metres', { value: formatExact(amount.metres) });
  return i18n.t('units.picks', { value: formatWhole(amount.picks ?? 0) });
};

/** For a loom that takes readings: what the new one will be compared with. */
export const describePrevious = (loom: LoomView) =>
  loom.lastReading === null
    ? i18n.t('production.noPrevious')
    : i18n.t('production.previous', { value: loom.lastReading, step: loom.counterMultiplier });

/** Shows typed metres back, since "1,250" means different things in different regions. */
export const metresUnderstood = (typed: string) => {
  const { amount } = readAmount('metres', typed);
  return amount && describeAmount(amount);
};
