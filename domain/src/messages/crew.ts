import {
  JOIN_CODE_DIGITS,
  MAX_OPERATORS_AT_ONCE,
  MAX_PIN_DIGITS,
  MAX_RANGE_DAYS,
  MIN_PIN_DIGITS,
} from '../limits';

export const refusals = {
  bad_join_code: { status: 400, message: 'That code is wrong, used or expired. Ask for a new one' },
  too_far_ahead: { status: 400, message: 'Swaps are planned up to a year ahead' },
  wrong_pin: { status: 401, message: 'Wrong PIN' },
  device_revoked: { status: 401, message: 'This device is no longer shared' },
  has_password: { status: 409, message: 'This person signs in with their e-mail and password' },
  needs_password: { status: 409, message: 'Add an e-mail first: this role needs a password' },
  only_operators: { status: 409, message: 'Only an active operator can have a join code or a PIN' },
  duplicate_staff_number: { status: 409, message: 'Someone else has this staff number' },
  stays_revoked: { status: 409, message: 'A revoked device cannot come back. Share it again' },
  entries_waiting: {
    status: 409,
    message: 'Entries on this device have not been sent. Send or discard them first',
  },
  pin_locked: {
    status: 429,
    message: 'Too many wrong PINs. Wait 15 minutes, or ask for a new PIN',
  },
};

export const problems = {
  bad_join_code: `The code has ${JOIN_CODE_DIGITS} digits`,
  bad_pin: `Use ${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits`,
  no_names: 'Give at least one name',
  too_many_names: `Add at most ${MAX_OPERATORS_AT_ONCE} names at once`,
  bad_rotation: 'Choose two or more different shifts',
  bad_days: `Use a whole number of days from 1 to ${MAX_RANGE_DAYS}`,
};
