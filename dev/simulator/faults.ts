import type { Span } from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';

import { seededRandom } from './random';
import { ticksIn } from './ticks';

const FAULT_EVERY = 40 * MINUTE;
const FAULT_LASTS = 6 * MINUTE;

/** What a cheap counter shows during each of its faults, given its last true value. */
const wrongValues = {
  glitch: () => 0,
  jump: (last: number) => last + 50_000_000,
  oldValue: (last: number) => Math.floor(last / 2),
  asleep: () => 65_535,
  stale: (last: number) => last,
};

export type CounterFault = keyof typeof wrongValues;
export const counterFaults = Object.keys(wrongValues) as CounterFault[];

const offsetOf = (code: string) => Math.round(seededRandom('faults', code).between(0, FAULT_EVERY));

/** When a faulty counter's faults begin and end. */
export const faultEdgesIn = (code: string, span: Span) =>
  [0, FAULT_LASTS].flatMap((after) => ticksIn(span, FAULT_EVERY, offsetOf(code) + after));

/** A counter that now and then has one of these faults. `trueValueAt` is what it ought to show. */
export const faultyCounter = (
  code: string,
  faults: CounterFault[],
  trueValueAt: (at: number) => number,
) => {
  const offset = offsetOf(code);
  return (at: number) => {
    const sinceStart = (at - offset) % FAULT_EVERY;
    const fault =
      sinceStart < FAULT_LASTS &&
      faults.length > 0 &&
      seededRandom(code, at - sinceStart).pick(faults);
    return fault ? wrongValues[fault](trueValueAt(at - sinceStart)) : trueValueAt(at);
  };
};
