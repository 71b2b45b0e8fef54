import { MAX_ALERT_MINUTES } from '../limits';

export const refusals = {
  alert_moved_on: { status: 409, message: 'The alert has moved on, and cannot move back' },
};

export const problems = {
  bad_minutes: `Use a whole number of minutes from 1 to ${MAX_ALERT_MINUTES}`,
};
