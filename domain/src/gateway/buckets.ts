import { quartersOf } from '../figures/quarters';
import type { Bucket } from '../figures/records';
import { shareOut } from '../figures/shareOut';
import { covers, intersect, lengthOf, type Span } from '../spans';
import { DAY } from '../time';
import type { Rise } from './counter';

type StoredBucket = Bucket & { bucketAt: number };

/** Outside shifts, a rise is spread over no more than this. */
const LONGEST_OUTSIDE = 2 * DAY;

/** A rise is spread over its time inside runs, or over all of it if none is. */
const quartersFor = (rise: Span, runs: readonly Span[]) => {
  // The quarters of a run that it covers would all be alike, and weeks of silence would make millions.
  const inside = runs.flatMap((run) =>
    covers(rise, run)
      ? { bucketAt: run.startAt, startAt: run.startAt, endAt: run.endAt }
      : quartersOf(intersect(rise, run), run.startAt),
  );
  if (inside.length > 0) return inside;

  // A bucket outside shifts must not start inside the run that came before it.
  const lastEnd = Math.max(...runs.map((run) => run.endAt).filter((end) => end <= rise.startAt));
  return quartersOf(
    { startAt: Math.max(rise.startAt, rise.endAt - LONGEST_OUTSIDE), endAt: rise.endAt },
    0,
  ).map((quarter) => ({
    ...quarter,
    bucketAt: Math.max(quarter.bucketAt, lastEnd),
  }));
};

/** What a loom's rises, in time order, add to each of its 15-minute buckets. */
export const bucketsOf = (rises: readonly Rise[], runs: readonly Span[]) => {
  const buckets = new Map<number, StoredBucket>();
  for (const rise of rises) {
    for (const { item: quarter, picks } of shareOut(
      rise.picks,
      quartersFor(rise, runs),
      lengthOf,
    )) {
      if (picks === 0) continue;
      const bucket = buckets.get(quarter.bucketAt) ?? { picks: 0, ...quarter };
      bucket.endAt = quarter.endAt;
      bucket.picks += picks;
      buckets.set(quarter.bucketAt, bucket);
    }
  }
  return [...buckets.values()];
};
