import { z } from 'zod';

import { id, instant, name } from './fields';

export const factorySchema = z.object({
  id,
  name,
  timeZone: z.string(),
  targetEfficiencyPct: z.number(),
  createdAt: instant,
});
export type Factory = z.infer<typeof factorySchema>;
