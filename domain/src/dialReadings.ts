import { clamp } from 'es-toolkit';

import type { Loom } from './contracts/looms';
import { mostPicksIn } from './counts';
import { MAX_WRITE_AGE } from './limits';
import { fieldRefusal } from './refusal';
import { DAY } from './time';

/** What a person read off a loom's counter. */
export interface DialReading {
  reading: number;
  at: number;
}

/** The standing readings just before and just after one. */
export interface Neighbours {
  previous: DialReading | null;
  next: DialReading | null;
}

interface Dial {
  /** The picks in one step of the dial. */
  multiplier: number;
  /** The length of the reading's run. */
  runLength?: number;
}

/** The picks in one step of the dial, on a loom that people count by reading its counter. */
export const dialStepOf = (loom: Pick<Loom, 'counterMultiplier' | 'gatewayId'>) =>
  loom.gatewayId === null ? loom.counterMultiplier : null;

/** The first reading is a baseline. One below the previous counts from zero: it was reset. */
export const picksFromDial = (reading: number, previous: number | null, step: number) => {
  if (previous === null) return 0;
  return (reading < previous ? reading : reading - previous) * step;
};

/** What a reading counts. It may hold one run's picks, or more if readings were missed. */
export const countDialReading = (
  { reading, at }: DialReading,
  previous: DialReading | null,
  { multiplier, runLength = DAY }: Dial,
) => {
  if (!previous) return { picks: 0, baseline: true };
  const picks = picksFromDial(reading, previous.reading, multiplier);
  if (picks > mostPicksIn(clamp(at - previous.at, runLength, MAX_WRITE_AGE))) {
    throw fieldRefusal('count_too_high', 'reading');
  }
  return { picks, baseline: false };
};

const drops = (earlier: DialReading | null, later: DialReading | null) =>
  earlier !== null && later !== null && later.reading < earlier.reading;

/** What a new reading counts between its neighbours, and what is left for the next one. */
export const placeDialReading = (
  added: DialReading & { counterReset?: boolean },
  { previous, next }: Neighbours,
  dial: Dial,
) => {
  if (drops(previous, added) && !added.counterReset) throw fieldRefusal('reading_lower', 'reading');
  if (drops(added, next) && !drops(previous, next)) {
    throw fieldRefusal('reading_above_next', 'reading');
  }
  return {
    added: countDialReading(added, previous, dial),
    next: next && countDialReading(next, added, { multiplier: dial.multiplier }),
  };
};
