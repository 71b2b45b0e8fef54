import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { cursor, flag, id, instant, note, personSchema, writeSchema } from './fields';

export const voidSchema = writeSchema.extend({ note: note.min(1, problem('required')) });

/** The record that this one corrects. Voiding it and adding this one is a single write. */
export const replaces = id.optional();

export const loomRecordsQuerySchema = z.object({ loomId: id, cursor: cursor.optional() });
export type LoomRecordsQuery = z.infer<typeof loomRecordsQuerySchema>;

/** Who made a record, when it arrived, and who voided it. */
export const auditSchema = z.object({
  enteredBy: personSchema.nullable(),
  receivedAt: instant,
  late: flag,
  voided: z.object({ by: personSchema, at: instant, note, replacedBy: id.nullable() }).nullable(),
});
export type Audit = z.infer<typeof auditSchema>;

export const sourceSchema = z.enum(['manual', 'gateway']);
