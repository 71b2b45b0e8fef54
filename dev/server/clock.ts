import type { Clock } from '../../server/src/services';

interface HeldClock extends Clock {
  /** Holds the clock at an instant, or with `null` lets it follow the system's again. */
  hold(at: number | null): void;
}

/** Uptime grows whenever this clock moves forward, by running or by being moved. */
export const heldClock = (startAt: number | null = null): HeldClock => {
  let heldAt = startAt;
  const now = () => heldAt ?? Date.now();
  let upSince = now();

  return {
    now,
    uptime: () => now() - upSince,
    hold: (at) => {
      const before = now();
      heldAt = at;
      upSince -= Math.max(0, before - now());
    },
  };
};
