import { DAY, HOUR, MINUTE } from '@weftwatch/domain/time';
import { compact, memoize } from 'es-toolkit';
import { getLocales } from 'expo-localization';

import { i18n } from '@/locales';

import { formatTenths, formatWhole } from './numbers';

/** Short facts on one line. Those that are missing are left out. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

const durationWords = (milliseconds: number) => {
  const length = Math.max(0, milliseconds);
  const days = Math.floor(length / DAY);
  const hours = Math.floor((length % DAY) / HOUR);
  const minutes = Math.floor((length % HOUR) / MINUTE);
  if (days > 0) return i18n.t('units.daysHours', { days, hours });
  if (hours > 0) return i18n.t('units.hoursMinutes', { hours, minutes });
  return i18n.t('units.minutes', { minutes });
};

const onOneLine = (words: string) => words.replace(/ /g, '\u00a0');

/** "12 min", "3 h 5 min" or "2 d 4 h". */
export const describeDuration = (milliseconds: number) => onOneLine(durationWords(milliseconds));

/** The app's language as the phone's region writes dates in it: "7 Jan" in India, "Jan 7" in the US. */
export const dateLocale = (language: string) =>
  compact([language, getLocales()[0].regionCode]).join('-');

const dayFormat = memoize(
  (language: string) =>
    new Intl.DateTimeFormat(dateLocale(language), {
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
    }),
);

/** A `YYYY-MM-DD` date as day and month. */
export const describeDay = (date: string) => dayFormat(i18n.language).format(new Date(date));

const minuteOf = (instant: string) => Math.floor(Date.parse(instant) / MINUTE) * MINUTE;

/** How long a stoppage or idle time has lasted. Once it has ended, that agrees with its clock times. */
export const describeLength = (
  { startAt, endAt }: { startAt: string; endAt: string | null },
  now: number,
) => describeDuration(endAt ? minuteOf(endAt) - minuteOf(startAt) : now - Date.parse(startAt));

export const hallName = (hall: string) => hall || i18n.t('looms.noHall');

/** "2 h 15 min", or nothing under an hour. */
export const inHours = (minutes: number) => {
  const whole = Math.round(minutes);
  return whole < 60
    ? undefined
    : i18n.t('units.hoursMinutes', {
        hours: formatWhole(Math.floor(whole / 60)),
        minutes: whole % 60,
      });
};

export const describeMinutes = (minutes: number) => {
  const exact = i18n.t('units.minutes', { minutes: formatTenths(minutes) });
  const hours = inHours(minutes);
  return hours ? `${exact} (${onOneLine(hours)})` : exact;
};

export const describeMetres = (metres: number) =>
  i18n.t('units.metres', { value: formatTenths(metres) });

export const describePicks = (picks: number) =>
  i18n.t('units.picks', { value: formatWhole(picks) });
