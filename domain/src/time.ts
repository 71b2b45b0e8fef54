export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Calculations use epoch milliseconds; the API uses ISO 8601. */
export const toIso = (instant: number) => new Date(instant).toISOString();

/** An instant that is unknown, or the end of something still open, is `null` in the API. */
export const toIsoOrNull = (instant: number | null) =>
  instant !== null && Number.isFinite(instant) ? toIso(instant) : null;

/** Moves a `YYYY-MM-DD` date. Calendar dates have no zone, so UTC serves. */
export const addToDate = (date: string, days: number) =>
  toIso(Date.parse(date) + days * DAY).slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay();

/** How many dates a range holds, with both of its ends. */
export const countDates = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const datesBetween = (from: string, to: string) =>
  Array.from({ length: countDates(from, to) }, (_, days) => addToDate(from, days));

/** The Monday on or before a date. */
export const mondayOf = (date: string) => addToDate(date, -((weekdayOf(date) + 6) % 7));
