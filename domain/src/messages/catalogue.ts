import * as accounts from './accounts';
import * as alerts from './alerts';
import * as floor from './floor';
import * as gateways from './gateways';
import * as general from './general';

/** Every way in which the server refuses a call. The app translates by the key. */
export const refusals = {
  ...general.refusals,
  ...accounts.refusals,
  ...floor.refusals,
  ...gateways.refusals,
  ...alerts.refusals,
};

/** What can be wrong with one field. Each sentence is unique, so the app can find its key. */
export const problems = {
  ...general.problems,
  ...accounts.problems,
  ...floor.problems,
  ...gateways.problems,
  ...alerts.problems,
};

export type RefusalCode = keyof typeof refusals;
