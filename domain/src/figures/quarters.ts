import { intersect, type Span } from '../spans';
import { MINUTE } from '../time';

export const QUARTER = 15 * MINUTE;

/** Cuts a span at every quarter of an hour from `origin`. `bucketAt` is where a quarter starts. */
export const quartersOf = (span: Span, origin: number) => {
  const quarters: (Span & { bucketAt: number })[] = [];
  if (span.endAt <= span.startAt) return quarters;
  const first = origin + Math.floor((span.startAt - origin) / QUARTER) * QUARTER;
  for (let bucketAt = first; bucketAt < span.endAt; bucketAt += QUARTER) {
    quarters.push({
      bucketAt,
      ...intersect(span, { startAt: bucketAt, endAt: bucketAt + QUARTER }),
    });
  }
  return quarters;
};
