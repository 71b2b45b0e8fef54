import { overlap, type Span } from '@weftwatch/domain/spans';
import { HOUR, MINUTE } from '@weftwatch/domain/time';
import { sortBy } from 'es-toolkit';

import type { Random } from './random';

/** What a loom's controller calls its stops. */
export const stopCodes = {
  weftBreak: '11',
  warpBreak: '12',
  selvedge: '13',
  packageChange: '14',
  clothDoffing: '21',
  warpTangle: '22',
  mechanical: '31',
  electrical: '32',
  waterPump: '33',
} as const;

export interface Stop extends Span {
  /** A loom that is `off` has no power, so it reports nothing. */
  status: 'stopped' | 'breakdown' | 'off';
  code?: string;
  /** Stopped by its button, so that the controller cannot know why. */
  byHand?: boolean;
}

export interface StopHabits {
  stopsPerHour: number;
  shareByHand: number;
}

const { weftBreak, warpBreak, selvedge, packageChange, clothDoffing, warpTangle } = stopCodes;
const { mechanical, electrical, waterPump } = stopCodes;

// A code is listed more often the more common it is.
const shortStop = {
  status: 'stopped',
  minutes: [1, 5],
  codes: [
    weftBreak,
    weftBreak,
    weftBreak,
    weftBreak,
    warpBreak,
    warpBreak,
    selvedge,
    packageChange,
  ],
} as const;
const longStop = {
  status: 'stopped',
  minutes: [6, 18],
  codes: [clothDoffing, clothDoffing, warpTangle],
} as const;
const breakdown = {
  status: 'breakdown',
  minutes: [20, 100],
  codes: [mechanical, mechanical, electrical, waterPump],
} as const;

const MEAN_STOP = 3.3 * MINUTE;

const kindOfStop = (random: Random) => {
  if (random.chance(0.003)) return breakdown;
  return random.chance(0.012) ? longStop : shortStop;
};

/** A loom's stops in a span, in time order. Chance stops give way to the planned ones. */
export const drawStops = (random: Random, habits: StopHabits, span: Span, planned: Stop[]) => {
  const meanRun = HOUR / habits.stopsPerHour - MEAN_STOP;
  const stopAfter = (runningSince: number): Stop => {
    const { status, minutes, codes } = kindOfStop(random);
    const startAt = runningSince + Math.round(meanRun * random.between(0.1, 1.9));
    const endAt = startAt + Math.round(random.between(minutes[0], minutes[1]) * MINUTE);
    const byHand = random.chance(habits.shareByHand);
    return { startAt, endAt, status, code: random.pick(codes), byHand };
  };

  const stops = planned.filter((stop) => overlap(stop, span) > 0);
  for (let stop = stopAfter(span.startAt); stop.endAt < span.endAt; stop = stopAfter(stop.endAt)) {
    if (planned.every((other) => overlap(other, stop) === 0)) stops.push(stop);
  }
  return sortBy(stops, ['startAt']);
};
