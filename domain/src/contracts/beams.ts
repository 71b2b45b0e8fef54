import { z } from 'zod';

import { metres, optionalName, writeSchema } from './fields';

export const newBeamSchema = writeSchema.extend({
  style: optionalName.optional(),
  lengthMetres: metres.optional(),
});
export type NewBeam = z.infer<typeof newBeamSchema>;
