import type { RunCount, Tile } from '@weftwatch/domain/contracts/floor';
import type { NewCount } from '@weftwatch/domain/contracts/production';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { picksFromPanel } from '@weftwatch/domain/counts';
import { picksFromDial, timeOfReading, READING_ORDER } from '@weftwatch/domain/dialReadings';
import { capacityOf, picksFromMetres } from '@weftwatch/domain/efficiency';
import { picksPerMinute } from '@weftwatch/domain/figures/speed';
import { countTimeIn } from '@weftwatch/domain/permissions';
import { lengthOf } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';
import { clamp, partition, sortBy, sumBy } from 'es-toolkit';

import type { Author, QueuedWrite, WriteOf } from '../outbox/writes';
import { NO_COUNT } from './advanceTile';
import { capacitySinceCount, wakeTile } from './predictStatus';
import { isSameRun, type FloorRun, type runsAt } from './runs';

type Counts = RunCount['counts'];
type DialReadings = NonNullable<Tile['byHand']>['dialReadings'];
type RecentRuns = ReturnType<typeof runsAt>;

/** What a count says by itself. A dial reading's picks depend on its neighbours. */
export const amountOfCount = (count: Partial<NewCount>, picksPerMetre: number) => {
  const { picks, metres, reading, runMinutes = 0, picksPerMin = 0 } = count;
  const isFromPanel = (picks ?? metres ?? reading) === undefined;
  return {
    picks: picks ?? picksFromMetres(metres ?? 0, picksPerMetre),
    panelPicks: isFromPanel ? picksFromPanel(runMinutes, picksPerMin) : null,
  };
};

const picksIn = (counts: Counts) => sumBy(counts, ({ picks }) => picks);

/** A run's picks with other counts. The latest panel count brings them up to its own total. */
export const addUpCounts = (before: Pick<RunCount, 'picks' | 'counts'>, counts: Counts) => {
  const [amounts, fromPanel] = partition(counts, ({ panelPicks }) => panelPicks === null);
  const latest = fromPanel.at(-1);
  const others = before.picks - picksIn(before.counts) + picksIn(amounts);
  const picks = Math.max(others, latest?.panelPicks ?? 0);
  return {
    picks,
    counts: counts.map((count) =>
      count.panelPicks === null
        ? count
        : { ...count, picks: count === latest ? picks - others : 0 },
    ),
  };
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
      ? { ...count, picks: previous ? picksFromDial(own, previous.reading, multiplier) : 0 }
      : count;
  });
  return {
    ...addUpCounts(before, counts),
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
  const standsAt = placeOfCount(author, run, tile.id, Date.parse(madeAt));
  const { opensRun } = timeOfReading({ run, at: standsAt, madeAt: Date.parse(madeAt) });
  const at = toIso(standsAt);
  const own = { id, at, ...amountOfCount(body, tile.picksPerMetre) };
  const counts = sortBy([...before.counts, own], ['at']);
  const { reading, rolledOver } = body;
  const added = reading === undefined ? [] : [{ id, at, opensRun, madeAt, reading, rolledOver }];
  const readings = sortBy([...(tile.byHand?.dialReadings ?? []), ...added], [...READING_ORDER]);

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
