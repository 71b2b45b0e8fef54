import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { code, flag, id, name, text } from './fields';

export const roleSchema = z.enum(['manager', 'supervisor', 'operator'], problem('bad_choice'));
export type Role = z.infer<typeof roleSchema>;

export const languageSchema = z.enum(['en', 'hi', 'gu'], problem('bad_choice'));
export type Language = z.infer<typeof languageSchema>;

export const memberSchema = z.object({
  userId: id,
  factoryId: id,
  name,
  /** `null` on an operator who was added by name. They have no password either. */
  email: z.string().nullable(),
  staffNumber: code,
  /** Their name, with their staff number if a namesake needs telling apart. */
  shownName: z.string(),
  hasPin: flag,
  role: roleSchema,
  active: flag,
  pushEnabled: flag,
  /** Wants a push with each shift's brief. For supervisors and managers. */
  briefPush: flag,
  /** Wants a push for long stops on their own looms. For operators. */
  ownStopsPush: flag,
  /** Hears of every loom's breakdowns, and may take and end them. */
  fitter: flag,
  /** The shifts whose pushes a supervisor or a fitter gets. None means all. */
  shiftIds: z.array(id),
  language: languageSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberChangeSchema = z
  .object({
    name,
    staffNumber: code,
    language: languageSchema,
    fitter: flag,
    role: roleSchema,
    active: flag,
    shiftIds: z.array(id, problem('bad_choice')).max(100),
  })
  .partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const profileChangeSchema = z
  .object({
    name,
    language: languageSchema,
    pushEnabled: flag,
    briefPush: flag,
    ownStopsPush: flag,
    pushToken: text
      .min(1, problem('bad_push_token'))
      .max(512, problem('bad_push_token'))
      .nullable(),
    pushPlatform: z.enum(['ios', 'android'], problem('bad_choice')),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** `pushAvailable` is false while the server has no push relay. */
export const profileSchema = memberSchema.extend({ pushAvailable: flag });
export type Profile = z.infer<typeof profileSchema>;
