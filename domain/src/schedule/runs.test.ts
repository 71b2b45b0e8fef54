import { describe, expect, it } from 'vitest';

import { span, time } from '../../test/clock';
import { EVERY_WEEKDAY } from '../contracts/shifts';
import { lengthOf } from '../spans';
import { MINUTE } from '../time';
import { planRuns } from './runs';
import { shiftsOverlap } from './shifts';
import { spanOfDates, utcOffsetsAround } from './zones';

const shift = (start, end, weekdays = EVERY_WEEKDAY) => ({ id: start, start, end, weekdays });
const runOn = (timeZone, date, times) =>
  planRuns(timeZone, [times], spanOfDates(timeZone, date, date), []).find(
    (run) => run.date === date,
  );

describe('a run', () => {
  it.each([
    ['2027-03-27', 420],
    ['2027-10-30', 540],
  ])('of the night shift in Rome on %s lasts %i minutes', (date, minutes) => {
    expect(lengthOf(runOn('Europe/Rome', date, shift('22:00', '06:00')))).toBe(minutes * MINUTE);
  });

  it('lasts a whole day when its start equals its end', () => {
    expect(lengthOf(runOn('UTC', '2027-01-11', shift('06:30', '06:30')))).toBe(1440 * MINUTE);
  });

  it.each(['2027-03-28', '2027-10-31'])('leaves no gap at a 02:30 bell in Rome on %s', (date) => {
    const shifts = [shift('02:30', '14:30'), shift('14:30', '02:30')];

    const runs = planRuns('Europe/Rome', shifts, spanOfDates('Europe/Rome', date, date), []);

    expect(runs.slice(1).map((run) => run.startAt)).toEqual([runs[0].endAt, runs[1].endAt]);
  });

  it('does not start on a weekday that its shift leaves out', () => {
    expect(runOn('UTC', '2027-01-10', shift('22:00', '06:00', [6]))).toBeUndefined();
  });

  it('never starts before the previous run has ended', () => {
    const stored = [{ shiftId: 'old', date: '2027-01-11', ...span('06:00', '14:00') }];

    const runs = planRuns('UTC', [shift('08:00', '16:00')], span('10:00', '23:00'), stored);

    expect(runs).toMatchObject([span('14:00', '16:00')]);
  });
});

describe('shifts', () => {
  const night = shift('22:00', '06:00');
  const saturdayNight = shift('22:00', '06:00', [6]);

  it.each([
    ['overlap across midnight', night, shift('05:00', '13:00'), true],
    ['may meet at a bell', night, shift('06:00', '14:00'), false],
    ['all overlap one of a whole day', shift('06:30', '06:30'), shift('03:00', '03:01'), true],
    ['overlap across the end of the week', saturdayNight, shift('05:00', '13:00', [0]), true],
    ['may share hours on different days', saturdayNight, shift('22:00', '06:00', [0]), false],
  ])('%s', (_name, a, b, expected) => {
    expect([shiftsOverlap(a, b), shiftsOverlap(b, a)]).toEqual([expected, expected]);
  });
});

describe('the offsets that phones are given', () => {
  it.each([
    ['Europe/Rome', '2027-03-28T01:00:00.000Z', 120],
    ['Europe/Rome', '2027-10-31T01:00:00.000Z', 60],
    ['America/St_Johns', '2027-03-14T05:30:00.000Z', -150],
  ])('change in %s at %s', (timeZone, from, minutes) => {
    expect(utcOffsetsAround(timeZone, time('07:00'))).toContainEqual({ from, minutes });
  });
});
