import type { Shift } from '../contracts/shifts';
import type { Span } from '../spans';
import { addToDate, datesBetween, weekdayOf } from '../time';
import { endsNextDay } from './shifts';
import { dateAt, instantOf } from './zones';

/** One dated occurrence of a shift. One that crosses midnight has the date of its start. */
export interface ScheduledRun extends Span {
  shiftId: string;
  shiftName: string;
  date: string;
}

const occurrence = (timeZone: string, shift: Shift, date: string): ScheduledRun => ({
  shiftId: shift.id,
  shiftName: shift.name,
  date,
  startAt: instantOf(timeZone, date, shift.start),
  endAt: instantOf(timeZone, endsNextDay(shift) ? addToDate(date, 1) : date, shift.end),
});

/**
 * The runs that the shifts have in a window, beyond those already stored.
 * None starts before the one before it has ended.
 */
export const planRuns = (
  timeZone: string,
  shifts: readonly Shift[],
  window: Span,
  stored: readonly Omit<ScheduledRun, 'shiftName'>[],
) => {
  const firstDate = addToDate(dateAt(timeZone, window.startAt), -1);
  const occurrences = datesBetween(firstDate, dateAt(timeZone, window.endAt))
    .flatMap((date) =>
      shifts
        .filter((shift) => shift.weekdays.includes(weekdayOf(date)))
        .filter((shift) => !stored.some((run) => run.shiftId === shift.id && run.date === date))
        .map((shift) => occurrence(timeZone, shift, date)),
    )
    .filter((run) => run.endAt > window.startAt)
    .sort((a, b) => a.startAt - b.startAt);

  const planned: ScheduledRun[] = [];
  let previousEnd = 0;
  for (const run of occurrences) {
    // A stored run may lie ahead, if the clock has been put back.
    const begun = stored.filter((other) => other.startAt < run.endAt);
    const startAt = Math.max(run.startAt, previousEnd, ...begun.map((other) => other.endAt));
    if (startAt >= run.endAt || startAt >= window.endAt) continue;
    planned.push({ ...run, startAt });
    previousEnd = run.endAt;
  }
  return planned;
};
