import { z } from 'zod';

import { code, id, instant, metres, optionalName, writeSchema } from './fields';

export const newBeamSchema = writeSchema.extend({
  style: optionalName.optional(),
  /** The cloth that the beam yields. */
  lengthMetres: metres.optional(),
});
export type NewBeam = z.infer<typeof newBeamSchema>;

export const loadedBeamSchema = z.object({
  id,
  loomId: id,
  style: optionalName,
  lengthMetres: metres.nullable(),
  loadedAt: instant,
});
export type LoadedBeam = z.infer<typeof loadedBeamSchema>;

export const beamSchema = loadedBeamSchema.extend({
  loomCode: code,
  metresLeft: z.number().nullable(),
  /** `null` on an idle loom, with no recent output, or beyond 92 days. */
  runOutAt: instant.nullable(),
});
export type Beam = z.infer<typeof beamSchema>;
