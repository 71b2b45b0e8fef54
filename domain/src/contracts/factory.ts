import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { id, instant, name } from './fields';

export const newFactorySchema = z.object({
  name,
  timeZone: name,
  targetEfficiencyPct: z.number(problem('bad_target')).min(1).max(100),
});
export type NewFactory = z.infer<typeof newFactorySchema>;

/** The time zone is fixed: every stored date depends on it. */
export const factoryChangeSchema = newFactorySchema.omit({ timeZone: true }).partial();
export type FactoryChange = z.infer<typeof factoryChangeSchema>;

export const factorySchema = newFactorySchema.extend({ id, createdAt: instant });
export type Factory = z.infer<typeof factorySchema>;

export const timeZoneSchema = z.object({ id: z.string(), offsetMinutes: z.number() });
export type TimeZone = z.infer<typeof timeZoneSchema>;
