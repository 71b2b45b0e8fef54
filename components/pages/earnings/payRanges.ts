import type { Dates } from '@weftwatch/domain/contracts/reports';
import { addToDate, countDates, mondayOf } from '@weftwatch/domain/time';
import { isEqual } from 'es-toolkit';

import { monthOf } from '@/components/common/calendarDates';

export const payPresets = ['week', 'halfMonth', 'month'] as const;
export type PayPreset = (typeof payPresets)[number];

const dayOfMonth = (date: string, day: string) => `${date.slice(0, 8)}${day}`;

/** The week from Monday, the half of the month, or the month, that holds a date. */
export const payRangeAround = (date: string, preset: PayPreset): Dates => {
  const monday = mondayOf(date);
  const month = monthOf(date);
  return {
    week: { from: monday, to: addToDate(monday, 6) },
    halfMonth:
      date <= dayOfMonth(date, '15')
        ? { ...month, to: dayOfMonth(date, '15') }
        : { ...month, from: dayOfMonth(date, '16') },
    month,
  }[preset];
};

export const presetOf = ({ from, to }: Dates) =>
  payPresets.find((preset) => isEqual(payRangeAround(from, preset), { from, to }));

/** The period of the same kind after this one or, with -1, before it. */
export const stepRange = (range: Dates, step: 1 | -1): Dates => {
  const preset = presetOf(range);
  if (preset) return payRangeAround(addToDate(step > 0 ? range.to : range.from, step), preset);
  const days = step * countDates(range.from, range.to);
  return { from: addToDate(range.from, days), to: addToDate(range.to, days) };
};

/** The period that is to be closed next. */
export const firstOpenRange = (closed: readonly Dates[], today: string) =>
  closed[0] ? stepRange(closed[0], 1) : payRangeAround(today, 'halfMonth');
