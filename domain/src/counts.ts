import type { Tile } from './contracts/floor';
import type { NewCount } from './contracts/production';
import { capacityOf } from './efficiency';
import { CLOSING_TIME, MAX_PICKS_PER_MIN } from './limits';
import { canSupervise, type Actor } from './permissions';
import { fieldRefusal, Refusal } from './refusal';
import type { Span } from './spans';
import { lengthOf } from './spans';
import { MINUTE } from './time';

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

/** A panel shows a whole run, so its values are taken only with a closing count. */
export const checkPanel = ({ runMinutes, stops }: NewCount, run: Span, countedAt: number) => {
  if (runMinutes !== undefined && runMinutes * MINUTE > lengthOf(run))
    throw fieldRefusal('run_time_too_long', 'runMinutes');
  if ((runMinutes ?? stops) !== undefined && !isClosingTime(run, countedAt))
    throw new Refusal('panel_too_early');
};

/** Picks or metres that an operator enters are theirs, and a correction leaves them so. */
export const ownerOfCount = (
  count: NewCount,
  author: Actor,
  original: { operatorId: string | null } | null,
) => {
  if (!isPicksOrMetres(count)) return null;
  if (original) return original.operatorId;
  return canSupervise(author) ? null : author.userId;
};

/** What a loom's panel says that it wove in its run. */
export const picksFromPanel = (runMinutes: number, picksPerMin: number) =>
  Math.round(runMinutes * picksPerMin);

/** A manual loom that has run in the run under way, and has no count in it. */
export const awaitsFirstCount = (tile: Tile) =>
  tile.gatewayId === null &&
  tile.lastCountAt === null &&
  (tile.uncountedCapacity > 0 || tile.baseStatus === 'running');
