import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { auditSchema, sourceSchema } from './corrections';
import { cursor, date, flag, id, instant, metres, name, writeSchema } from './fields';

export const picks = z.int(problem('bad_picks')).min(0);
export const reading = z.int(problem('bad_reading')).min(0).max(999_999_999_999);

export const newCountSchema = writeSchema
  .extend({
    loomId: id,
    picks: picks.optional(),
    metres: metres.optional(),
    /** What the dial shows, on a loom that is counted by its counter. */
    reading: reading.optional(),
    /** Confirms a reading below the previous one: the counter went back to zero. */
    counterReset: flag.optional(),
    shiftId: id.optional(),
    date: date.optional(),
  })
  .refine(
    (count) =>
      [count.picks, count.metres, count.reading].filter((given) => given !== undefined).length ===
      1,
    { path: ['picks'], error: problem('one_amount') },
  )
  .refine((count) => (count.shiftId === undefined) === (count.date === undefined), {
    path: ['date'],
    error: problem('half_a_run'),
  });
export type NewCount = z.infer<typeof newCountSchema>;

export const productionQuerySchema = z.object({ loomId: id, cursor: cursor.optional() });
export type ProductionQuery = z.infer<typeof productionQuerySchema>;

export const productionEntrySchema = auditSchema.extend({
  id,
  loomId: id,
  shiftId: id,
  shiftName: name,
  date,
  operatorId: id.nullable(),
  picks,
  metres: z.number(),
  reading: reading.nullable(),
  /** A loom's first reading, which counts nothing. */
  baseline: flag,
  at: instant,
  source: sourceSchema,
});
export type ProductionEntry = z.infer<typeof productionEntrySchema>;
