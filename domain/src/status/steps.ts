import { spanAt, type Span } from '../spans';
import type { Changes, FullHistory, PeriodRecord, StoppageRecord } from './changes';
import { periodAt, timeOffOf, type History, type StatusSpan } from './history';

// The steps from which the rules for people and for gateways are both built.
// Records may arrive in any order, so each step applies at its own time.

export const wake = (history: History, from: number): Changes =>
  from < history.wokeAt ? { wokeAt: from } : {};

/** A late record ends where the next stored one starts, so none ever overlap. */
const untilNextRecord = <T extends Span>(history: History, record: T): T => {
  const laterStarts = [...history.stoppages, ...timeOffOf(history)]
    .map((other) => other.startAt)
    .filter((startAt) => startAt > record.startAt);
  return { ...record, endAt: Math.min(record.endAt, ...laterStarts) };
};

export const addStoppage = (history: History, stoppage: StoppageRecord): Changes => ({
  added: [untilNextRecord(history, stoppage)],
});

/** Ends the stoppage that is under way at that time. So of two ends, the earlier stands. */
export const endStoppageAt = (history: FullHistory, at: number): Changes => {
  const stoppage = spanAt(history.stoppages, at);
  return stoppage ? { changed: [{ ...stoppage, endAt: at }] } : {};
};

export const beginPeriod = (history: History, period: PeriodRecord): Changes => {
  if (periodAt(history, period.kind, period.startAt)) return {};
  // Only idle time is entered late. The server itself says when a loom is offline or retired.
  return { added: [period.kind === 'idle' ? untilNextRecord(history, period) : period] };
};

export const endPeriod = (history: FullHistory, kind: StatusSpan['kind'], at: number): Changes => {
  const period = periodAt(history, kind, at);
  return period ? { changed: [{ ...period, endAt: at }] } : {};
};
