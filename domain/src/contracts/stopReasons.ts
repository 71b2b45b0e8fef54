import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { alertRulesSchema } from './alerts';
import { flag, id, name, optionalCode } from './fields';

export const stoppageKindSchema = z.enum(['stop', 'breakdown'], problem('bad_choice'));
export type StoppageKind = z.infer<typeof stoppageKindSchema>;

export const newStopReasonSchema = z.object({
  label: name,
  kind: stoppageKindSchema.optional(),
  /** What a gateway sends as `stopCode`. Controllers often number their codes. */
  code: z
    .union([optionalCode, z.int32().transform(String)], problem('code_too_long'))
    .nullable()
    .optional(),
  /** How long a stop for this reason lasts before it alerts. By default, as in the alert rules. */
  stopMinutes: alertRulesSchema.shape.stopMinutes.nullable().optional(),
  active: flag.optional(),
});
export type NewStopReason = z.infer<typeof newStopReasonSchema>;

export const stopReasonChangeSchema = newStopReasonSchema.partial();
export type StopReasonChange = z.infer<typeof stopReasonChangeSchema>;

export const stopReasonSchema = newStopReasonSchema
  .required()
  .extend({ id, code: z.string().nullable() });
export type StopReason = z.infer<typeof stopReasonSchema>;
