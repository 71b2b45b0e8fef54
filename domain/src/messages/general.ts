import { MAX_CODE_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';

export const refusals = {
  invalid_input: { status: 400, message: 'Some of the details are not valid' },
  not_signed_in: { status: 401, message: 'Sign in to continue' },
  not_allowed: { status: 403, message: 'Your role does not allow this' },
  not_found: { status: 404, message: 'That record does not exist' },
};

export const problems = {
  required: 'Fill this in',
  badId: 'Choose one from the list, by its id',
  badChoice: 'Choose one of the options',
  badInstant: 'Give a time with its zone, such as 2027-01-11T06:00:00Z',
  badDate: 'Give a date from 2000 to 2099, such as 2027-01-11',
  badCursor: 'Use the cursor from the previous page',
  badCharacters: 'Remove the characters that cannot be printed',
  nameTooLong: `Use at most ${MAX_NAME_LENGTH} characters`,
  noteTooLong: `Use at most ${MAX_NOTE_LENGTH} characters`,
  codeTooLong: `Use at most ${MAX_CODE_LENGTH} characters`,
  badMetres: 'Metres must be above 0 and at most 1,000,000',
};
