import { Refusal } from '../refusal';
import { cutAtEdges, OPEN, spanAt, type Span } from '../spans';
import { combine, type FullHistory, type StoppageRecord } from './changes';
import { LATEST, periodAt, timeOffOf, type History } from './history';
import { addStoppage, beginPeriod, endPeriod, endStoppageAt, wake } from './steps';

// What may be done to a loom's status, and when it is refused.

export interface Moment {
  at: number;
  /** Where a new loom's capacity starts, if this wakes it. */
  wakeFrom: number;
  /** When its gateway last reported it running. */
  runningAt: number | null;
}

/** What is entered late cannot outlast a later "running" from the loom's gateway. */
const reportedRunningAt = ({ at, runningAt }: Moment) =>
  runningAt !== null && runningAt > at ? runningAt : OPEN;

const wakeIfNew = (history: History, moment: Moment) =>
  moment.at < history.wokeAt ? wake(history, moment.wakeFrom) : {};

export const refuseIfRetired = (history: History, at: number) => {
  if (periodAt(history, 'retired', at)) throw new Refusal('loom_retired');
};

export const stopLoom = (history: FullHistory, moment: Moment, stoppage: StoppageRecord) => {
  refuseIfRetired(history, moment.at);
  if (periodAt(history, 'idle', moment.at)) throw new Refusal('loom_idle');
  if (spanAt(history.stoppages, moment.at)) throw new Refusal('loom_already_stopped');
  const endAt = Math.min(stoppage.endAt, reportedRunningAt(moment));
  return combine([wakeIfNew(history, moment), addStoppage(history, { ...stoppage, endAt })]);
};

/** Ends a stoppage. Ending one that has ended succeeds, and the earlier end stands. */
export const resumeLoom = (history: FullHistory, id: string, at: number) =>
  spanAt(history.stoppages, at)?.id === id ? endStoppageAt(history, at) : {};

export const startLoom = (history: FullHistory, moment: Moment) => {
  refuseIfRetired(history, moment.at);
  if (spanAt(history.stoppages, moment.at)) throw new Refusal('loom_stopped');
  return combine([endPeriod(history, 'idle', moment.at), wakeIfNew(history, moment)]);
};

export const idleLoom = (history: FullHistory, moment: Moment, id: string, until = OPEN) => {
  refuseIfRetired(history, moment.at);
  const endAt = Math.min(until, reportedRunningAt(moment));
  return combine([
    endStoppageAt(history, moment.at),
    beginPeriod(history, { id, kind: 'idle', startAt: moment.at, endAt }),
  ]);
};

/** `elapsed` is the counted run, up to now. */
export const countLoom = (history: History, elapsed: Span) => {
  const timeOff = timeOffOf(history);
  if (cutAtEdges(elapsed, timeOff).every((piece) => spanAt(timeOff, piece.startAt))) {
    throw new Refusal('loom_sat_out');
  }
  return wake(history, elapsed.startAt);
};

export const setOffline = (history: History, now: number, id: string) =>
  beginPeriod(history, { id, kind: 'offline', startAt: now, endAt: OPEN });

export const retireLoom = (history: FullHistory, now: number, id: string) => {
  // An open stoppage may have come from a clock that runs a little ahead.
  const endAt = Math.max(now, spanAt(history.stoppages, LATEST)?.startAt ?? now);
  return combine([
    endStoppageAt(history, endAt),
    endPeriod(history, 'offline', now),
    beginPeriod(history, { id, kind: 'retired', startAt: now, endAt: OPEN }),
  ]);
};

/** It comes back with no warp, so it is idle until someone starts it. */
export const bringBackLoom = (history: FullHistory, now: number, id: string) => {
  const isNew = now < history.wokeAt;
  return combine([
    endPeriod(history, 'retired', now),
    isNew ? {} : beginPeriod(history, { id, kind: 'idle', startAt: now, endAt: OPEN }),
  ]);
};
