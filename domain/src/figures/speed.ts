import { lengthOf, overlap, type Span } from '../spans';
import { MINUTE } from '../time';
import { quartersOf } from './quarters';
import type { Count, RunRecords } from './records';

export const picksPerMinute = (picks: number, span: Span) =>
  lengthOf(span) > 0 ? Math.round((picks * MINUTE) / lengthOf(span)) : 0;

/** Each count was woven since the one before it. Counts made at one instant are one stretch. */
const stretchesOf = (run: Span, counts: readonly Count[]) => {
  const stretches: (Span & { picks: number })[] = [];
  for (const { at, picks } of counts) {
    const previous = stretches[stretches.length - 1];
    if (previous?.endAt === at) previous.picks += picks;
    else stretches.push({ startAt: previous?.endAt ?? run.startAt, endAt: at, picks });
  }
  return stretches.filter((stretch) => lengthOf(stretch) > 0);
};

/** Picks per minute in each quarter of an hour of the run so far. */
export const speedChart = (elapsed: Span, { counts, buckets }: RunRecords) => {
  const stretches = [...stretchesOf(elapsed, counts), ...buckets];
  return quartersOf(elapsed, elapsed.startAt).map((quarter) => {
    const picks = stretches.reduce(
      (sum, stretch) => sum + (stretch.picks * overlap(stretch, quarter)) / lengthOf(stretch),
      0,
    );
    return { startAt: quarter.startAt, picksPerMin: picksPerMinute(picks, quarter) };
  });
};
