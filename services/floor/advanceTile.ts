import type { RunCount, Tile } from '@weftwatch/domain/contracts/floor';
import { capacityOf } from '@weftwatch/domain/efficiency';
import { contains, overlap } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';

import { runsAt, type FloorRun } from './runs';

export const NO_COUNT: RunCount = {
  picks: 0,
  capacity: 0,
  uncountedCapacity: 0,
  lastCountAt: null,
  counts: [],
};

/** A tile at a later time if nothing else happens, across a change of shift too. */
export const advanceTile = (tile: Tile, runs: readonly FloorRun[], to: number): Tile => {
  const from = Date.parse(tile.asOf);
  if (to <= from) return tile;
  const { byHand } = tile;
  const isRunning = tile.baseStatus === 'running';
  // A running gateway loom is weaving picks that we have yet to hear of, so its figure stands.
  const gainsNoCapacity = tile.baseStatus === 'idle' || (!byHand && tile.status === 'running');
  const workedIn = (run?: FloorRun) =>
    run && !gainsNoCapacity ? overlap(run, { startAt: from, endAt: to }) : 0;

  const countIn = (run: FloorRun): RunCount => {
    if (run.endAt <= from) return tile.endedRun ?? NO_COUNT;
    const { picks, capacity, uncountedCapacity, lastCountAt, counts } = contains(run, from)
      ? tile
      : NO_COUNT;
    const added = capacityOf(tile.ratedPicksPerMin, workedIn(run));
    const isUncounted = byHand && contains(run, to) && (isRunning || uncountedCapacity > 0);
    return {
      picks,
      lastCountAt,
      counts,
      capacity: capacity + added,
      uncountedCapacity: isUncounted ? uncountedCapacity + added : 0,
    };
  };

  const { current, ended } = runsAt(runs, to);
  const staysInRun = current !== undefined && contains(current, from);
  return {
    ...tile,
    ...(current ? countIn(current) : NO_COUNT),
    asOf: toIso(to),
    metres: staysInRun ? tile.metres : 0,
    picksPerMin: staysInRun || !byHand ? tile.picksPerMin : 0,
    endedRun: ended && byHand ? countIn(ended) : null,
    byHand: byHand && {
      ...byHand,
      picksPerMin: staysInRun ? byHand.picksPerMin : 0,
      runningMs: (staysInRun ? byHand.runningMs : 0) + (isRunning ? workedIn(current) : 0),
    },
  };
};
