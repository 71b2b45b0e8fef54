import { sumBy, uniqBy } from 'es-toolkit';

import { lengthOf, overlap, totalLength, without, type Span } from '../spans';
import { runningTimeIn, type History } from '../status/history';
import { MINUTE } from '../time';
import type { LaidCount } from './layCounts';
import { quartersOf } from './quarters';
import type { RunRecords } from './records';
import type { RunFigures } from './runFigures';

export const picksPerMinute = (picks: number, milliseconds: number) =>
  milliseconds > 0 ? Math.round((picks * MINUTE) / milliseconds) : 0;

/** A manual loom's speed: its counted picks over the running time that they cover. */
export const countedSpeed = (counts: readonly LaidCount[], history: History) => {
  const runningMs = sumBy(
    uniqBy(counts, ({ span }) => span.endAt),
    ({ span }) => totalLength(runningTimeIn(history, span)),
  );
  return picksPerMinute(
    sumBy(counts, ({ picks }) => picks),
    runningMs,
  );
};

/** Picks per minute in each quarter of an hour, as far as the run's picks are known. */
export const speedChart = (elapsed: Span, records: RunRecords, { counts, gaps }: RunFigures) => {
  const woven = [...counts.flatMap(({ parts }) => parts), ...records.buckets];
  return quartersOf(elapsed, elapsed.startAt).flatMap((quarter) => {
    const knownMs = totalLength(without(quarter, gaps));
    const picks = sumBy(woven, (part) => (part.picks * overlap(part, quarter)) / lengthOf(part));
    return knownMs > 0
      ? [{ startAt: quarter.startAt, picksPerMin: picksPerMinute(picks, knownMs) }]
      : [];
  });
};
