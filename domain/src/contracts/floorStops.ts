import { z } from 'zod';

import { code, id, instant, name, optionalName } from './fields';
import { newStoppageSchema } from './stoppages';

/** Stops one hall, or without `hall` the whole floor. The kind defaults to the reason's. */
export const newFloorStopSchema = newStoppageSchema
  .partial({ kind: true })
  .extend({ hall: optionalName.optional() });
export type NewFloorStop = z.infer<typeof newFloorStopSchema>;

export const floorStopSchema = z.object({
  id,
  hall: optionalName.nullable(),
  reasonId: id,
  reasonLabel: name,
  startAt: instant,
  endAt: instant.nullable(),
  /** The looms that it still holds stopped. */
  openLoomIds: z.array(id),
});
export type FloorStop = z.infer<typeof floorStopSchema>;

export const floorStopResultSchema = floorStopSchema.extend({
  stopped: z.array(z.object({ loomId: id, code })),
  skipped: z.array(z.object({ loomId: id, code, status: z.enum(['idle', 'stopped']) })),
});
export type FloorStopResult = z.infer<typeof floorStopResultSchema>;
