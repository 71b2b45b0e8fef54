import type { UtcOffset } from '@weftwatch/domain/contracts/floor';
import { MINUTE, toIso } from '@weftwatch/domain/time';

export type Instant = number | string;

const toMs = (at: Instant) => (typeof at === 'string' ? Date.parse(at) : at);

/** The factory's wall clock, wherever the phone is, from the offsets that the server sent. */
export const factoryTime = (offsets: readonly UtcOffset[]) => {
  const offsetAt = (at: number) => {
    const latest = offsets.filter(({ from }) => Date.parse(from) <= at).pop() ?? offsets[0];
    return (latest?.minutes ?? 0) * MINUTE;
  };
  const wallClock = (at: Instant) => toIso(toMs(at) + offsetAt(toMs(at)));

  return {
    /** `YYYY-MM-DD`. */
    dateOf: (at: Instant) => wallClock(at).slice(0, 10),
    /** `HH:mm`. */
    timeOf: (at: Instant) => wallClock(at).slice(11, 16),
    instantOf: (date: string, time: string) => {
      const asUtc = Date.parse(`${date}T${time}:00Z`);
      return asUtc - offsetAt(asUtc - offsetAt(asUtc));
    },
  };
};
