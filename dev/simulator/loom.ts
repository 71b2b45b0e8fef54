import { capacityOf } from '@weftwatch/domain/efficiency';
import { lengthOf, overlap, spanAt, type Span } from '@weftwatch/domain/spans';
import { DAY } from '@weftwatch/domain/time';
import { memoize, sumBy, uniq } from 'es-toolkit';

import { seededRandom } from './random';
import { drawStops, type Stop, type StopHabits } from './stops';
import { ticksIn } from './ticks';

const RESET_EVERY = 3 * DAY;

export interface LoomProfile extends StopHabits {
  code: string;
  /** While it runs. */
  picksPerMin: number;
}

/**
 * A loom whose whole life follows from its code. It keeps no state, so it can be asked about any
 * time, and after a restart it goes on where it was.
 */
export const simulateLoom = (profile: LoomProfile, planned: Stop[] = []) => {
  const { code, picksPerMin } = profile;
  const firstReset = Math.round(seededRandom(code).between(0, RESET_EVERY));
  const resetBefore = (at: number) => at - ((at - firstReset) % RESET_EVERY);

  const stopsAfterReset = memoize((startAt: number) => {
    const untilNextReset = { startAt, endAt: startAt + RESET_EVERY };
    return drawStops(seededRandom(code, startAt), profile, untilNextReset, planned);
  });

  /** Also the one that ends just as the span starts. */
  const stopsIn = ({ startAt, endAt }: Span) => {
    const resets = ticksIn({ startAt: resetBefore(startAt), endAt }, RESET_EVERY, firstReset);
    return uniq(
      resets.flatMap((reset) =>
        stopsAfterReset(reset).filter((stop) => stop.endAt >= startAt && stop.startAt < endAt),
      ),
    );
  };

  const picksDespite = (stops: Stop[], span: Span) => {
    const stopped = sumBy(stops, (stop) => overlap(stop, span));
    return Math.floor(capacityOf(picksPerMin, lengthOf(span) - stopped));
  };

  return {
    code,
    stopsIn,
    picksIn: (span: Span) => picksDespite(stopsIn(span), span),
    stateAt: (at: number) => {
      const sinceReset = { startAt: resetBefore(at), endAt: at };
      const stops = stopsAfterReset(sinceReset.startAt);
      return { stop: spanAt(stops, at), counter: picksDespite(stops, sinceReset) };
    },
  };
};

export type SimulatedLoom = ReturnType<typeof simulateLoom>;
