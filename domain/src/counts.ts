import { capacityOf } from './efficiency';
import { MAX_PICKS_PER_MIN } from './limits';

/** The most that any loom could weave in that time. */
export const mostPicksIn = (milliseconds: number) => capacityOf(MAX_PICKS_PER_MIN, milliseconds);
