import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { auditSchema } from './corrections';
import { date, id, instant, name, note } from './fields';
import { languageSchema } from './members';
import { dateRangeSchema } from './reports';
import { runNameSchema } from './shifts';

// Money is a decimal string from end to end, since a float gets some wages wrong.
const money = z.string();

const per = z.enum(['metre', 'thousandPicks'], problem('bad_choice'));

export const newPieceRateSchema = z.object({
  /** `null` for the default, which holds for any style without a rate of its own. */
  styleId: id.nullable(),
  per,
  amount: z
    .string(problem('bad_piece_rate'))
    .trim()
    .regex(/^\d{1,8}(\.\d{1,4})?$/),
  from: date,
});
export type NewPieceRate = z.infer<typeof newPieceRateSchema>;

export const pieceRateSchema = newPieceRateSchema.extend({ id });
export type PieceRate = z.infer<typeof pieceRateSchema>;

export const newPayAdjustmentSchema = z.object({
  id,
  operatorId: id,
  date,
  /** Negative for an advance or a deduction. */
  amount: z
    .string(problem('bad_amount'))
    .trim()
    .regex(/^-?\d{1,10}(\.\d{1,4})?$/)
    .regex(/[1-9]/),
  /** By default a bonus or, with a negative amount, a deduction. */
  kind: z.enum(['advance', 'deduction', 'bonus'], problem('bad_choice')).optional(),
  note: note.min(1, problem('required')),
});
export type NewPayAdjustment = z.infer<typeof newPayAdjustmentSchema>;

const adjustmentLineSchema = z.object({
  id,
  /** A `debt` is what the operator still owed when the period before was closed. */
  kind: z.enum(['advance', 'deduction', 'bonus', 'debt']),
  date,
  amount: money,
  note,
});

export const payAdjustmentSchema = adjustmentLineSchema.extend({
  operatorId: id,
  ...auditSchema.shape,
});
export type PayAdjustment = z.infer<typeof payAdjustmentSchema>;

const workLineSchema = z.object({
  kind: z.literal('work'),
  styleId: id.nullable(),
  styleName: name.nullable(),
  picks: z.number(),
  metres: z.string(),
  /** Metres, or thousands of picks, to two decimals. */
  quantity: z.string(),
  per,
  /** These two are `null` on work that has no rate. */
  rate: money.nullable(),
  amount: money.nullable(),
});
export type WorkLine = z.infer<typeof workLineSchema>;

const carriedLineSchema = z.object({
  kind: z.literal('carried'),
  date,
  /** The closed period that has changed since. */
  period: z.object({ from: date, to: date }),
  causes: z.array(z.enum(['counts', 'style', 'rate', 'adjustment'])),
  /** What that period came to before the change, and what it comes to now. */
  was: money,
  now: money,
  amount: money,
});
export type CarriedLine = z.infer<typeof carriedLineSchema>;

const payLineSchema = z.union([workLineSchema, carriedLineSchema, adjustmentLineSchema]);
export type PayLine = z.infer<typeof payLineSchema>;

const shiftWorkSchema = runNameSchema.extend({
  shiftName: name,
  picks: z.number(),
  metres: z.string(),
});

/** Each shift is rounded on its own, so these may differ a little from the lines, which are what is paid. */
const shiftPaySchema = shiftWorkSchema.extend({ amount: money.nullable() });
export type ShiftPay = z.infer<typeof shiftPaySchema>;

const slipSchema = z.object({
  operatorId: id,
  name: z.string(),
  staffNumber: z.string(),
  language: languageSchema,
  metres: z.string(),
  /** The sum of the lines. */
  amount: money,
  lines: z.array(payLineSchema),
  /** Only when one operator is asked for. */
  shifts: z.array(shiftPaySchema).optional(),
});
export type Slip = z.infer<typeof slipSchema>;

export const earningsQuerySchema = dateRangeSchema.safeExtend({ operatorId: id.optional() });
export type EarningsQuery = z.infer<typeof earningsQuerySchema>;

export const earningsSchema = z.object({
  from: date,
  to: date,
  /** `overlapping`: some of these dates are closed, so this is a fresh calculation that carries nothing. */
  state: z.enum(['open', 'closed', 'overlapping']),
  currency: z.string(),
  amount: money,
  operators: z.array(slipSchema),
  /** The work that nobody is credited with. An operator gets none of it. */
  withoutOperator: z.array(shiftWorkSchema),
});
export type Earnings = z.infer<typeof earningsSchema>;

export const newPayPeriodSchema = dateRangeSchema.safeExtend({
  /** Whether each slip that comes to less than nothing becomes a `debt` in the next period. */
  carryDebts: z.boolean(problem('bad_choice')).optional(),
});
export type NewPayPeriod = z.infer<typeof newPayPeriodSchema>;

export const payPeriodSchema = z.object({ id, from: date, to: date, closedAt: instant });
export type PayPeriod = z.infer<typeof payPeriodSchema>;
