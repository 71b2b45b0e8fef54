import { sumBy } from 'es-toolkit';

import { shareOut } from '../figures/shareOut';
import { type Span, totalLength, without, overlap, lengthOf } from '../spans';
import type { Rise } from './counter';

/**
 * A long rise lies evenly over its buckets, since its gateway cannot say when the loom wove.
 * A hand count that shows more for its time draws those picks from the time that nobody counted.
 * This gives what each bucket gains or loses by that.
 */
export const movePicksToCounts = <Bucket extends Span>(
  picks: number,
  buckets: readonly Bucket[],
  counts: readonly Rise[],
) => {
  const evenPace = picks / totalLength(buckets);
  const countedIn = (bucket: Span) =>
    sumBy(
      counts,
      (count) => overlap(bucket, count) * Math.max(evenPace, count.picks / lengthOf(count)),
    );
  const uncountedTimeIn = (bucket: Span) => totalLength(without(bucket, counts));

  const uncountedTime = sumBy(buckets, uncountedTimeIn);
  const rest = Math.max(0, picks - sumBy(buckets, countedIn));
  const restPace = uncountedTime > 0 ? rest / uncountedTime : 0;
  const weightOf = (bucket: Span) => countedIn(bucket) + uncountedTimeIn(bucket) * restPace;

  const even = shareOut(picks, buckets, lengthOf);
  return shareOut(picks, buckets, counts.length > 0 ? weightOf : lengthOf).map((share, place) => ({
    bucket: share.item,
    moved: share.picks - (even[place]?.picks ?? 0),
  }));
};
