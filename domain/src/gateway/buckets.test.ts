import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { span, time } from '../../test/clock';
import { seeded } from '../../test/seeded';
import { DAY } from '../time';
import { bucketsOf } from './buckets';

const runs = [span('06:10', '14:00'), span('15:00', '22:00')];
const spread = (picks, during) => bucketsOf([{ ...during, picks }], runs);

describe('a rise', () => {
  it('is spread over quarters of an hour that count from the start of the run', () => {
    expect(spread(6000, span('06:20', '06:30'))).toMatchObject([
      { bucketAt: time('06:10'), picks: 3000 },
      { bucketAt: time('06:25'), picks: 3000 },
    ]);
  });

  it('is spread over only its time inside runs', () => {
    expect(spread(900, span('13:55', '15:10'))).toMatchObject([
      { ...span('13:55', '14:00'), picks: 300 },
      { ...span('15:00', '15:10'), picks: 600 },
    ]);
  });

  it('is kept when none of its time is inside a run', () => {
    expect(spread(600, span('14:20', '14:21'))).toMatchObject([{ picks: 600 }]);
  });

  it('loses no pick and splits none', () => {
    const [offsets, lengths] = [fc.nat(DAY), fc.integer({ min: 1, max: DAY })];
    const property = fc.property(fc.nat(1e7), offsets, lengths, (picks, offset, length) => {
      const startAt = time('00:00') + offset;

      const buckets = spread(picks, { startAt, endAt: startAt + length });

      expect(sumBy(buckets, (bucket) => bucket.picks)).toBe(picks);
      expect(buckets.every((bucket) => Number.isInteger(bucket.picks))).toBe(true);
    });
    fc.assert(property, seeded(200));
  });
});
