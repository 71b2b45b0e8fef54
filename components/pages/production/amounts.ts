import {
  panelSpeed,
  picks,
  reading,
  runMinutes,
  stops,
  type NewCount,
  type ProductionEntry,
} from '@weftwatch/domain/contracts/production';
import { MAX_METRES } from '@weftwatch/domain/limits';
import { problem } from '@weftwatch/domain/messages/catalogue';
import { z } from 'zod';

import { i18n } from '@/locales';
import type { LoomView } from '@/services/floor/selectors';
import { toTyped } from '@/utils/numbers';
import { typedDecimal, typedWhole } from '@/utils/typedFields';

export type Unit = 'picks' | 'metres' | 'reading' | 'panel';
export type Amount = Pick<
  NewCount,
  'picks' | 'metres' | 'reading' | 'rolledOver' | 'runMinutes' | 'stops' | 'picksPerMin'
>;

/** What was typed for a count. A panel has the last three, and any other unit the first. */
export type Typed = Record<'amount' | 'runTime' | 'stops' | 'speed', string>;

export const fieldsOf = (unit: Unit): (keyof Typed)[] =>
  unit === 'panel' ? ['runTime', 'stops', 'speed'] : ['amount'];

/** The field that the keypad moves on to, if any is still empty. */
export const nextFieldOf = (unit: Unit, typed: Typed, field: keyof Typed) =>
  typed[field] === '' ? undefined : fieldsOf(unit).find((other) => typed[other] === '');

export const unitOptions = <Some extends Unit>(units: readonly Some[]) =>
  units.map((value) => ({
    value,
    label: i18n.t(`production.unit.${value satisfies Unit as Unit}`),
  }));

/** The last two digits are the minutes, as on an oven's timer: 712 is 7:12. */
export const showRunTime = (digits: string) =>
  digits && digits.padStart(3, '0').replace(/\d\d$/, ':$&');

const runTime = typedWhole
  .refine((digits) => digits % 100 < 60, { error: () => i18n.t('production.badRunTime') })
  .transform((digits) => Math.floor(digits / 100) * 60 + (digits % 100))
  .pipe(runMinutes);

const typed = z.object({
  amount: z.string(),
  runTime: z.string(),
  stops: z.string(),
  speed: z.string(),
});

export const amountSchemas: Record<Unit, z.ZodType<Amount, Typed>> = {
  picks: typed
    .extend({ amount: typedWhole.pipe(picks) })
    .transform(({ amount }) => ({ picks: amount })),
  // A loom that wove nothing is counted as 0 picks.
  metres: typed
    .extend({ amount: typedDecimal.pipe(z.number().max(MAX_METRES, problem('bad_metres'))) })
    .transform(({ amount }) => (amount > 0 ? { metres: amount } : { picks: 0 })),
  reading: typed
    .extend({ amount: typedWhole.pipe(reading) })
    .transform(({ amount }) => ({ reading: amount })),
  panel: typed
    .extend({ runTime, stops: typedWhole.pipe(stops), speed: typedWhole.pipe(panelSpeed) })
    .transform((panel) => ({
      runMinutes: panel.runTime,
      stops: panel.stops,
      picksPerMin: panel.speed,
    })),
};

/** An amount as it would have been typed. */
export const typedOf = (amount: Amount): Typed => {
  const minutes = Math.round(amount.runMinutes ?? 0);
  return {
    amount: toTyped(amount.picks ?? amount.metres ?? amount.reading),
    runTime:
      amount.runMinutes === undefined
        ? ''
        : String(Math.floor(minutes / 60) * 100 + (minutes % 60)),
    stops: toTyped(amount.stops),
    speed: toTyped(amount.picksPerMin),
  };
};

/** Nothing, but for the speed that the loom's panel showed last time. */
export const blankFor = ({ byHand }: LoomView) =>
  typedOf({ picksPerMin: byHand?.panelSpeed ?? undefined });

export const unitOf = (amount: Amount): Unit =>
  (['picks', 'metres', 'reading'] as const).find((unit) => amount[unit] !== undefined) ?? 'panel';

/** What was entered for a stored count. */
export const amountOf = (entry: ProductionEntry): Amount =>
  ({
    picks: { picks: entry.picks },
    metres: { metres: entry.enteredMetres ?? entry.metres },
    reading: { reading: entry.reading ?? 0 },
    panel: {
      runMinutes: entry.runMinutes ?? 0,
      stops: entry.stops ?? 0,
      picksPerMin: entry.picksPerMin ?? 0,
    },
  })[entry.enteredAs];
