import type { Tile } from '@weftwatch/domain/contracts/floor';
import { capacityOf } from '@weftwatch/domain/efficiency';
import { clamp } from 'es-toolkit';

import type { WriteOf } from '../outbox/writes';
import type { FloorRun } from './runs';

/** The capacity since a loom's last count, or all of its capacity if it has none. */
export const capacitySinceCount = ({ ratedPicksPerMin, asOf, lastCountAt, capacity }: Tile) =>
  lastCountAt
    ? clamp(capacityOf(ratedPicksPerMin, Date.parse(asOf) - Date.parse(lastCountAt)), 0, capacity)
    : capacity;

export const withStatus = (tile: Tile, baseStatus: Tile['baseStatus'], at: string): Tile =>
  baseStatus === tile.baseStatus
    ? tile
    : {
        ...tile,
        ...(tile.status !== 'offline' && { status: baseStatus, statusSince: at }),
        ...(tile.byHand &&
          baseStatus === 'running' && { uncountedCapacity: capacitySinceCount(tile) }),
        baseStatus,
        picksPerMin: 0,
        openStoppageId: null,
        openReasonId: null,
        openStoppageBy: null,
        fitterName: null,
      };

/** A new manual loom counts from the start of the run in which it wakes. */
export const wakeTile = (tile: Tile, run: FloorRun | undefined, at: string): Tile => {
  if (!tile.isNew) return tile;
  const { byHand } = tile;
  if (!run || !byHand) return withStatus({ ...tile, isNew: false }, 'running', at);

  const now = Date.parse(tile.asOf);
  const baseline = tile.counts.find(({ id }) => id === byHand.dialReadings[0]?.id);
  const awake = {
    ...tile,
    isNew: false,
    capacity: capacityOf(tile.ratedPicksPerMin, now - run.startAt),
    byHand: { ...byHand, runningMs: now - (baseline ? Date.parse(baseline.at) : run.startAt) },
  };
  return withStatus(awake, 'running', at);
};

export const stopTile = (
  tile: Tile,
  { id, kind, at, body, author }: WriteOf<'startStoppage' | 'stopFloor'>,
): Tile =>
  body.endAt || tile.baseStatus !== 'running'
    ? tile
    : {
        ...withStatus(tile, body.kind === 'breakdown' ? 'breakdown' : 'stopped', at),
        // The stoppages of a floor stop get their ids from the server.
        openStoppageId: kind === 'startStoppage' ? id : null,
        openReasonId: body.reasonId,
        openStoppageBy: author.userId,
      };
