import { z } from 'zod';

import { beamSchema } from './beams';
import { code, id, instant, name } from './fields';
import { handoverNoteSchema } from './handoverNotes';
import { missingCountSchema, rankedLoomSchema, summarySchema } from './reports';
import { runNameSchema, shiftRunSchema } from './shifts';

export const briefSchema = summarySchema.extend({
  shift: shiftRunSchema,
  previous: runNameSchema.nullable(),
  /** The next run, once it has ended. */
  next: runNameSchema.nullable(),
  /** The mean of that shift's last seven runs before it, or of as many as wove anything. */
  usual: z
    .object({ runs: z.number(), metres: z.number(), efficiencyPct: z.number().nullable() })
    .nullable(),
  /** The five that lost the most metres, most first. */
  worstLooms: z.array(rankedLoomSchema),
  /** These two are as of now. A beam is due within 24 hours. */
  openBreakdowns: z.array(z.object({ loomId: id, code, since: instant, reason: name.nullable() })),
  beamsDue: z.array(beamSchema),
  missingCounts: z.array(missingCountSchema),
  /** How many other rows of "To check" concern this run. */
  otherDoubts: z.number(),
  notes: z.array(handoverNoteSchema),
});
export type Brief = z.infer<typeof briefSchema>;

/** How much waits for a supervisor in each list. */
export const toDoSchema = z.object({ reasons: z.number(), checks: z.number(), beams: z.number() });
export type ToDo = z.infer<typeof toDoSchema>;
