import { describe, expect, it } from 'vitest';

import { MINUTE } from '../time';
import { advanceCounter } from './counter';

const picksFrom = (values, { wrapsAt = null, minutesApart = 1 } = {}) => {
  let counter = { good: null, suspect: null, last: null };
  let picks = 0;
  values.forEach((value, index) => {
    const at = index * minutesApart * MINUTE;
    const next = { value, at, heardAt: at, isStopped: false };
    const step = advanceCounter(counter, next, { ratedPicksPerMin: 600, wrapsAt });
    counter = step.counter;
    for (const rise of step.rises) picks += rise.picks;
  });
  return picks;
};

describe('a cumulative counter', () => {
  it.each([
    ['takes its first value as a baseline', [100_000], 0],
    ['counts a rise', [100_000, 100_600], 600],
    ['believes 2,000 picks for each minute and one more', [0, 4000], 4000],
    ['adds nothing for a jump above that', [0, 4001], 0],
    ['counts across a glitch to zero', [100_000, 0, 101_200], 1200],
    ['counts across a glitch upwards', [100_000, 9_999_999, 101_200], 1200],
    ['counts from zero after a reset', [439_000, 300, 900], 900],
    ['lets an equal value settle nothing', [439_000, 300, 300], 0],
    ['counts across a glitch that repeats', [100_000, 0, 0, 101_800], 1800],
    ['leaves out a new start that no loom could have woven', [439_000, 50_000, 50_600], 600],
  ])('%s', (_name, values, picks) => {
    expect(picksFrom(values)).toBe(picks);
  });
});

describe('a 16-bit counter', () => {
  it.each([
    ['counts across a wrap', [65_300, 364], 600],
    ['takes a drop that is too fast for a wrap as a reset', [40_000, 300, 900], 900],
    ['takes a zero near the top as a glitch', [62_000, 0, 63_200, 63_800], 1800],
    ['wraps at up to one and a half times the rated speed', [65_000, 364], 900],
    ['does not wrap any faster', [65_000, 365], 0],
  ])('%s', (_name, values, picks) => {
    expect(picksFrom(values, { wrapsAt: 65_536 })).toBe(picks);
  });

  it('does not wrap between readings more than 5 minutes apart', () => {
    expect(picksFrom([65_300, 364], { wrapsAt: 65_536, minutesApart: 6 })).toBe(0);
  });
});
