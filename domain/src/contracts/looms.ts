import { z } from 'zod';

import {
  MAX_LOOMS_AT_ONCE,
  MAX_PICKS_PER_METRE,
  MAX_PICKS_PER_MIN,
  MIN_PICKS_PER_MIN,
} from '../limits';
import { problem } from '../messages/catalogue';
import { auditSchema, replaces } from './corrections';
import { code, flag, id, instant, name, optionalName, writeSchema } from './fields';

export const loomStatusSchema = z.enum(['running', 'stopped', 'breakdown', 'idle', 'offline']);
export type LoomStatus = z.infer<typeof loomStatusSchema>;

export const loomIds = z
  .array(id, problem('no_looms'))
  .min(1)
  .max(MAX_LOOMS_AT_ONCE, problem('too_many_looms'));

export const counterMultipliers = [1, 100, 1000] as const;

export const newLoomSchema = z.object({
  code,
  hall: optionalName.optional(),
  ratedPicksPerMin: z.int(problem('bad_rate')).min(MIN_PICKS_PER_MIN).max(MAX_PICKS_PER_MIN),
  picksPerMetre: z.number(problem('bad_density')).min(1).max(MAX_PICKS_PER_METRE),
  gatewayId: id.nullable().optional(),
  /** Set on a loom that is counted by reading its counter: the picks in one step of the dial. */
  counterMultiplier: z.literal(counterMultipliers, problem('bad_choice')).nullable().optional(),
  /** Its closing count is copied from its panel: run time, stops and speed. */
  countedByPanel: flag.optional(),
  retired: flag.optional(),
});
export type NewLoom = z.infer<typeof newLoomSchema>;

/** Several looms that differ only in their code. All are added, or none. */
export const newLoomsSchema = newLoomSchema.omit({ code: true }).extend({
  codes: z
    .array(code, problem('no_looms'))
    .min(1)
    .max(MAX_LOOMS_AT_ONCE, problem('too_many_looms')),
});
export type NewLooms = z.infer<typeof newLoomsSchema>;

export const loomChangeSchema = newLoomSchema.partial();
export type LoomChange = z.infer<typeof loomChangeSchema>;

export const loomSchema = newLoomSchema.required().extend({
  id,
  factoryId: id,
  styleId: id.nullable(),
  status: loomStatusSchema,
  statusSince: instant,
});
export type Loom = z.infer<typeof loomSchema>;

export const newStatusSchema = writeSchema.extend({
  status: z.enum(['idle', 'running'], problem('bad_choice')),
  /** Given for idle time that is already over. A replacement keeps its end unless this is `null`. */
  endAt: instant.nullish(),
  replaces,
});
export type NewStatus = z.infer<typeof newStatusSchema>;

export const statusChangeSchema = newStatusSchema
  .pick({ id: true, at: true, status: true })
  .required()
  .extend({ loomId: id });

export const idlePeriodSchema = auditSchema.extend({
  id,
  loomId: id,
  startAt: instant,
  endAt: instant.nullable(),
});
export type IdlePeriod = z.infer<typeof idlePeriodSchema>;

export const hallChangeSchema = z.object({ hall: name, name });
export type HallChange = z.infer<typeof hallChangeSchema>;
