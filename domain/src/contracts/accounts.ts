import { z } from 'zod';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, RESET_CODE_DIGITS } from '../limits';
import { problem } from '../messages/catalogue';
import { flag, id, instant, name, text, typedDigits } from './fields';
import { memberSchema, roleSchema } from './members';

const email = z
  .string(problem('bad_email'))
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(problem('bad_email')));

const newPassword = z
  .string(problem('bad_password'))
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);
const typedPassword = z
  .string(problem('required'))
  .min(1)
  .max(MAX_PASSWORD_LENGTH, problem('bad_password'));
const secret = text.min(1, problem('required'));

export const signUpSchema = z.object({ name, email, password: newPassword });
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email, password: typedPassword });
export type SignIn = z.infer<typeof signInSchema>;

export const refreshSchema = z.object({ refreshToken: secret });

export const signOutSchema = refreshSchema.extend({
  /** The session may still send writes from the floor, and nothing else, until it is signed out again. */
  keepSending: flag.optional(),
});
export type SignOut = z.infer<typeof signOutSchema>;

export const forgotSchema = z.object({ email });

export const resetSchema = z.object({
  email,
  code: typedDigits('bad_reset_code', RESET_CODE_DIGITS),
  password: newPassword,
});
export type Reset = z.infer<typeof resetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  password: newPassword,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const acceptInviteSchema = z.object({
  // People paste the whole link as readily as the token.
  token: secret.overwrite((pasted) => /token=([\w-]+)/.exec(pasted)?.[1] ?? pasted),
  name,
  password: newPassword,
});
export type AcceptInvite = z.infer<typeof acceptInviteSchema>;

export const inviteTokenSchema = acceptInviteSchema.pick({ token: true });
export const invitePreviewSchema = z.object({
  factoryName: name,
  role: roleSchema,
  email: z.string(),
  used: flag,
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const membershipSchema = z.object({
  member: memberSchema.nullable(),
  /** With no membership: the name of a factory that they were removed from. */
  removedFrom: name.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  member: memberSchema.nullable(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const newInviteSchema = z.object({
  email,
  role: roleSchema,
  /** An operator who was added by name, and is to get this e-mail. They stay an operator. */
  userId: id.optional(),
});
export type NewInvite = z.infer<typeof newInviteSchema>;

export const inviteChangeSchema = z.object({ role: roleSchema, revoked: flag }).partial();
export type InviteChange = z.infer<typeof inviteChangeSchema>;

export const inviteSchema = newInviteSchema.extend({ id, revoked: flag, expiresAt: instant });
export type Invite = z.infer<typeof inviteSchema>;
