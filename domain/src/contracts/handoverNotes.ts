import { z } from 'zod';

import { MAX_HANDOVER_LENGTH } from '../limits';
import { problem } from '../messages/catalogue';
import { name, personSchema, text, writeSchema } from './fields';
import { runNameSchema } from './shifts';

/** It replaces its author's earlier note on that run. An empty one removes it. */
export const newHandoverNoteSchema = writeSchema.extend({
  ...runNameSchema.shape,
  text: text.max(MAX_HANDOVER_LENGTH, problem('handover_too_long')),
});
export type NewHandoverNote = z.infer<typeof newHandoverNoteSchema>;

export const handoverNoteSchema = newHandoverNoteSchema
  .required()
  .extend({ shiftName: name, by: personSchema });
export type HandoverNote = z.infer<typeof handoverNoteSchema>;
