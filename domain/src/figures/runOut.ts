import { intersect, lengthOf, OPEN, type Span } from '../spans';
import { DAY } from '../time';

/** When that much weaving time, from an instant on, is used up. `null` if the runs end first. */
export const runOutAt = (weavingMs: number, from: number, runs: readonly Span[]) => {
  let left = weavingMs;
  for (const run of runs) {
    const ahead = intersect(run, { startAt: from, endAt: OPEN });
    if (left <= lengthOf(ahead)) return Math.round(ahead.startAt + left);
    left -= lengthOf(ahead);
  }
  return null;
};

/** It needs its successor within a day. */
export const isBeamDue = ({ runOutAt: at }: { runOutAt: string | null }, now: number) =>
  at !== null && Date.parse(at) < now + DAY;
