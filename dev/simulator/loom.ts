import { capacityOf } from '@weftwatch/domain/efficiency';
import { contains, lengthOf, overlap, type Span } from '@weftwatch/domain/spans';
import { DAY } from '@weftwatch/domain/time';
import { memoize, sumBy, uniqBy } from 'es-toolkit';

import { faultEdgesIn, faultyCounter, type CounterFault } from './faults';
import { seededRandom } from './random';
import { drawStops, type Stop, type StopHabits } from './stops';
import { ticksIn } from './ticks';

const RESET_EVERY = 3 * DAY;

export interface LoomProfile extends StopHabits {
  code: string;
  /** While it runs. */
  picksPerMin: number;
  faults?: CounterFault[];
  /** Where its counter starts again from zero. */
  wrapsAt?: number;
}

/**
 * A loom whose whole life follows from its code. It keeps no state, so it can be asked about any
 * time, and after a restart it goes on where it was.
 */
export const simulateLoom = (profile: LoomProfile, planned: Stop[] = []) => {
  const { code, picksPerMin, faults = [], wrapsAt } = profile;
  const firstReset = Math.round(seededRandom(code).between(0, RESET_EVERY));
  const resetBefore = (at: number) => at - ((at - firstReset) % RESET_EVERY);

  const stopsAfterReset = memoize((startAt: number) => {
    const untilNextReset = { startAt, endAt: startAt + RESET_EVERY };
    let stopped = 0;
    return drawStops(seededRandom(code, startAt), profile, untilNextReset, planned).map((stop) => {
      const stoppedBefore = stopped;
      stopped += overlap(stop, untilNextReset);
      return { ...stop, stoppedBefore };
    });
  });

  /** Also the one that ends just as the span starts. */
  const stopsIn = ({ startAt, endAt }: Span) => {
    const resets = ticksIn({ startAt: resetBefore(startAt), endAt }, RESET_EVERY, firstReset);
    const stops = resets
      .flatMap((reset) => stopsAfterReset(reset))
      .filter((stop) => stop.endAt >= startAt && stop.startAt < endAt);
    // A planned stop can lie across a reset.
    return uniqBy(stops, (stop) => stop.startAt);
  };

  const picksDespite = (stopped: number, span: Span) =>
    Math.floor(capacityOf(picksPerMin, lengthOf(span) - stopped));

  const lastStopBy = (at: number) =>
    stopsAfterReset(resetBefore(at)).findLast((stop) => stop.startAt <= at);

  const counterAt = faultyCounter(code, faults, (at) => {
    const sinceReset = { startAt: resetBefore(at), endAt: at };
    const last = lastStopBy(at);
    const picks = picksDespite(
      last ? last.stoppedBefore + overlap(last, sinceReset) : 0,
      sinceReset,
    );
    return wrapsAt ? picks % wrapsAt : picks;
  });

  return {
    code,
    wrapsAt,
    stopsIn,
    /** When its counter does something other than count. */
    jumpsIn: (span: Span) => [
      ...ticksIn(span, RESET_EVERY, firstReset),
      ...(faults.length > 0 ? faultEdgesIn(code, span) : []),
    ],
    /** What it really wove, whatever its counter showed. */
    picksIn: (span: Span) => {
      const stopped = sumBy(stopsIn(span), (stop) => overlap(stop, span));
      return picksDespite(stopped, span);
    },
    stateAt: (at: number) => {
      const last = lastStopBy(at);
      return { stop: last && contains(last, at) ? last : undefined, counter: counterAt(at) };
    },
  };
};

export type SimulatedLoom = ReturnType<typeof simulateLoom>;
