import { tzOffset, tzScan } from '@date-fns/tz';

import type { UtcOffset } from '../contracts/floor';
import type { Span } from '../spans';
import { addToDate, DAY, MINUTE, toIso } from '../time';

// Only the server may import this file: time zones are unreliable on Hermes.

export const offsetMinutesAt = (timeZone: string, at: number) => tzOffset(timeZone, new Date(at));

export const dateAt = (timeZone: string, at: number) =>
  toIso(at + offsetMinutesAt(timeZone, at) * MINUTE).slice(0, 10);

/**
 * The instant at which the zone's clocks show a time, whatever zone the server is in.
 * A time that occurs twice means the first; one that is skipped moves forward with the clocks.
 */
export const instantOf = (timeZone: string, date: string, time: string) => {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  const before = offsetMinutesAt(timeZone, asUtc - DAY);
  const after = offsetMinutesAt(timeZone, asUtc + DAY);
  if (before === after) return asUtc - before * MINUTE;

  const holds = (offset: number) => offsetMinutesAt(timeZone, asUtc - offset * MINUTE) === offset;
  return asUtc - ([before, after].find(holds) ?? before) * MINUTE;
};

/** From the start of one date to the end of another. */
export const spanOfDates = (timeZone: string, from: string, to: string): Span => ({
  startAt: instantOf(timeZone, from, '00:00'),
  endAt: instantOf(timeZone, addToDate(to, 1), '00:00'),
});

/** The zone's offsets from last year to the next. */
export const utcOffsetsAround = (timeZone: string, now: number): UtcOffset[] => {
  const year = new Date(now).getUTCFullYear();
  // The scan steps by months and hours from its start: so mid-month, and on the zone's full hour.
  const start = instantOf(timeZone, `${year - 2}-12-15`, '00:00');
  const changes = tzScan(timeZone, { start: new Date(start), end: new Date(`${year + 2}-01-01`) });
  return [
    { from: toIso(start), minutes: offsetMinutesAt(timeZone, start) },
    ...changes.map(({ date, offset }) => ({ from: date.toISOString(), minutes: offset })),
  ];
};
