import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { id, instant, name } from './fields';
import { languageSchema } from './members';

export const newFactorySchema = z.object({
  name,
  timeZone: name,
  targetEfficiencyPct: z.number(problem('bad_target')).min(1).max(100),
});
export type NewFactory = z.infer<typeof newFactorySchema>;

/** An ISO 4217 code. It can be changed until the first piece rate. */
export const currency = z.string(problem('bad_currency')).trim().toUpperCase().length(3);

/** The time zone is fixed: every stored date depends on it. */
export const factoryChangeSchema = newFactorySchema
  .omit({ timeZone: true })
  .extend({ currency })
  .partial();
export type FactoryChange = z.infer<typeof factoryChangeSchema>;

export const factorySchema = newFactorySchema.extend({ id, currency, createdAt: instant });
export type Factory = z.infer<typeof factorySchema>;

export const timeZoneSchema = z.object({
  id: z.string(),
  offsetMinutes: z.number(),
  /** Its country, cities and abbreviation, by which people search for it. */
  otherNames: z.array(z.string()),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const starterRequestSchema = z.object({
  list: z.enum(['stopReasons', 'defectTypes', 'twoShifts', 'threeShifts'], problem('bad_choice')),
  /** The language in which the names are stored, and so exported. English unless given. */
  language: languageSchema.optional(),
});
export type StarterRequest = z.infer<typeof starterRequestSchema>;
export type StarterList = StarterRequest['list'];
