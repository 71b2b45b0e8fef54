import { z } from 'zod';

import { id, instant } from './fields';

export const alertSchema = z.object({
  id,
  type: z.enum(['stoppage', 'breakdown', 'quality', 'offline']),
  loomId: id,
  message: z.string(),
  state: z.enum(['open', 'acknowledged', 'resolved']),
  createdAt: instant,
  ackBy: id.nullable(),
  resolvedAt: instant.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;
