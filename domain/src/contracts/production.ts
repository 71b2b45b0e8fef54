import { z } from 'zod';

import { MAX_PICKS_PER_MIN, MIN_PICKS_PER_MIN } from '../limits';
import { problem } from '../messages/catalogue';
import { auditSchema, replaces, sourceSchema } from './corrections';
import { date, flag, id, instant, metres, name, personSchema, writeSchema } from './fields';

export const picks = z.int(problem('bad_picks')).min(0);
export const reading = z.int(problem('bad_reading')).min(0).max(999_999_999_999);

export const runMinutes = z.number(problem('bad_run_time')).min(0).max(1500);
export const stops = z.int(problem('bad_stops')).min(0).max(9999);
export const panelSpeed = z.int(problem('bad_rate')).min(MIN_PICKS_PER_MIN).max(MAX_PICKS_PER_MIN);

export const newCountSchema = writeSchema
  .extend({
    loomId: id,
    picks: picks.optional(),
    metres: metres.optional(),
    /** What the dial shows, on a loom that is counted by its counter. */
    reading: reading.optional(),
    /** Confirms a reading below the previous one: the counter went back to zero. */
    counterReset: flag.optional(),
    /** Confirms it in the other way: the counter went past its last number, such as 99999. */
    rolledOver: flag.optional(),
    shiftId: id.optional(),
    date: date.optional(),
    /** The run's picks as its author last saw them. If it now has more, the count is refused. */
    seenPicks: picks.optional(),
    /** On a gateway loom: from when it counts, if that is later than the start of the silence. */
    from: instant.optional(),
    replaces,
    /** On a closing count: what the loom's own panel shows for the run. */
    runMinutes: runMinutes.optional(),
    stops: stops.optional(),
    picksPerMin: panelSpeed.optional(),
  })
  .refine(
    (count) => {
      const amounts = [count.picks, count.metres, count.reading].filter(
        (given) => given !== undefined,
      );
      const hasPanel = count.runMinutes !== undefined && count.picksPerMin !== undefined;
      return amounts.length === 1 || (amounts.length === 0 && hasPanel);
    },
    { path: ['picks'], error: problem('one_amount') },
  )
  .refine((count) => (count.shiftId === undefined) === (count.date === undefined), {
    path: ['date'],
    error: problem('half_a_run'),
  });
export type NewCount = z.infer<typeof newCountSchema>;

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
  /** What was entered. The other amounts follow from it. */
  enteredAs: z.enum(['picks', 'metres', 'reading', 'panel']),
  /** Unrounded, on a count that was entered in metres. */
  enteredMetres: z.number().nullable(),
  runMinutes: z.number().nullable(),
  stops: z.number().nullable(),
  picksPerMin: z.number().nullable(),
  /** Who is credited with it. Together they are less than `picks` where a gateway counted the rest. */
  shares: z.array(z.object({ operator: personSchema.nullable(), picks })),
  /** Where it stands in its run: at the bell or the handover, if it was made after that. */
  countedAt: instant,
  at: instant,
  source: sourceSchema,
});
export type ProductionEntry = z.infer<typeof productionEntrySchema>;
