import { Refusal } from '../refusal';
import { cutAtEdges, OPEN, spanAt, type Span } from '../spans';
import { LATEST, restsOf, spellAt, type History, type StoppageSpan } from './history';
import { addStoppage, beginSpell, endSpell, endStoppageAt, wake } from './machine';

// What a person may do to a loom's status, and when it is refused.

export interface Moment {
  at: number;
  /** Where a new loom starts counting if this move wakes it. */
  wakeFrom: number;
  /** The time of the loom's last running reading. Its own signal ends what was entered late. */
  runningAt: number | null;
}

const signalEnd = ({ at, runningAt }: Moment) =>
  runningAt !== null && runningAt > at ? runningAt : OPEN;

const wakeIfNew = (history: History, moment: Moment) =>
  moment.at < history.wokeAt ? wake(history, moment.wakeFrom) : history;

export const refuseIfRetired = (history: History, at: number) => {
  if (spellAt(history, 'retired', at)) throw new Refusal('loom_retired');
};

export const stopLoom = (history: History, moment: Moment, stoppage: StoppageSpan) => {
  refuseIfRetired(history, moment.at);
  if (spellAt(history, 'idle', moment.at)) throw new Refusal('loom_idle');
  if (spanAt(history.stoppages, moment.at)) throw new Refusal('loom_already_stopped');
  const endAt = Math.min(stoppage.endAt, signalEnd(moment));
  return addStoppage(wakeIfNew(history, moment), { ...stoppage, endAt });
};

/** Ends a stoppage. Ending one that has ended succeeds, and the earlier end stands. */
export const resumeLoom = (history: History, id: string, at: number) =>
  spanAt(history.stoppages, at)?.id === id ? endStoppageAt(history, at) : history;

export const startLoom = (history: History, moment: Moment) => {
  refuseIfRetired(history, moment.at);
  if (spanAt(history.stoppages, moment.at)) throw new Refusal('loom_stopped');
  return wakeIfNew(endSpell(history, 'idle', moment.at), moment);
};

export const idleLoom = (history: History, moment: Moment, until = OPEN) => {
  refuseIfRetired(history, moment.at);
  const endAt = Math.min(until, signalEnd(moment));
  return beginSpell(endStoppageAt(history, moment.at), 'idle', moment.at, endAt);
};

/** `elapsed` is the counted run, up to now. */
export const countLoom = (history: History, elapsed: Span) => {
  const rests = restsOf(history);
  if (cutAtEdges(elapsed, rests).every((piece) => spanAt(rests, piece.startAt))) {
    throw new Refusal('loom_sat_out');
  }
  return wake(history, elapsed.startAt);
};

export const retireLoom = (history: History, now: number) => {
  // An open stoppage may have come from a clock that runs a little ahead.
  const endAt = Math.max(now, spanAt(history.stoppages, LATEST)?.startAt ?? now);
  return beginSpell(endSpell(endStoppageAt(history, endAt), 'offline', now), 'retired', now);
};

/** It comes back with no warp, so it is idle until someone starts it. */
export const bringBackLoom = (history: History, now: number) => {
  const back = endSpell(history, 'retired', now);
  return now < history.wokeAt ? back : beginSpell(back, 'idle', now);
};
