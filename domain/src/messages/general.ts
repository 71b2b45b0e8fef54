import {
  MAX_CODE_LENGTH,
  MAX_HANDOVER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RANGE_DAYS,
} from '../limits';

export const refusals = {
  invalid_input: { status: 400, message: 'Some of the details are not valid' },
  not_signed_in: { status: 401, message: 'Sign in to continue' },
  not_allowed: { status: 403, message: 'Your role does not allow this' },
  not_found: { status: 404, message: 'That record does not exist' },
  unreadable_request: { status: 400, message: 'The request could not be read. Send JSON in UTF-8' },
  https_required: { status: 403, message: 'This server takes only encrypted connections' },
  factory_full: { status: 409, message: 'That is more than a factory can have' },
  body_too_large: { status: 413, message: 'Send at most 1 MB in one request' },
  too_many_tries: { status: 429, message: 'Too many tries. Wait a while and try again' },
  server_error: { status: 500, message: 'The server failed to do this' },
  unavailable: { status: 503, message: 'The server cannot reach its database. Try again shortly' },
};

export const problems = {
  required: 'Fill this in',
  bad_id: 'Choose one from the list, by its id',
  bad_choice: 'Choose one of the options',
  bad_instant: 'Give a time with its zone, such as 2027-01-11T06:00:00Z',
  bad_date: 'Give a date from 2000 to 2099, such as 2027-01-11',
  bad_cursor: 'Use the cursor from the previous page',
  bad_characters: 'Remove the characters that cannot be printed',
  name_too_long: `Use at most ${MAX_NAME_LENGTH} characters`,
  note_too_long: `Use at most ${MAX_NOTE_LENGTH} characters`,
  handover_too_long: `Use at most ${MAX_HANDOVER_LENGTH} characters`,
  code_too_long: `Use at most ${MAX_CODE_LENGTH} characters`,
  range_backwards: 'The last date must not be before the first',
  range_too_long: `Choose at most ${MAX_RANGE_DAYS} days`,
  bad_metres: 'Metres must be above 0 and at most 1,000,000',
};
