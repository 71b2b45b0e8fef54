import { Refusal } from '../refusal';
import { contains, isOpen, OPEN, spanAt, without, type Span } from '../spans';
import {
  andThen,
  combine,
  type Changes,
  type FullHistory,
  type PeriodRecord,
  type StoppageRecord,
} from './changes';
import { baseStatusAt, periodAt, timeOffOf, type History } from './history';
import {
  beginPeriod,
  endOfLateStop,
  endPeriod,
  nextStartOf,
  refuseIfRetired,
  wake,
  type Moment,
} from './steps';

// What may be done to a loom's status besides stopping it, and when it is refused.

export const startLoom = (history: FullHistory, { at, wakeFrom }: Moment) => {
  refuseIfRetired(history, at);
  if (spanAt(history.stoppages, at) && !periodAt(history, 'idle', at))
    throw new Refusal('loom_stopped');
  return combine([
    endPeriod(history, 'idle', at),
    wake(history, wakeFrom),
    { startedAt: wakeFrom },
  ]);
};

/** A loom that goes idle is no longer stopped. A stoppage that was given an end keeps it. */
export const endByIdling = (stoppages: readonly StoppageRecord[], at: number): Changes => ({
  changed: stoppages
    .filter((stoppage) => contains(stoppage, at) && (isOpen(stoppage) || stoppage.endedBy))
    .map((stoppage) => ({ ...stoppage, endAt: at, endedBy: 'idle' })),
});

export const idleLoom = (history: FullHistory, moment: Moment, period: PeriodRecord): Changes => {
  const { at, weavingAgainBy } = moment;
  refuseIfRetired(history, at);
  if (!isOpen(period)) return { added: [period] };

  const nextRecordAt = nextStartOf([...history.stoppages, ...timeOffOf(history)], at);
  const endAt = Math.min(nextRecordAt, weavingAgainBy ?? OPEN);
  const endedBy = endAt === OPEN ? null : 'guess';
  return combine([
    endByIdling(history.stoppages, at),
    beginPeriod(history, { ...period, endAt, endedBy }),
  ]);
};

/** A stoppage that the idle period ended goes on, until the loom was started. `moment` is the period's start. */
export const removeIdlePeriod = (history: FullHistory, moment: Moment, period: PeriodRecord) => {
  const weavingAgainBy = Math.min(period.endAt, moment.weavingAgainBy ?? OPEN);
  // Whoever started the loom said that it stood until then, past any bell.
  const wasStarted = !isOpen(period) && !period.endedBy;
  const untilThen = wasStarted ? { ...moment, weavingAgainBy, runEndAt: null } : moment;

  return andThen(history, { voided: [period] }, (rest) => ({
    changed: rest.stoppages
      .filter(
        ({ endAt, endedBy }) =>
          endedBy === 'idle' && endAt === period.startAt && baseStatusAt(rest, endAt) === 'running',
      )
      .map((stoppage) => ({ ...stoppage, ...endOfLateStop(rest, untilThen) })),
  }));
};

/** `elapsed` is the counted run, up to now. */
export const countLoom = (history: History, elapsed: Span) => {
  if (without(elapsed, timeOffOf(history)).length === 0) throw new Refusal('loom_sat_out');
  return wake(history, elapsed.startAt);
};

export const setOffline = (history: History, now: number, id: string) =>
  beginPeriod(history, { id, kind: 'offline', startAt: now, endAt: OPEN });

export const retireLoom = (history: FullHistory, now: number, id: string) => {
  // An open stoppage may have come from a clock that runs a little ahead.
  const endAt = Math.max(now, history.stoppages.find(isOpen)?.startAt ?? now);
  return combine([
    endByIdling(history.stoppages, endAt),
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
