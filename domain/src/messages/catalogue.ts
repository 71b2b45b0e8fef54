import * as accounts from './accounts';
import * as alerts from './alerts';
import * as beams from './beams';
import * as floor from './floor';
import * as gateways from './gateways';
import * as general from './general';
import * as reports from './reports';
import * as transport from './transport';

/** Every way in which the server refuses a call. The app translates by the key. */
export const refusals = {
  ...general.refusals,
  ...transport.refusals,
  ...accounts.refusals,
  ...floor.refusals,
  ...gateways.refusals,
  ...alerts.refusals,
  ...reports.refusals,
  ...beams.refusals,
};

/** What can be wrong with one field. Each sentence is unique, so the app can find its key. */
export const problems = {
  ...general.problems,
  ...transport.problems,
  ...accounts.problems,
  ...floor.problems,
  ...gateways.problems,
  ...alerts.problems,
  ...reports.problems,
  ...beams.problems,
};

export type RefusalCode = keyof typeof refusals;
export type ProblemKey = keyof typeof problems;
