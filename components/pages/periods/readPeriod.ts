import { problem } from '@weftwatch/domain/messages/catalogue';
import { addToDate, toIso } from '@weftwatch/domain/time';

import { i18n } from '@/locales';
import type { factoryTime } from '@/utils/factoryTime';
import { readClockTime } from '@/utils/typedTime';

/** With no `at`, it begins now. With no `endAt`, it is still going on. */
export interface EnteredPeriod {
  at?: string;
  endAt?: string | null;
}

/** A date that is empty follows from the times. */
export interface PeriodValues {
  when: 'now' | 'earlier';
  date: string;
  from: string;
  untilDate: string;
  until: string;
}

type FactoryTime = ReturnType<typeof factoryTime>;

/** An end that is earlier in the day than the start falls on the next day. */
const usualEndDate = (date: string, from: string, until: string) =>
  until < from ? addToDate(date, 1) : date;

export const periodValuesOf = (
  { at, endAt }: EnteredPeriod,
  { dateOf, timeOf }: FactoryTime,
): PeriodValues => {
  if (!at) return { when: 'now', date: '', from: '', untilDate: '', until: '' };
  const [date, from, until] = [dateOf(at), timeOf(at), endAt ? timeOf(endAt) : ''];
  const isLong = endAt && dateOf(endAt) !== usualEndDate(date, from, until);
  return { when: 'earlier', date, from, until, untilDate: isLong ? dateOf(endAt) : '' };
};

/** What a form's fields mean. A time that was not changed keeps its seconds from `initial`. */
export const readPeriod = (
  values: PeriodValues,
  initial: EnteredPeriod,
  time: FactoryTime,
  now: number,
) => {
  const { dateOf, timeOf, instantOf } = time;
  const [from, until] = [readClockTime(values.from), readClockTime(values.until)];
  // Just after midnight, 23:30 means yesterday.
  const date = values.date || addToDate(dateOf(now), from !== null && from > timeOf(now) ? -1 : 0);
  const untilDate = values.untilDate || (from && until ? usualEndDate(date, from, until) : date);

  const instantAt = (day: string, clock: string, before?: string | null) =>
    before && dateOf(before) === day && timeOf(before) === clock
      ? before
      : toIso(instantOf(day, clock));
  const isEarlier = values.when === 'earlier';
  const at = isEarlier && from ? instantAt(date, from, initial.at) : undefined;
  const endAt = isEarlier && until ? instantAt(untilDate, until, initial.endAt) : null;

  const isAhead = (instant: string, before?: string | null) =>
    instant !== before && Date.parse(instant) > now;
  const problemOf = (): { field: 'from' | 'until'; message: string } | null => {
    if (!isEarlier) return null;
    if (!at) return { field: 'from', message: problem('bad_clock_time') };
    if (isAhead(at, initial.at)) return { field: 'from', message: i18n.t('stoppages.notYet') };
    if (!endAt)
      return values.until.trim() ? { field: 'until', message: problem('bad_clock_time') } : null;
    // An end that is earlier in the day falls on the next one, unless that is still to come.
    if (endAt <= at || (untilDate > dateOf(now) && !values.untilDate))
      return { field: 'until', message: i18n.t('refusals.end_before_start') };
    return isAhead(endAt, initial.endAt)
      ? { field: 'until', message: i18n.t('stoppages.notYet') }
      : null;
  };

  return { date, untilDate, at, endAt, problem: problemOf() };
};
