import { clamp, sortBy } from 'es-toolkit';

import type { Loom } from './contracts/looms';
import { mostPicksIn } from './counts';
import { MAX_WRITE_AGE } from './limits';
import { fieldRefusal } from './refusal';
import type { Span } from './spans';
import { DAY } from './time';

/** What a person read off a loom's counter. */
export interface DialReading {
  reading: number;
  /** If it is below the one before, the counter went past its last number. Otherwise it was reset. */
  rolledOver?: boolean;
  /** Where it stands in its run. */
  at: number;
  /** It stands at the very start of its run. */
  opensRun: boolean;
  madeAt: number;
}

/** At a bell, the ending run's readings come first, in the order in which they were made. */
export const READING_ORDER = ['at', 'opensRun', 'madeAt'] as const;

type ReadingTime = Omit<DialReading, 'reading'>;

export const timeOfReading = ({
  run,
  at,
  madeAt,
}: {
  run: Span;
  at: number;
  madeAt: number;
}): ReadingTime => ({
  at,
  opensRun: at === run.startAt,
  madeAt,
});

interface Dial {
  /** The picks in one step of the dial. */
  multiplier: number;
  /** The length of the reading's run. */
  runLength?: number;
}

/** The picks in one step of the dial, on a loom that people count by reading its counter. */
export const dialStepOf = (loom: Pick<Loom, 'counterMultiplier' | 'gatewayId'>) =>
  loom.gatewayId === null ? loom.counterMultiplier : null;

/** The last number of a counter that shows this reading near its end: 99999 for 98200. */
export const lastNumberOf = (reading: number) => 10 ** String(reading).length - 1;

/** The picks since the previous reading. */
export const picksFromDial = (
  { reading, rolledOver }: Pick<DialReading, 'reading' | 'rolledOver'>,
  previous: number,
  multiplier: number,
) => {
  if (reading >= previous) return (reading - previous) * multiplier;
  const beforeZero = rolledOver ? lastNumberOf(previous) + 1 - previous : 0;
  return (beforeZero + reading) * multiplier;
};

/** What a reading counts. It may hold one run's picks, or more if readings were missed. */
const countDialReading = (
  own: DialReading,
  previous: DialReading | null,
  { multiplier, runLength = DAY }: Dial,
) => {
  if (!previous) return { picks: 0, baseline: true };
  const picks = picksFromDial(own, previous.reading, multiplier);
  if (picks > mostPicksIn(clamp(own.at - previous.at, runLength, MAX_WRITE_AGE))) {
    throw fieldRefusal('count_too_high', 'reading');
  }
  return { picks, baseline: false };
};

const drops = (earlier: DialReading | null, later: DialReading | null) =>
  earlier !== null && later !== null && later.reading < earlier.reading;

/** The readings just before and just after a new one. `readings` are in time order. */
export const neighboursOf = <Stored extends DialReading>(
  readings: readonly Stored[],
  time: ReadingTime,
) => {
  const index = sortBy([...readings, time], [...READING_ORDER]).indexOf(time);
  return { previous: readings[index - 1] ?? null, next: readings[index] ?? null };
};

/**
 * What a new reading counts between its neighbours in time, and what is left for the next one.
 * The phone and the server both go by this.
 */
export const addDialReading = <Stored extends DialReading>(
  added: DialReading & { counterReset?: boolean },
  readings: readonly Stored[],
  dial: Dial,
) => {
  const { previous, next } = neighboursOf(readings, added);
  if (drops(previous, added) && !added.counterReset && !added.rolledOver)
    throw fieldRefusal('reading_lower', 'reading');
  const restartsBeforeNext =
    !added.rolledOver && (previous ? drops(previous, next) : next?.rolledOver);
  if (drops(added, next) && !restartsBeforeNext) {
    throw fieldRefusal('reading_above_next', 'reading');
  }
  return {
    ...countDialReading(added, previous, dial),
    next: next && { ...next, ...countDialReading(next, added, { multiplier: dial.multiplier }) },
  };
};

/** What the reading after a voided one counts without it. It takes over that one's roll-over. */
export const removeDialReading = <Stored extends DialReading & { id: string }>(
  id: string,
  readings: readonly Stored[],
  dial: Dial,
) => {
  const index = readings.findIndex((reading) => reading.id === id);
  const [removed, after] = readings.slice(index);
  if (!removed || !after) return null;
  const next = { ...after, rolledOver: after.rolledOver || removed.rolledOver };
  return { ...next, ...countDialReading(next, readings[index - 1] ?? null, dial) };
};

/** A dial cannot say what was woven before its first reading, so that time takes an amount. */
export const takesAmountAt = (readings: readonly DialReading[], at: number, hasRunEnded: boolean) =>
  readings.every((reading) => reading.at >= at) && (hasRunEnded || readings.length > 0);
