import { Big } from 'big.js';

import type { NewPayAdjustment } from '../contracts/earnings';
import { fieldRefusal } from '../refusal';

/** An adjustment's amount in the currency's decimals, and its kind. Only a bonus adds to pay. */
export const checkAdjustment = (input: NewPayAdjustment, decimals: number) => {
  const amount = new Big(input.amount).toFixed(decimals);
  if (!new Big(input.amount).eq(amount)) throw fieldRefusal('too_many_decimals', 'amount');
  const isAdded = new Big(amount).gt(0);
  const { kind = isAdded ? 'bonus' : 'deduction' } = input;
  if (isAdded !== (kind === 'bonus')) throw fieldRefusal('wrong_sign', 'amount');
  return { kind, amount };
};
