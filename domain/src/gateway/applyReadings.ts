import { uniqBy } from 'es-toolkit';

import type { GatewayReading } from '../contracts/gateways';
import { rateAt, type Rates } from '../figures/records';
import { picksPerMinute } from '../figures/speed';
import { OPEN, spanAt } from '../spans';
import { applyChanges, combine, type Changes, type FullHistory } from '../status/changes';
import { baseStatusAt } from '../status/history';
import { addStoppage, endPeriod, endStoppageAt, wake } from '../status/steps';
import { advanceCounter, type Counter, type Rise } from './counter';

export interface TimedReading extends Pick<GatewayReading, 'status' | 'counter' | 'wrapsAt'> {
  at: number;
  /** The reason that its `stopCode` names. */
  reasonId: string | null;
}

/** What a loom's next reading is compared with. */
export interface ReadingState {
  readingAt: number | null;
  runningAt: number | null;
  picksPerMin: number;
  counter: Counter;
}

/** In time order, without those that are not newer than the last. So resending is safe. */
export const freshReadings = ({ readingAt }: ReadingState, readings: readonly TimedReading[]) =>
  uniqBy(readings, ({ at }) => at)
    .filter(({ at }) => readingAt === null || at > readingAt)
    .sort((a, b) => a.at - b.at);

const reportRunning = (history: FullHistory, at: number): Changes => {
  if (baseStatusAt(history, at) === 'running') return {};
  const stoppage = spanAt(history.stoppages, at);
  return combine([
    endPeriod(history, 'idle', at),
    wake(history, at),
    stoppage && stoppage.startAt < at ? endStoppageAt(history, at) : {},
  ]);
};

const reportStopped = (
  history: FullHistory,
  reading: TimedReading,
  newId: () => string,
): Changes => {
  const { at, reasonId } = reading;
  if (baseStatusAt(history, at) === 'idle') return {};

  const breakdownAt = reading.status === 'breakdown' ? at : null;
  const open = spanAt(history.stoppages, at);
  if (!open) {
    return addStoppage(history, {
      id: newId(),
      kind: 'stoppage',
      startAt: at,
      endAt: OPEN,
      breakdownAt,
      reasonId,
      note: '',
      enteredBy: null,
      floorStopId: null,
    });
  }

  const known = {
    breakdownAt: open.breakdownAt ?? breakdownAt,
    reasonId: open.reasonId ?? reasonId,
  };
  const hasChanged = known.breakdownAt !== open.breakdownAt || known.reasonId !== open.reasonId;
  return hasChanged ? { changed: [{ ...open, ...known }] } : {};
};

/** What one loom's fresh readings do to its history, and what its counter says that it wove. */
export const applyReadings = (
  loom: { history: FullHistory; state: ReadingState; rates: Rates },
  readings: readonly TimedReading[],
  newId: () => string,
) => {
  let { history } = loom;
  const state = { ...loom.state };
  const steps: Changes[] = [];
  const rises: Rise[] = [];

  for (const reading of readings) {
    const { at, counter: value, wrapsAt } = reading;
    const isRunning = reading.status === 'running';
    const changes = isRunning ? reportRunning(history, at) : reportStopped(history, reading, newId);
    steps.push(changes);
    history = applyChanges(history, changes);
    state.readingAt = at;
    if (isRunning) state.runningAt = at;

    if (value === null) continue;
    const { ratedPicksPerMin } = rateAt(loom.rates, at);
    const step = advanceCounter(state.counter, { value, at }, { ratedPicksPerMin, wrapsAt });
    state.counter = step.counter;
    for (const rise of step.rises) {
      rises.push(rise);
      state.picksPerMin = picksPerMinute(rise.picks, rise);
    }
  }
  return { changes: combine(steps), state, rises };
};
