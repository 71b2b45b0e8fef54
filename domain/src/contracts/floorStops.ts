import { z } from 'zod';

import { code, flag, id, instant, name, note, optionalName } from './fields';
import { newStoppageSchema } from './stoppages';
import { stoppageKindSchema } from './stopReasons';

/** Stops one hall, or without `hall` the whole floor. */
export const newFloorStopSchema = newStoppageSchema.extend({ hall: optionalName.optional() });
export type NewFloorStop = z.infer<typeof newFloorStopSchema>;

export const floorStopSchema = z.object({
  id,
  hall: optionalName.nullable(),
  reasonId: id,
  reasonLabel: name,
  startAt: instant,
  endAt: instant.nullable(),
  kind: stoppageKindSchema,
  note,
  voided: flag,
  /** The looms that it still keeps stopped. */
  openLoomIds: z.array(id),
});
export type FloorStop = z.infer<typeof floorStopSchema>;

export const floorStopResultSchema = floorStopSchema.extend({
  stopped: z.array(z.object({ loomId: id, code })),
  skipped: z.array(z.object({ loomId: id, code, status: z.enum(['idle', 'stopped']) })),
});
export type FloorStopResult = z.infer<typeof floorStopResultSchema>;
