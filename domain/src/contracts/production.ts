import { z } from 'zod';

import { problems } from '../messages/floor';
import { sourceSchema, trailSchema } from './corrections';
import { cursor, date, flag, id, instant, metres, name, writeSchema } from './fields';

export const picks = z.int(problems.badPicks).min(0);
export const reading = z.int(problems.badReading).min(0).max(999_999_999_999);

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
    { path: ['picks'], error: problems.oneAmount },
  )
  .refine((count) => (count.shiftId === undefined) === (count.date === undefined), {
    path: ['date'],
    error: problems.halfARun,
  });
export type NewCount = z.infer<typeof newCountSchema>;

export const productionQuerySchema = z.object({ loomId: id, cursor: cursor.optional() });
export type ProductionQuery = z.infer<typeof productionQuerySchema>;

export const productionEntrySchema = trailSchema.extend({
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
