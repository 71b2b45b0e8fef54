import { isLikely, mostPicksIn } from '../counts';
import type { Span } from '../spans';
import { MINUTE, SECOND } from '../time';

const RESET_AFTER = 30 * SECOND;
const LONG_GAP = 15 * MINUTE;
const MAX_WRAP_GAP = 5 * MINUTE;

/** A counter's value, and when it first appeared: on the gateway's clock, and on ours. */
export interface CounterValue {
  value: number;
  at: number;
  heardAt: number;
}

export interface CounterReading extends CounterValue {
  isStopped: boolean;
}

export interface Counter {
  /** The last value that was believed. With none, the next is a baseline. */
  good: CounterValue | null;
  /** A drop or jump that a later value has yet to explain. */
  suspect: CounterValue | null;
  /** The last reading, believed or not. */
  last: CounterReading | null;
}

export interface Rise extends Span {
  picks: number;
}

/** A drop or jump from which the counter went on. What was woven across it is unknown. */
export interface CounterBreak extends Span {
  from: number;
  to: number;
}

export interface CounterSettings {
  ratedPicksPerMin: number;
  wrapsAt?: number | null;
  /** For a counter that restarts with each shift: when the latest shift began. */
  bellAt?: number | null;
}

/** Either clock may have been stepped, so the longer time is the fair one. */
const timeBetween = (from: CounterValue, to: CounterValue) =>
  Math.max(to.at - from.at, to.heardAt - from.heardAt);

const isPossible = (picks: number, time: number) => picks <= mostPicksIn(time + MINUTE);

/** The rise from one value to the next, or `null` if no loom could have woven it. */
const riseBetween = (
  from: CounterValue,
  to: CounterValue,
  settings: CounterSettings,
): Rise | null => {
  const rise = (picks: number) => ({ startAt: from.at, endAt: to.at, picks });
  const change = to.value - from.value;
  if (change >= 0) return isPossible(change, timeBetween(from, to)) ? rise(change) : null;

  const { wrapsAt } = settings;
  const gap = to.at - from.at;
  if (!wrapsAt || from.value >= wrapsAt || gap > MAX_WRAP_GAP) return null;
  return isLikely(wrapsAt + change, gap, settings) ? rise(wrapsAt + change) : null;
};

/** After a long gap that held a bell, a counter that restarts with each shift counts from zero. */
const riseSinceBell = (
  last: CounterValue,
  next: CounterValue,
  { bellAt }: CounterSettings,
): Rise | null => {
  if (!bellAt || bellAt <= last.at || next.at - last.at <= LONG_GAP) return null;
  return isPossible(next.value, next.at - bellAt)
    ? { startAt: bellAt, endAt: next.at, picks: next.value }
    : null;
};

/** Time in which the loom stood does not make a later rise more believable. */
const lessStandstill = (seen: CounterValue, last: CounterReading, next: CounterReading) =>
  last.isStopped
    ? {
        value: seen.value,
        at: seen.at + next.at - last.at,
        heardAt: seen.heardAt + next.heardAt - last.heardAt,
      }
    : seen;

/** Takes the next value of a cumulative counter, and says what was woven. */
export const advanceCounter = (
  { good, suspect, last }: Counter,
  next: CounterReading,
  settings: CounterSettings,
): { counter: Counter; rises: Rise[]; broke?: CounterBreak } => {
  const believe = (...rises: Rise[]) => ({
    counter: { good: next, suspect: null, last: next },
    rises,
  });
  const doubt = (value: CounterValue) => ({
    counter: { good, suspect: value, last: next },
    rises: [],
  });

  // The first value is a baseline.
  if (!good || !last) return believe();

  // A repeated value proves nothing.
  if (next.value === last.value) {
    const counter = {
      good: lessStandstill(good, last, next),
      suspect: suspect && lessStandstill(suspect, last, next),
      last: next,
    };
    return { counter, rises: [] };
  }

  const sinceBell = riseSinceBell(last, next, settings);
  if (sinceBell) return believe(sinceBell);

  // It goes on from the last good value, so any suspect in between was a glitch.
  const sinceGood = riseBetween(good, next, settings);
  const sinceSuspect = suspect && riseBetween(suspect, next, settings);
  if (sinceGood && (!sinceSuspect || sinceGood.picks <= sinceSuspect.picks))
    return believe(sinceGood);

  // It follows from nothing that we have seen.
  if (!sinceSuspect) return doubt(next);

  // It goes on from the suspect. Old readings sent again do that too, but only for a moment.
  if (timeBetween(suspect, next) < RESET_AFTER) return doubt(suspect);

  // So the counter was reset. Whether it began again at zero is a guess.
  const startAt = Math.max(good.at, suspect.at - LONG_GAP);
  if (isLikely(suspect.value, suspect.at - startAt, settings)) {
    // After a long gap, the time that these picks did not need is left for a person to count.
    const neededFrom =
      suspect.at - Math.round((suspect.value / settings.ratedPicksPerMin) * MINUTE);
    const wovenFrom = startAt === good.at ? startAt : Math.max(startAt, neededFrom);
    return believe({ startAt: wovenFrom, endAt: suspect.at, picks: suspect.value }, sinceSuspect);
  }
  const broke = { startAt: good.at, endAt: suspect.at, from: good.value, to: suspect.value };
  return { ...believe(sinceSuspect), broke };
};
