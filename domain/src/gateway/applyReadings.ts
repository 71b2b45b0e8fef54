import type { Reading } from '../contracts/gateways';
import { rateAt, type Rates } from '../figures/records';
import { picksPerMinute } from '../figures/speed';
import { OPEN, spanAt } from '../spans';
import { baseStatusAt, type History } from '../status/history';
import { addStoppage, changeStoppage, endSpell, endStoppageAt, wake } from '../status/machine';
import { advanceCounter, type Counter, type Rise } from './counter';

export interface TimedReading extends Pick<Reading, 'status' | 'counter' | 'wrapsAt'> {
  at: number;
  /** The reason that its `stopCode` names. */
  reasonId: string | null;
}

/** What a loom's earlier readings left behind. */
export interface Signal {
  readingAt: number | null;
  runningAt: number | null;
  picksPerMin: number;
  counter: Counter;
}

/** In time order, without those that are not newer than the last. So resending is safe. */
export const freshReadings = (signal: Signal, readings: readonly TimedReading[]) => {
  const fresh: TimedReading[] = [];
  let lastAt = signal.readingAt ?? -Infinity;
  for (const reading of [...readings].sort((a, b) => a.at - b.at)) {
    if (reading.at <= lastAt) continue;
    fresh.push(reading);
    lastAt = reading.at;
  }
  return fresh;
};

const applyRunning = (history: History, at: number) => {
  const awake = wake(endSpell(history, 'idle', at), at);
  const stoppage = spanAt(history.stoppages, at);
  return stoppage && stoppage.startAt < at ? endStoppageAt(awake, at) : awake;
};

const applyStopped = (history: History, reading: TimedReading, newId: () => string) => {
  const { at, reasonId } = reading;
  if (baseStatusAt(history, at) === 'idle') return history;

  const breakdownAt = reading.status === 'breakdown' ? at : null;
  const open = spanAt(history.stoppages, at);
  if (!open) {
    return addStoppage(history, { id: newId(), startAt: at, endAt: OPEN, breakdownAt, reasonId });
  }

  const known = {
    breakdownAt: open.breakdownAt ?? breakdownAt,
    reasonId: open.reasonId ?? reasonId,
  };
  const isNews = known.breakdownAt !== open.breakdownAt || known.reasonId !== open.reasonId;
  return isNews ? changeStoppage(history, open, known) : history;
};

/** Folds one loom's fresh readings into its history and its counter. */
export const applyReadings = (
  loom: { history: History; signal: Signal; rates: Rates },
  readings: readonly TimedReading[],
  newId: () => string,
) => {
  let { history } = loom;
  const signal = { ...loom.signal };
  const rises: Rise[] = [];

  for (const reading of readings) {
    const { at, counter: value, wrapsAt } = reading;
    signal.readingAt = at;
    if (reading.status === 'running') {
      signal.runningAt = at;
      history = applyRunning(history, at);
    } else {
      history = applyStopped(history, reading, newId);
    }

    if (value === null) continue;
    const { ratedPicksPerMin } = rateAt(loom.rates, at);
    const step = advanceCounter(signal.counter, { value, at }, { ratedPicksPerMin, wrapsAt });
    signal.counter = step.counter;
    for (const rise of step.rises) {
      rises.push(rise);
      signal.picksPerMin = picksPerMinute(rise.picks, rise);
    }
  }
  return { history, signal, rises };
};
