import type { RunCount, Tile } from '@weftwatch/domain/contracts/floor';
import type { NewCount } from '@weftwatch/domain/contracts/production';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { picksFromPanel } from '@weftwatch/domain/counts';
import { picksFromDial } from '@weftwatch/domain/dialReadings';
import { capacityOf, picksFromMetres } from '@weftwatch/domain/efficiency';
import { picksPerMinute } from '@weftwatch/domain/figures/speed';
import { countTimeIn } from '@weftwatch/domain/permissions';
import { lengthOf } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';
import { clamp, sortBy, sumBy } from 'es-toolkit';

import type { Author, QueuedWrite, WriteOf } from '../outbox/writes';
import { NO_COUNT } from './advanceTile';
import { capacitySinceCount, wakeTile } from './predictStatus';
import { isSameRun, type FloorRun, type runsAt } from './runs';

type Counts = RunCount['counts'];
type DialReadings = NonNullable<Tile['byHand']>['dialReadings'];
type RecentRuns = ReturnType<typeof runsAt>;

const isFromPanel = ({ picks, metres, reading }: Partial<NewCount>) =>
  (picks ?? metres ?? reading) === undefined;

/** The picks that a count takes the place of: a panel count, those of an earlier one. */
export const picksReplacedBy = (count: Partial<NewCount>, earlier: Counts) =>
  isFromPanel(count) ? sumBy(earlier, ({ fromPanel, picks }) => (fromPanel ? picks : 0)) : 0;

/** What a count that is no dial reading comes to, in a run that has some picks already. */
export const picksOfCount = (
  count: Partial<NewCount>,
  picksPerMetre: number,
  run: Pick<RunCount, 'picks' | 'counts'>,
) => {
  const { picks, metres, runMinutes = 0, picksPerMin = 0 } = count;
  if (metres !== undefined) return picksFromMetres(metres, picksPerMetre);

  const others = run.picks - picksReplacedBy(count, run.counts);
  return picks ?? Math.max(0, picksFromPanel(runMinutes, picksPerMin) - others);
};

/** Where in its run a count stands: at the bell or the handover, if it was made after that. */
export const placeOfCount = (
  author: Author | null,
  run: FloorRun,
  loomId: string,
  madeAt: number,
) => {
  const own =
    author?.role &&
    countTimeIn({ ...author, role: author.role }, run, run.operatorPeriods[loomId] ?? [], madeAt);
  return own ?? clamp(madeAt, run.startAt, run.endAt);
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
  { id, at: madeAt, body, author }: WriteOf<'count'>,
  runs: RecentRuns,
): Tile => {
  const run = [runs.current, runs.ended].find((other) => isSameRun(body, other));
  // The server may have it already, with the reply lost or still on its way.
  const isStored = [...known.counts, ...(known.endedRun?.counts ?? [])].some(
    (count) => count.id === id,
  );
  if (!run || isStored) return known;

  const tile = withoutCount(known, body.replaces);
  const isUnderWay = run === runs.current;
  const before = isUnderWay ? tile : (tile.endedRun ?? NO_COUNT);
  const at = toIso(placeOfCount(author, run, tile.id, Date.parse(madeAt)));
  const own = {
    id,
    at,
    picks: picksOfCount(body, tile.picksPerMetre, before),
    fromPanel: isFromPanel(body),
  };
  const others = before.counts.map((count) => ({
    ...count,
    picks: count.picks - picksReplacedBy(body, [count]),
  }));
  const counts = sortBy([...others, own], ['at']);
  const added = body.reading === undefined ? [] : [{ id, at, madeAt, reading: body.reading }];
  const readings = sortBy([...(tile.byHand?.dialReadings ?? []), ...added], ['at', 'madeAt']);

  return withCounts(
    readings[0]?.id === id ? withBaseline(tile, isUnderWay) : wakeFor(tile, run, runs),
    isUnderWay
      ? { current: counts, ended: tile.endedRun?.counts ?? [] }
      : { current: tile.counts, ended: counts },
    readings,
  );
};

export const isCountFor = (write: QueuedWrite, loomId: string | null, run: RunName | undefined) =>
  write.kind === 'count' && write.loomId === loomId && isSameRun(write.body, run);
