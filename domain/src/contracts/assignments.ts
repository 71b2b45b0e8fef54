import { z } from 'zod';

import { flag, id, instant, name } from './fields';
import { loomIds } from './looms';
import { runNameSchema } from './shifts';

export const assignmentChangeSchema = runNameSchema.extend({
  loomIds,
  /** `null` leaves the looms with no operator. */
  operatorId: id.nullable(),
  /** Holds from this date until it is changed. Otherwise it is for this date alone. */
  repeat: flag.optional(),
  /** The instant of a handover. Otherwise it covers the whole run. */
  from: instant.optional(),
});
export type AssignmentChange = z.infer<typeof assignmentChangeSchema>;

/** Who has a loom in one run, after any handover. Looms with no operator are not listed. */
export const assignmentSchema = runNameSchema.extend({
  id,
  loomId: id,
  operatorId: id,
  operatorName: name,
  repeat: flag,
  from: instant.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;
