import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { flag, instant, note, personSchema, writeSchema } from './fields';

export const voidSchema = writeSchema.extend({ note: note.min(1, problem('required')) });
export type VoidRequest = z.infer<typeof voidSchema>;

/** Who made a record, when it arrived, and who voided it. */
export const auditSchema = z.object({
  enteredBy: personSchema.nullable(),
  receivedAt: instant,
  late: flag,
  voided: z.object({ by: personSchema, at: instant, note }).nullable(),
});
export type Audit = z.infer<typeof auditSchema>;

export const sourceSchema = z.enum(['manual', 'gateway']);
