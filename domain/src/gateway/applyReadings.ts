import { uniqBy } from 'es-toolkit';

import type { GatewayReading } from '../contracts/gateways';
import type { StopReason } from '../contracts/stopReasons';
import { picksPerMinute } from '../figures/speed';
import { latestBelievable, MAX_PICKS_PER_MIN } from '../limits';
import { setupAt, type Setups } from '../setups';
import { lengthOf, type Span } from '../spans';
import {
  applyChanges,
  combine,
  hasChanges,
  type Changes,
  type FullHistory,
} from '../status/changes';
import { withSharedReasons } from '../status/reasons';
import { MINUTE } from '../time';
import { advanceCounter, type Counter, type CounterBreak, type Rise } from './counter';
import { reportRunning, reportStopped } from './reportStatus';

export interface TimedReading extends Pick<
  GatewayReading,
  'status' | 'counter' | 'wrapsAt' | 'perShift'
> {
  at: number;
  /** The reason that its `stopCode` names. */
  reason?: Pick<StopReason, 'id' | 'kind'>;
}

/** What a loom's earlier readings left behind. */
export interface ReadingState {
  readingAt: number | null;
  status: TimedReading['status'];
  /** The last reading's counter, believed or not. `null` after a failed read. */
  value: number | null;
  /** When it last reported running. */
  runningAt: number | null;
  /** Since when it has reported running with no believed pick. */
  picklessSince: number | null;
  /** The speed between its last two different values, and when the second was read. */
  picksPerMin: number;
  speedAt: number | null;
  counter: Counter;
  /** The latest one that nobody has looked into. */
  counterBreak: CounterBreak | null;
}

/** A state from the future was left by a clock that has since been put back. Its loom starts afresh. */
export const afterClockJump = (state: ReadingState, now: number): ReadingState =>
  state.readingAt !== null && state.readingAt > latestBelievable(now)
    ? {
        ...state,
        readingAt: null,
        runningAt: null,
        picklessSince: null,
        speedAt: null,
        status: null,
        counter: { good: null, suspect: null, last: null },
      }
    : state;

/** In time order, without those that are not newer than the last. So resending is safe. */
export const freshReadings = <Sent extends TimedReading>(
  { readingAt }: ReadingState,
  readings: readonly Sent[],
) =>
  uniqBy(readings, ({ at }) => at)
    .filter(({ at }) => readingAt === null || at > readingAt)
    .sort((a, b) => a.at - b.at);

type LastReading = Pick<ReadingState, 'status' | 'readingAt' | 'runningAt'>;

// After a longer time with no reading, the loom may have run and stopped anew.
const LONGEST_UNSEEN = 5 * MINUTE;

const stoodSinceBy = ({ status, readingAt, runningAt }: LastReading, at: number) => {
  const wasStopped = status === 'stopped' || status === 'breakdown';
  return wasStopped && readingAt !== null && at - readingAt <= LONGEST_UNSEEN ? runningAt : null;
};

/** What one loom's fresh readings do to its history. */
export const applyStatuses = (
  before: FullHistory,
  readings: readonly TimedReading[],
  newId: () => string,
  state: LastReading,
): Changes => {
  let history = before;
  let last = state;
  const steps: Changes[] = [];
  for (const { at, status, reason } of readings) {
    const stoodSince = stoodSinceBy(last, at);
    last = { status, readingAt: at, runningAt: status === 'running' ? at : last.runningAt };
    if (status === null) continue;
    const isBreakdown = status === 'breakdown' || reason?.kind === 'breakdown';
    const changes =
      status === 'running'
        ? reportRunning(history, at)
        : reportStopped(
            history,
            { at, stoodSince },
            { reasonId: reason?.id ?? null, breakdownAt: isBreakdown ? at : null },
            newId,
          );
    if (hasChanges(changes)) steps.push(changes);
    history = applyChanges(history, changes);
  }
  return steps.length > 0 ? withSharedReasons(before, combine(steps)) : {};
};

interface Surroundings {
  setups: Setups;
  runs: readonly Span[];
  now: number;
}

/** What their counters say that it wove. */
export const applyCounters = (
  before: ReadingState,
  readings: readonly TimedReading[],
  { setups, runs, now }: Surroundings,
) => {
  const state = { ...before };
  const rises: Rise[] = [];

  for (const { at, status, counter: value, wrapsAt, perShift } of readings) {
    const isRunning = status === 'running';
    state.readingAt = at;
    state.status = status;
    state.value = value;
    state.picklessSince = isRunning ? (state.picklessSince ?? at) : null;
    if (isRunning) state.runningAt = at;
    if (value === null) continue;

    const step = advanceCounter(
      state.counter,
      { value, at, heardAt: now, isStopped: status !== null && !isRunning },
      {
        ratedPicksPerMin: setupAt(setups, at).ratedPicksPerMin,
        wrapsAt,
        bellAt: perShift ? runs.filter((run) => run.startAt < at).pop()?.startAt : null,
      },
    );
    state.counter = step.counter;
    state.counterBreak = step.broke ?? state.counterBreak;
    for (const rise of step.rises.filter(({ picks }) => picks > 0)) {
      rises.push(rise);
      state.picksPerMin = Math.min(picksPerMinute(rise.picks, lengthOf(rise)), MAX_PICKS_PER_MIN);
      state.speedAt = at;
      state.picklessSince = isRunning ? at : null;
    }
  }
  return { state, rises };
};
