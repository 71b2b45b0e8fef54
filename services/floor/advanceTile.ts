import type { RunCount, Tile } from '@weftwatch/domain/contracts/floor';
import { capacityOf } from '@weftwatch/domain/efficiency';
import { contains, overlap } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';

import { runsAt, type FloorRun } from './runs';

export const NO_COUNT: RunCount = { picks: 0, capacity: 0, lastCountAt: null, counts: [] };

/** A tile at a later time if nothing else happens, across a change of shift too. */
export const advanceTile = (tile: Tile, runs: readonly FloorRun[], to: number): Tile => {
  const from = Date.parse(tile.asOf);
  if (to <= from) return tile;

  // A running gateway loom is weaving picks that we have yet to hear of, so its figure stands.
  const isStandingStill =
    tile.baseStatus === 'idle' || (tile.gatewayId !== null && tile.status === 'running');
  const countIn = (run: FloorRun): RunCount => {
    if (run.endAt <= from) return tile.endedRun ?? NO_COUNT;
    const { picks, capacity, lastCountAt, counts } = contains(run, from) ? tile : NO_COUNT;
    const worked = isStandingStill ? 0 : overlap(run, { startAt: from, endAt: to });
    return {
      picks,
      lastCountAt,
      counts,
      capacity: capacity + capacityOf(tile.ratedPicksPerMin, worked),
    };
  };

  const { current, ended } = runsAt(runs, to);
  const isSameRun = current !== undefined && contains(current, from);
  return {
    ...tile,
    ...(current ? countIn(current) : NO_COUNT),
    asOf: toIso(to),
    metres: isSameRun ? tile.metres : 0,
    picksPerMin: isSameRun || tile.gatewayId ? tile.picksPerMin : 0,
    endedRun: ended && !tile.gatewayId ? countIn(ended) : null,
  };
};
