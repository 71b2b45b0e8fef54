import { MINUTE } from './time';

// The server and a shared device with no connection both count wrong PINs by this rule.

const MOST_TRIES = 5;
const LOCKED_FOR = 15 * MINUTE;

export interface PinTries {
  wrong: number;
  lockedUntil: number | null;
}

export const NO_TRIES: PinTries = { wrong: 0, lockedUntil: null };

export const isPinLocked = ({ lockedUntil }: PinTries, now: number) =>
  lockedUntil !== null && now < lockedUntil;

export const afterWrongPin = ({ wrong }: PinTries, now: number): PinTries =>
  wrong + 1 < MOST_TRIES
    ? { wrong: wrong + 1, lockedUntil: null }
    : { wrong: 0, lockedUntil: now + LOCKED_FOR };
