import { addToDate } from '@weftwatch/domain/time';

import { monthOf, type DateRange } from '@/components/common/calendarDates';

export const presets = ['today', 'yesterday', 'week', 'thisMonth', 'lastMonth'] as const;

/** A preset moves on with the date. Chosen days stay. */
export type Period = (typeof presets)[number] | DateRange;

export const rangeOf = (period: Period, today: string): DateRange => {
  if (typeof period !== 'string') return period;
  const yesterday = addToDate(today, -1);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: addToDate(today, -6), to: today },
    thisMonth: { from: monthOf(today).from, to: today },
    lastMonth: monthOf(addToDate(monthOf(today).from, -1)),
  }[period];
};
