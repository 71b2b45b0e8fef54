import { z } from 'zod';

import { auditSchema, voidSchema } from './corrections';
import { flag, id, instant, name, writeSchema } from './fields';
import { loomIds, newLoomSchema } from './looms';

const { picksPerMetre, ratedPicksPerMin } = newLoomSchema.shape;

export const newStyleSchema = z.object({
  name,
  picksPerMetre,
  /** Without one, a loom keeps its own speed. */
  ratedPicksPerMin: ratedPicksPerMin.nullable().optional(),
  active: flag.optional(),
});
export type NewStyle = z.infer<typeof newStyleSchema>;

export const styleEditSchema = newStyleSchema.partial();
export type StyleEdit = z.infer<typeof styleEditSchema>;

export const styleSchema = newStyleSchema.required().extend({ id });
export type Style = z.infer<typeof styleSchema>;

export const newStyleChangeSchema = writeSchema.extend({ loomIds, styleId: id });
export type NewStyleChange = z.infer<typeof newStyleChangeSchema>;

/** With `loomId`, it is voided on that loom alone. */
export const styleChangeVoidSchema = voidSchema.extend({ loomId: id.nullish() });
export type StyleChangeVoid = z.infer<typeof styleChangeVoidSchema>;

/** One step of a loom's timeline. What it left unchanged is `null`. */
export const loomSetupSchema = auditSchema.extend({
  /** That of its style change or its beam. */
  id,
  loomId: id,
  source: z.enum(['styleChange', 'beam', 'loomEdit']),
  at: instant,
  styleId: id.nullable(),
  picksPerMetre: z.number().nullable(),
  ratedPicksPerMin: z.number().nullable(),
});
export type LoomSetup = z.infer<typeof loomSetupSchema>;
