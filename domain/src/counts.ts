import type { Tile } from './contracts/floor';
import { capacityOf } from './efficiency';
import { CLOSING_TIME, MAX_PICKS_PER_MIN } from './limits';
import type { Span } from './spans';

/** The most that any loom could weave in that time. */
export const mostPicksIn = (milliseconds: number) => capacityOf(MAX_PICKS_PER_MIN, milliseconds);

const MOST_ABOVE_RATED = 1.5;

/** A stricter limit, for picks that are guessed or typed rather than read. */
export const isLikely = (
  picks: number,
  time: number,
  { ratedPicksPerMin }: { ratedPicksPerMin: number },
) => picks <= MOST_ABOVE_RATED * capacityOf(ratedPicksPerMin, time);

/** Picks or metres add up when entered twice. A dial or a panel that is read again adds nothing. */
export const isPicksOrMetres = ({ picks, metres }: { picks?: number; metres?: number }) =>
  (picks ?? metres) !== undefined;

export const isClosingTime = (run: Span, at: number) => at >= run.endAt - CLOSING_TIME;

/** What a loom's panel says that it wove in its run. */
export const picksFromPanel = (runMinutes: number, picksPerMin: number) =>
  Math.round(runMinutes * picksPerMin);

/** A manual loom that has run in the run under way, and has no count in it. */
export const awaitsFirstCount = (tile: Tile) =>
  tile.gatewayId === null &&
  tile.lastCountAt === null &&
  (tile.uncountedCapacity > 0 || tile.baseStatus === 'running');
