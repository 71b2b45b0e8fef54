import { partition, sumBy } from 'es-toolkit';

import { overlap, totalLength, type Span } from '../spans';
import type { Rise } from './counter';

/**
 * A long rise lies evenly over its time, and a hand count adds what it shows beyond that.
 * This gives how much of the rise may lie so, if the two together are to come to the whole rise.
 */
export const picksLeftToSpread = (
  risePicks: number,
  riseTime: readonly Span[],
  counts: readonly Rise[],
) => {
  const timeOf = (count: Rise) => sumBy(riseTime, (span) => overlap(count, span));

  const paceOfRest = (picks: number, time: number, others: Rise[]): number => {
    if (picks <= 0 || time <= 0) return 0;
    const [faster, slower] = partition(
      others,
      (count) => count.picks * time > picks * timeOf(count),
    );
    if (faster.length === 0) return picks / time;
    return paceOfRest(
      picks - sumBy(faster, (count) => count.picks),
      time - sumBy(faster, timeOf),
      slower,
    );
  };

  const time = totalLength(riseTime);
  const during = counts.filter((count) => timeOf(count) > 0);
  return Math.round(paceOfRest(risePicks, time, during) * time);
};
