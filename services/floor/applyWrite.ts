import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { NewCount } from '@weftwatch/domain/contracts/production';
import { picksFromDial } from '@weftwatch/domain/dialReadings';
import { capacityOf, picksFromMetres } from '@weftwatch/domain/efficiency';
import { picksPerMinute } from '@weftwatch/domain/figures/speed';
import { lengthOf } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';

import type { QueuedWrite, WriteOf } from '../outbox/writes';
import { advanceTile, NO_COUNT } from './advanceTile';
import { runKey, runsAt, type FloorRun } from './runs';

export type Amount = Pick<NewCount, 'picks' | 'metres' | 'reading'>;

export const picksOf = (tile: Tile, { picks, metres = 0, reading }: Amount) =>
  reading === undefined
    ? (picks ?? picksFromMetres(metres, tile.picksPerMetre))
    : picksFromDial(reading, tile.lastReading, tile.counterMultiplier ?? 1);

const withStatus = (tile: Tile, baseStatus: Tile['baseStatus'], at: string): Tile =>
  baseStatus === tile.baseStatus
    ? tile
    : {
        ...tile,
        ...(tile.status !== 'offline' && { status: baseStatus, statusSince: at }),
        baseStatus,
        picksPerMin: 0,
        openStoppageId: null,
        openReasonId: null,
      };

/** A new manual loom counts from the start of the run in which it wakes. */
const wake = (tile: Tile, run: FloorRun | undefined, at: string): Tile => {
  if (!tile.isNew) return tile;
  const elapsed = run && !tile.gatewayId ? Date.parse(tile.asOf) - run.startAt : 0;
  return {
    ...withStatus(tile, 'running', at),
    isNew: false,
    capacity: capacityOf(tile.ratedPicksPerMin, elapsed),
  };
};

const stop = (tile: Tile, { id, kind, at, body }: WriteOf<'startStoppage' | 'stopFloor'>): Tile =>
  body.endAt || tile.baseStatus !== 'running'
    ? tile
    : {
        ...withStatus(tile, body.kind === 'breakdown' ? 'breakdown' : 'stopped', at),
        // The stoppages of a floor stop get their ids from the server.
        openStoppageId: kind === 'startStoppage' ? id : null,
        openReasonId: body.reasonId,
      };

const count = (
  tile: Tile,
  { id, at, body }: WriteOf<'count'>,
  runs: ReturnType<typeof runsAt>,
): Tile => {
  const run = [runs.current, runs.ended].find((other) => other && runKey(other) === runKey(body));
  if (!run) return tile;
  const before = run === runs.current ? tile : (tile.endedRun ?? NO_COUNT);
  // The server may have it already, with the reply lost or still on its way.
  if (before.counts.some((stored) => stored.id === id)) return tile;
  // It goes in ahead of this run's readings, and only the server knows the one before it.
  if (body.reading !== undefined && run === runs.ended && tile.lastCountAt) return tile;

  const lastReading = body.reading ?? tile.lastReading;
  if (body.reading !== undefined && tile.lastReading === null) return { ...tile, lastReading };

  const awake = { ...wake(tile, runs.current, toIso(run.startAt)), lastReading };
  const added = picksOf(tile, body);
  const countedAt = toIso(Math.min(Date.parse(at), run.endAt));
  const total = {
    picks: before.picks + added,
    lastCountAt: countedAt,
    counts: [...before.counts, { id, at: countedAt, picks: added }],
  };
  if (run === runs.ended) {
    const capacity = tile.isNew
      ? capacityOf(tile.ratedPicksPerMin, lengthOf(run))
      : before.capacity;
    return { ...awake, endedRun: { ...total, capacity } };
  }
  return { ...awake, ...total, metres: tile.metres + (body.metres ?? added / tile.picksPerMetre) };
};

const withSpeed = (tile: Tile, run: FloorRun | undefined): Tile => {
  if (!run || !tile.lastCountAt || tile.gatewayId || tile.status !== 'running') return tile;
  const counted = { startAt: run.startAt, endAt: Date.parse(tile.lastCountAt) };
  return { ...tile, picksPerMin: picksPerMinute(tile.picks, counted) };
};

/** A later change of status is not undone by an earlier write, whether or not the server has it. */
const hasChangedSince = (tile: Tile, write: QueuedWrite) =>
  tile.status !== 'offline' && !tile.isNew && Date.parse(tile.statusSince) > Date.parse(write.at);

const change = (tile: Tile, write: QueuedWrite, runs: ReturnType<typeof runsAt>): Tile => {
  if (write.kind === 'count') return count(tile, write, runs);
  if (hasChangedSince(tile, write)) return tile;
  const isOnOpenStoppage = write.targetId === tile.openStoppageId;

  switch (write.kind) {
    case 'status':
      if (write.body.status === 'idle')
        return { ...withStatus(tile, 'idle', write.at), isNew: false };
      return tile.baseStatus === 'idle'
        ? withStatus(wake(tile, runs.current, write.at), 'running', write.at)
        : tile;
    case 'startStoppage':
      return stop(wake(tile, runs.current, write.at), write);
    case 'stopFloor':
      return stop(tile, write);
    case 'endStoppage':
    case 'voidStoppage':
      return isOnOpenStoppage ? withStatus(tile, 'running', write.at) : tile;
    case 'resumeFloor':
      return tile.baseStatus === 'idle' ? tile : withStatus(tile, 'running', write.at);
    case 'reason':
      return isOnOpenStoppage ? { ...tile, openReasonId: write.body.reasonId ?? null } : tile;
    default:
      return tile;
  }
};

/** What a tile will show once the server has a write. */
export const applyWrite = (known: Tile, write: QueuedWrite, allRuns: readonly FloorRun[]): Tile => {
  const tile = advanceTile(known, allRuns, Date.parse(write.at));
  const runs = runsAt(allRuns, Date.parse(tile.asOf));
  return withSpeed(change(tile, write, runs), runs.current);
};
