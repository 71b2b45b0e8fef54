import { alertRulesSchema } from '@weftwatch/domain/contracts/alerts';
import { problem } from '@weftwatch/domain/messages/catalogue';
import { z } from 'zod';

import { i18n } from '@/locales';

import { decimalMark } from './numbers';
import { readDecimal, readWhole, type ReadNumber } from './typedNumbers';
import { readClockTime } from './typedTime';

// These turn what people type into values. Pipe them into a contract's field, which has the rules.

const typedNumber = (read: (typed: string) => ReadNumber) =>
  z.string().transform((typed, context) => {
    const { value, problem } = read(typed);
    if (problem) context.addIssue(i18n.t(`units.problem.${problem}`));
    return value ?? z.NEVER;
  });

export const typedWhole = typedNumber(readWhole);

export const typedDecimal = typedNumber((typed) =>
  readDecimal(typed.replace(/%\s*$/, ''), decimalMark()),
);

export const typedTime = z.string().transform((typed, context) => {
  const time = readClockTime(typed);
  if (!time) context.addIssue(problem('bad_clock_time'));
  return time ?? z.NEVER;
});

/** A number pad is enough: "630" and "6.30" are both read as 06:30. */
export const timeInput = { inputMode: 'decimal', placeholder: 'hh:mm' } as const;

/** For a field that may be left empty. */
export const unlessBlank = <Value>(field: z.ZodType<Value, string>) =>
  z
    .string()
    .transform((typed): string | undefined => typed.trim() || undefined)
    .pipe(field.optional());

/** As a decimal string. "₹ 1,500" and "Rs. 1500/-" are both read. */
export const typedMoney = z
  .string()
  .transform((typed) => typed.replace(/^\s*(rs\.?|\p{Sc})|\/-\s*$/giu, ''))
  .pipe(typedDecimal)
  .transform(String);

/** The minutes of an alert rule that may be left off. */
export const optionalMinutes = unlessBlank(
  typedWhole.pipe(alertRulesSchema.shape.stopMinutes),
).transform((minutes) => minutes ?? null);
