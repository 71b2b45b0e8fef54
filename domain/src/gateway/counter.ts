import { mostPicksIn } from '../counts';
import { capacityOf } from '../efficiency';
import type { Span } from '../spans';
import { MINUTE } from '../time';

const MAX_WRAP_GAP = 5 * MINUTE;
const MAX_WRAP_SPEED = 1.5;

export interface CounterValue {
  value: number;
  at: number;
}

export interface Counter {
  /** The last value that was believed. With none, the next is a baseline. */
  good: CounterValue | null;
  /** A drop or jump that a later value has yet to explain, and when it was last seen. */
  suspect: (CounterValue & { seenAt: number }) | null;
}

export interface Rise extends Span {
  picks: number;
}

interface Dial {
  ratedPicksPerMin: number;
  wrapsAt?: number | null;
}

const isPlausible = (picks: number, elapsed: number) => picks <= mostPicksIn(elapsed + MINUTE);

/** The rise from one value to the next, or `null` if no loom could have woven it. */
const riseBetween = (from: CounterValue, to: CounterValue, dial: Dial): Rise | null => {
  const elapsed = to.at - from.at;
  const rise = (picks: number) => ({ startAt: from.at, endAt: to.at, picks });

  const change = to.value - from.value;
  if (change >= 0) return isPlausible(change, elapsed) ? rise(change) : null;

  if (!dial.wrapsAt || from.value >= dial.wrapsAt || elapsed > MAX_WRAP_GAP) return null;
  const wrapped = dial.wrapsAt + change;
  return wrapped <= MAX_WRAP_SPEED * capacityOf(dial.ratedPicksPerMin, elapsed)
    ? rise(wrapped)
    : null;
};

/** Takes the next value of a cumulative counter, and says what was woven. */
export const advanceCounter = (
  { good, suspect }: Counter,
  next: CounterValue,
  dial: Dial,
): { counter: Counter; rises: Rise[] } => {
  const believed = { good: next, suspect: null };
  if (!good) return { counter: believed, rises: [] };

  // Any suspect in between was a glitch.
  const sinceGood = riseBetween(good, next, dial);
  if (sinceGood) return { counter: believed, rises: [sinceGood] };

  // An equal value settles nothing.
  if (suspect?.value === next.value) {
    return { counter: { good, suspect: { ...suspect, seenAt: next.at } }, rises: [] };
  }

  // The counter goes on from the suspect, so it was reset.
  const sinceSuspect = suspect && riseBetween(suspect, next, dial);
  if (sinceSuspect) {
    const sinceZero = riseBetween({ value: 0, at: good.at }, suspect, dial);
    const latest = { ...sinceSuspect, startAt: suspect.seenAt };
    return { counter: believed, rises: sinceZero ? [sinceZero, latest] : [latest] };
  }

  return { counter: { good, suspect: { ...next, seenAt: next.at } }, rises: [] };
};
