import { DAY, MINUTE } from './time';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;
export const MAX_HANDOVER_LENGTH = 600;
export const MAX_CODE_LENGTH = 12;

export const MIN_PICKS_PER_MIN = 50;
export const MAX_PICKS_PER_MIN = 2000;
export const MAX_PICKS_PER_METRE = 100_000;
export const MAX_METRES = 1_000_000;
export const MAX_LOOMS_AT_ONCE = 5000;
/** Reports sum one column per reason, retired ones included. */
export const MAX_STOP_REASONS = 200;

/** Of each of these a factory may have so many, retired ones included. */
export const MAX_IN_FACTORY = {
  looms: 10_000,
  shifts: 100,
  members: 10_000,
  gateways: 10_000,
  styles: 5000,
  devices: 2000,
  defectTypes: 500,
};
export const MAX_SOCKETS_OF_PERSON = 20;
/** "Needs a reason" starts with the stops that are at least this long. */
export const REASON_WANTED_MINUTES = 2;
export const MAX_RANGE_DAYS = 92;
export const PAGE_SIZE = 50;
export const MAX_MISSING_COUNTS = 500;

/** How far a device's clock may run ahead of the server's. */
export const MAX_CLOCK_LEAD = 2 * MINUTE;
/** Anything later was stamped while the server's own clock was ahead. */
export const latestBelievable = (now: number) => now + 2 * MAX_CLOCK_LEAD;
export const MAX_OPERATOR_WRITE_AGE = 7 * DAY;
export const MAX_WRITE_AGE = MAX_RANGE_DAYS * DAY;

/** Counters are read after the bell or a handover, so an operator may count for this long after. */
export const COUNT_GRACE = 60 * MINUTE;

/** A count made in this last part of its run, or after it, is a closing count. */
export const CLOSING_TIME = 10 * MINUTE;

/** Above this share of its capacity, a run's count is doubtful. */
export const MOST_LIKELY_PCT = 105;

/** A record that took longer than this to arrive is marked as late in lists. */
export const LATE_AFTER = 5 * MINUTE;

export const MAX_READINGS = 5000;
export const MAX_BODY_BYTES = 1024 * 1024;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_DIGITS = 8;
export const JOIN_CODE_DIGITS = 10;
export const JOIN_CODE_LIFE = 15 * MINUTE;
export const MIN_PIN_DIGITS = 4;
export const MAX_PIN_DIGITS = 6;
export const MAX_OPERATORS_AT_ONCE = 500;

export const MAX_ALERT_MINUTES = 1440;

/** The to-do line counts no further. */
export const MAX_TO_DO = 1000;
