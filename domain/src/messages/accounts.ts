import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, RESET_CODE_DIGITS } from '../limits';

export const refusals = {
  wrong_password: { status: 400, message: 'That is not your current password' },
  bad_reset_code: {
    status: 400,
    message: 'That code is wrong, used or expired. Ask for a new one',
  },
  bad_invite: { status: 400, message: 'That invite is wrong, used or expired. Ask for a new one' },
  unknown_time_zone: { status: 400, message: 'Choose a time zone such as Asia/Kolkata' },
  wrong_details: { status: 401, message: 'Wrong e-mail or password' },
  no_factory: { status: 403, message: 'Create a factory or accept an invite first' },
  sign_up_closed: {
    status: 403,
    message: 'Sign-up is closed on this server. Ask your manager for an invite',
  },
  email_taken: { status: 409, message: 'An account with this e-mail already exists' },
  already_in_factory: { status: 409, message: 'This account already belongs to a factory' },
  already_member: { status: 409, message: 'This person is already a member' },
  last_manager: { status: 409, message: 'At least one manager must remain' },
};

export const problems = {
  bad_email: 'Give an e-mail address, such as name@example.com',
  bad_password: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
  bad_reset_code: `The code has ${RESET_CODE_DIGITS} digits`,
  bad_target: 'Use a percentage from 1 to 100',
  bad_push_token: 'Give the token that the device was issued',
};
