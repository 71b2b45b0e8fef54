import type { RunCount, Tile } from '@weftwatch/domain/contracts/floor';
import type { NewCount } from '@weftwatch/domain/contracts/production';
import { picksFromPanel } from '@weftwatch/domain/counts';
import { picksFromDial } from '@weftwatch/domain/dialReadings';
import { capacityOf, picksFromMetres } from '@weftwatch/domain/efficiency';
import { picksPerMinute } from '@weftwatch/domain/figures/speed';
import { lengthOf } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';
import { sortBy, sumBy } from 'es-toolkit';

import type { WriteOf } from '../outbox/writes';
import { NO_COUNT } from './advanceTile';
import { capacitySinceCount, wakeTile } from './predictStatus';
import { runKey, type FloorRun, type runsAt } from './runs';

type Counts = RunCount['counts'];
type DialReadings = NonNullable<Tile['byHand']>['dialReadings'];
type RecentRuns = ReturnType<typeof runsAt>;

/** What a count that is no dial reading adds to a run that has some picks already. */
export const picksAddedBy = (
  count: Partial<NewCount>,
  picksPerMetre: number,
  picksSoFar: number,
) => {
  const { picks, metres, runMinutes = 0, picksPerMin = 0 } = count;
  if (metres !== undefined) return picksFromMetres(metres, picksPerMetre);
  return picks ?? Math.max(0, picksFromPanel(runMinutes, picksPerMin) - picksSoFar);
};

/** A run with other counts. Each dial reading counts from the one before it. */
const recount = (before: RunCount, entered: Counts, readings: DialReadings, multiplier: number) => {
  const counts = entered.map((count) => {
    const place = readings.findIndex(({ id }) => id === count.id);
    const [previous, own] = [readings[place - 1], readings[place]];
    return own
      ? { ...count, picks: previous ? picksFromDial(own.reading, previous.reading, multiplier) : 0 }
      : count;
  });
  return {
    counts,
    picks:
      before.picks -
      sumBy(before.counts, ({ picks }) => picks) +
      sumBy(counts, ({ picks }) => picks),
    lastCountAt: counts.filter(({ id }) => id !== readings[0]?.id).pop()?.at ?? null,
  };
};

const withCounts = (
  tile: Tile,
  counts: { current: Counts; ended: Counts },
  dialReadings: DialReadings,
): Tile => {
  const { byHand, endedRun } = tile;
  const multiplier = tile.counterMultiplier ?? 1;
  const counted = { ...tile, ...recount(tile, counts.current, dialReadings, multiplier) };
  counted.metres += (counted.picks - tile.picks) / tile.picksPerMetre;
  if (!byHand) return counted;

  const sinceCount = Date.parse(tile.asOf) - Date.parse(counted.lastCountAt ?? tile.asOf);
  const isSame = counted.picks === tile.picks && counted.lastCountAt === tile.lastCountAt;
  const picksPerMin = isSame
    ? byHand.picksPerMin
    : picksPerMinute(counted.picks, byHand.runningMs - sinceCount);
  return {
    ...counted,
    uncountedCapacity: isSame ? tile.uncountedCapacity : capacitySinceCount(counted),
    lastReading: dialReadings.at(-1)?.reading ?? null,
    byHand: { ...byHand, dialReadings, picksPerMin },
    endedRun: endedRun && {
      ...endedRun,
      ...recount(endedRun, counts.ended, dialReadings, multiplier),
    },
  };
};

export const withoutCount = (tile: Tile, id: string | undefined) => {
  const others = <Item extends { id: string }>(items: Item[] = []) =>
    items.filter((item) => item.id !== id);
  return withCounts(
    tile,
    { current: others(tile.counts), ended: others(tile.endedRun?.counts) },
    others(tile.byHand?.dialReadings),
  );
};

/** A count for the run that just ended wakes a new loom from the start of that one. */
const wakeFor = (tile: Tile, run: FloorRun, runs: RecentRuns): Tile => {
  const awake = wakeTile(tile, runs.current, toIso(run.startAt));
  if (!tile.isNew || !tile.endedRun || run === runs.current) return awake;
  return {
    ...awake,
    endedRun: { ...tile.endedRun, capacity: capacityOf(tile.ratedPicksPerMin, lengthOf(run)) },
  };
};

const withBaseline = (tile: Tile, isUnderWay: boolean): Tile =>
  tile.byHand && isUnderWay ? { ...tile, byHand: { ...tile.byHand, runningMs: 0 } } : tile;

export const withCount = (
  known: Tile,
  { id, at: madeAt, body }: WriteOf<'count'>,
  runs: RecentRuns,
): Tile => {
  const run = [runs.current, runs.ended].find((other) => other && runKey(other) === runKey(body));
  // The server may have it already, with the reply lost or still on its way.
  const isStored = [...known.counts, ...(known.endedRun?.counts ?? [])].some(
    (count) => count.id === id,
  );
  if (!run || isStored) return known;

  const tile = withoutCount(known, body.replaces);
  const isUnderWay = run === runs.current;
  const before = isUnderWay ? tile : (tile.endedRun ?? NO_COUNT);
  const at = toIso(Math.min(Date.parse(madeAt), run.endAt));
  const counts = sortBy(
    [...before.counts, { id, at, picks: picksAddedBy(body, tile.picksPerMetre, before.picks) }],
    ['at'],
  );
  const added = body.reading === undefined ? [] : [{ id, at, reading: body.reading }];
  const readings = sortBy([...(tile.byHand?.dialReadings ?? []), ...added], ['at']);

  return withCounts(
    readings[0]?.id === id ? withBaseline(tile, isUnderWay) : wakeFor(tile, run, runs),
    isUnderWay
      ? { current: counts, ended: tile.endedRun?.counts ?? [] }
      : { current: tile.counts, ended: counts },
    readings,
  );
};
