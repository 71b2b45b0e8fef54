import { latestBelievable } from '../limits';
import { Refusal } from '../refusal';
import { contains, isOpen, OPEN, type Span } from '../spans';
import type { Changes, FullHistory, PeriodRecord, StoppageRecord } from './changes';
import { periodAt, timeOffOf, type History, type StatusSpan } from './history';

// The steps from which the rules for people and for gateways are both built.
// Records may arrive in any order, so each step applies at its own time.

export interface Moment {
  at: number;
  /** Where a new loom's capacity starts, if this wakes it. */
  wakeFrom: number;
  /** When its run ends, unless it is between runs. */
  runEndAt: number | null;
  /** By when the loom was weaving again, if a later count or its gateway says that it was. */
  weavingAgainBy: number | null;
}

export const wake = (history: History, from: number): Changes =>
  from < history.wokeAt ? { wokeAt: from } : {};

export const refuseIfRetired = (history: History, at: number) => {
  if (periodAt(history, 'retired', at)) throw new Refusal('loom_retired');
};

/** When the first of these records after an instant begins, or `OPEN` if none does. */
export const nextStartOf = (records: readonly Span[], after: number) =>
  Math.min(OPEN, ...records.map(({ startAt }) => startAt).filter((startAt) => startAt > after));

/** The end of a stoppage that was given none: when the loom went idle, or else at the guess. */
export const endAtIdleOrGuess = (
  history: History,
  startAt: number,
  guess: number,
): Pick<StoppageRecord, 'endAt' | 'endedBy'> => {
  const idleAt = nextStartOf(timeOffOf(history), startAt);
  if (guess < idleAt) return { endAt: guess, endedBy: 'guess' };
  return { endAt: idleAt, endedBy: idleAt === OPEN ? null : 'idle' };
};

/** A stop that arrives late with no end cannot run on through later stops or production. */
export const endOfLateStop = (history: History, { at, runEndAt, weavingAgainBy }: Moment) => {
  const byProduction = weavingAgainBy === null ? OPEN : Math.min(weavingAgainBy, runEndAt ?? OPEN);
  return endAtIdleOrGuess(history, at, Math.min(nextStartOf(history.stoppages, at), byProduction));
};

export const beginPeriod = (history: History, period: PeriodRecord): Changes =>
  periodAt(history, period.kind, period.startAt) ? {} : { added: [period] };

export const endPeriod = (history: FullHistory, kind: StatusSpan['kind'], at: number): Changes => ({
  changed: history.periods
    .filter((period) => period.kind === kind && contains(period, at))
    .map((period) => ({ ...period, endAt: at, endedBy: null })),
});

/** What a clock that was ahead began, and left open, never happened. */
export const endFutureRecords = (history: FullHistory, now: number): Changes => ({
  changed: [...history.stoppages, ...history.periods]
    .filter((record) => isOpen(record) && record.startAt > latestBelievable(now))
    .map((record) => ({ ...record, endAt: record.startAt })),
});
