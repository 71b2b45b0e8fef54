import * as accounts from './accounts';
import * as alerts from './alerts';
import * as crew from './crew';
import * as earnings from './earnings';
import * as floor from './floor';
import * as gateways from './gateways';
import * as general from './general';

/** Every way in which the server refuses a call. The app translates by the key. */
export const refusals = {
  ...general.refusals,
  ...accounts.refusals,
  ...crew.refusals,
  ...earnings.refusals,
  ...floor.refusals,
  ...gateways.refusals,
  ...alerts.refusals,
};

/** What can be wrong with one field. The app translates these by the key too. */
export const problems = {
  ...general.problems,
  ...accounts.problems,
  ...crew.problems,
  ...earnings.problems,
  ...floor.problems,
  ...gateways.problems,
  ...alerts.problems,
};

export type RefusalCode = keyof typeof refusals;
export type ProblemCode = keyof typeof problems;

/** A contract gives zod a problem's code in place of a message. This checks its spelling. */
export const problem = (code: ProblemCode) => code;

export const isProblemCode = (code: string): code is ProblemCode => code in problems;
export const isRefusalCode = (code: string): code is RefusalCode => code in refusals;
