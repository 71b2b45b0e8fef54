import { z } from 'zod';

import { MAX_ALERT_MINUTES } from '../limits';
import { problem } from '../messages/catalogue';
import { auditSchema, replaces, sourceSchema } from './corrections';
import {
  code,
  cursor,
  flag,
  id,
  instant,
  name,
  note,
  optionalName,
  personSchema,
  writeSchema,
} from './fields';
import { stoppageKindSchema } from './stopReasons';

export const newStoppageSchema = writeSchema.extend({
  /** By default, the reason's. */
  kind: stoppageKindSchema.optional(),
  reasonId: id,
  note: note.optional(),
  /** Given for a stoppage that is already over. A replacement keeps its end unless this is `null`. */
  endAt: instant.nullish(),
  replaces,
});
export type NewStoppage = z.infer<typeof newStoppageSchema>;

/** With `id` and `at`, it is a floor write like any other and can wait in a queue. */
export const stoppageChangeSchema = writeSchema
  .extend({
    reasonId: id,
    kind: stoppageKindSchema,
    note,
    /** The reason that its author saw. If someone has given another since, the change is refused. */
    seenReasonId: id.nullable(),
  })
  .partial();
export type StoppageChange = z.infer<typeof stoppageChangeSchema>;

export const stoppagesQuerySchema = z.object({
  loomId: id.optional(),
  /** Only those that need a reason, longest first. An operator gets their own looms'. */
  unassigned: z
    .stringbool({ truthy: ['true', '1', ''], falsy: ['false', '0'], error: problem('bad_choice') })
    .optional(),
  /** With `unassigned`: only those that have lasted this long. */
  minMinutes: z.coerce
    .number<number>(problem('bad_minutes'))
    .min(0)
    .max(MAX_ALERT_MINUTES)
    .optional(),
  kind: z.literal('breakdown', problem('bad_choice')).optional(),
  /** Only those that began before this instant. */
  before: instant.optional(),
  cursor: cursor.optional(),
});
export type StoppagesQuery = z.infer<typeof stoppagesQuerySchema>;

export const newRepairSchema = writeSchema.extend({
  note: note.optional(),
  part: optionalName.optional(),
});
export type NewRepair = z.infer<typeof newRepairSchema>;

const deedSchema = z.object({ by: personSchema, at: instant }).nullable();

export const stoppageSchema = auditSchema.extend({
  id,
  loomId: id,
  loomCode: code,
  /** The shift in which it began; `null` between shifts. */
  shiftId: id.nullable(),
  operatorId: id.nullable(),
  kind: stoppageKindSchema,
  reasonId: id.nullable(),
  reasonLabel: name.nullable(),
  note,
  startAt: instant,
  endAt: instant.nullable(),
  source: sourceSchema,
  floorStopId: id.nullable(),
  /** Nobody said when it ended. */
  endGuessed: flag,
  breakdownAt: instant.nullable(),
  /** It lies inside a longer stoppage, and so adds nothing to the totals. */
  covered: flag,
  repair: z
    .object({ taken: deedSchema, repaired: deedSchema, note, part: optionalName })
    .nullable(),
});
export type Stoppage = z.infer<typeof stoppageSchema>;
