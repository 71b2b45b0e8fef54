import type { Shift } from '../contracts/shifts';
import { overlap, type Span } from '../spans';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

type ShiftTimes = Pick<Shift, 'start' | 'end' | 'weekdays'>;

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A shift whose start equals its end lasts a whole day. */
export const endsNextDay = ({ start, end }: Pick<Shift, 'start' | 'end'>) => end <= start;

const minutesInWeek = (shift: ShiftTimes, week: number): Span[] =>
  shift.weekdays.map((weekday) => {
    const midnight = week * WEEK_MINUTES + weekday * DAY_MINUTES;
    return {
      startAt: midnight + minuteOfDay(shift.start),
      endAt: midnight + minuteOfDay(shift.end) + (endsNextDay(shift) ? DAY_MINUTES : 0),
    };
  });

export const shiftsOverlap = (a: ShiftTimes, b: ShiftTimes) => {
  // Saturday night reaches into the next week's Sunday.
  const others = [-1, 0, 1].flatMap((week) => minutesInWeek(b, week));
  return minutesInWeek(a, 0).some((span) => others.some((other) => overlap(span, other) > 0));
};
