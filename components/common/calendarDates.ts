import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { dateLocale } from '@/utils/words';

// The calendar works in the phone's own zone. A date goes in and comes out as that zone's
// midnight, so it is the same day whatever the zone is.

/** Both days are included. */
export interface DateRange {
  from: string;
  to: string;
}

export const toCalendarDay = (date?: string) => (date ? parseISO(date) : undefined);

export const fromCalendarDay = (day: Date) => lightFormat(day, 'yyyy-MM-dd');

export const describeDate = (date: string, language: string) =>
  parseISO(date).toLocaleDateString(dateLocale(language), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

export const describeRange = ({ from, to }: DateRange, language: string) =>
  from === to
    ? describeDate(from, language)
    : `${describeDate(from, language)} – ${describeDate(to, language)}`;

export const monthOf = (date: string): DateRange => ({
  from: fromCalendarDay(startOfMonth(parseISO(date))),
  to: fromCalendarDay(endOfMonth(parseISO(date))),
});
