import { MAX_ALERT_MINUTES } from '../limits';

export const refusals = {
  not_a_fitter: { status: 403, message: 'Only a fitter, a supervisor or a manager can do this' },
  not_a_breakdown: { status: 409, message: 'That stoppage is not a breakdown' },
  alert_moved_on: { status: 409, message: 'The alert has moved on, and cannot move back' },
};

export const problems = {
  bad_minutes: `Use a whole number of minutes from 1 to ${MAX_ALERT_MINUTES}`,
};
