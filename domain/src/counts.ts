import type { Loom } from './contracts/looms';
import { capacityOf } from './efficiency';
import { MAX_PICKS_PER_MIN } from './limits';

/** The most that any loom could weave in that time. */
export const mostPicksIn = (milliseconds: number) => capacityOf(MAX_PICKS_PER_MIN, milliseconds);

/** The picks in one step of the dial, on a loom that people count by reading its counter. */
export const dialStepOf = (loom: Pick<Loom, 'counterMultiplier' | 'gatewayId'>) =>
  loom.gatewayId === null ? loom.counterMultiplier : null;

/** The first reading is a baseline. One below the previous counts from zero: it was reset. */
export const picksFromDial = (reading: number, previous: number | null, step: number) => {
  if (previous === null) return 0;
  return (reading < previous ? reading : reading - previous) * step;
};
