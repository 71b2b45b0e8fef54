import { z } from 'zod';

import { problems } from '../messages/general';
import { flag, instant, note, personSchema, writeSchema } from './fields';

export const voidSchema = writeSchema.extend({ note: note.min(1, problems.required) });
export type VoidRequest = z.infer<typeof voidSchema>;

/** Who made a record, when it arrived, and who voided it. */
export const trailSchema = z.object({
  enteredBy: personSchema.nullable(),
  receivedAt: instant,
  late: flag,
  voided: z.object({ by: personSchema, at: instant, note }).nullable(),
});
export type Trail = z.infer<typeof trailSchema>;

export const sourceSchema = z.enum(['manual', 'gateway']);
