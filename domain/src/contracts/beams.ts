import { z } from 'zod';

import { auditSchema, replaces } from './corrections';
import { code, id, instant, metres, optionalName, writeSchema } from './fields';

export const newBeamSchema = writeSchema.extend({
  styleId: id.optional(),
  /** In place of `styleId`: it finds the style of that name, or adds one with the loom's density. */
  style: optionalName.optional(),
  number: optionalName.optional(),
  warpLot: optionalName.optional(),
  /** The cloth that the beam will yield from this moment. */
  lengthMetres: metres.optional(),
  replaces,
});
export type NewBeam = z.infer<typeof newBeamSchema>;

export const loadedBeamSchema = z.object({
  id,
  loomId: id,
  styleId: id.nullable(),
  style: optionalName,
  number: optionalName,
  warpLot: optionalName,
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

/** A beam that is or was on a loom, with what was woven from it. */
export const beamRecordSchema = loadedBeamSchema.extend({
  ...auditSchema.shape,
  removedAt: instant.nullable(),
  metres: z.number(),
  stoppageCount: z.number(),
});
export type BeamRecord = z.infer<typeof beamRecordSchema>;
