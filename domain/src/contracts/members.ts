import { z } from 'zod';

import { problems } from '../messages/general';
import { flag, id, name } from './fields';

export const roleSchema = z.enum(['manager', 'supervisor', 'operator'], problems.badChoice);
export type Role = z.infer<typeof roleSchema>;

export const languageSchema = z.enum(['en', 'hi', 'gu'], problems.badChoice);
export type Language = z.infer<typeof languageSchema>;

export const memberSchema = z.object({
  userId: id,
  factoryId: id,
  name,
  email: z.string(),
  role: roleSchema,
  active: flag,
  pushEnabled: flag,
  /** The shifts whose pushes a supervisor gets. None means all. */
  shiftIds: z.array(id),
  language: languageSchema,
});
export type Member = z.infer<typeof memberSchema>;
