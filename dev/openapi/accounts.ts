import {
  acceptInviteSchema,
  forgotSchema,
  inviteChangeSchema,
  inviteSchema,
  newInviteSchema,
  passwordChangeSchema,
  refreshSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
  tokensSchema,
} from '@weftwatch/domain/contracts/accounts';
import {
  memberChangeSchema,
  memberSchema,
  profileChangeSchema,
  profileSchema,
} from '@weftwatch/domain/contracts/members';
import { z } from 'zod';

import type { Operations } from './operation';

export const accounts: Operations = {
  'POST /auth/register': {
    caller: 'anyone',
    summary: 'Sign up',
    body: signUpSchema,
    status: 201,
    answer: tokensSchema,
  },
  'POST /auth/login': {
    caller: 'anyone',
    summary: 'Sign in',
    body: signInSchema,
    answer: tokensSchema,
  },
  'POST /auth/refresh': {
    caller: 'anyone',
    summary: 'Get new tokens',
    body: refreshSchema,
    answer: tokensSchema,
  },
  'POST /auth/logout': { caller: 'anyone', summary: 'Sign out', body: refreshSchema, status: 204 },
  'POST /auth/forgot': {
    caller: 'anyone',
    summary: 'Mail a reset code, if the address has an account',
    body: forgotSchema,
    status: 202,
    answer: z.object({}),
  },
  'POST /auth/reset': {
    caller: 'anyone',
    summary: 'Set a password with a reset code',
    body: resetSchema,
    answer: tokensSchema,
  },
  'POST /auth/accept-invite': {
    caller: 'anyone',
    summary: 'Join a factory and set a password',
    body: acceptInviteSchema,
    answer: tokensSchema,
  },
  'GET /me': { caller: 'operator', summary: 'Read your profile', answer: profileSchema },
  'PATCH /me': {
    caller: 'operator',
    summary: 'Change your name, language or push settings',
    body: profileChangeSchema,
    answer: profileSchema,
  },
  'POST /me/password': {
    caller: 'user',
    summary: 'Change your password and sign out elsewhere',
    body: passwordChangeSchema,
    status: 204,
  },
  'GET /members': {
    caller: 'supervisor',
    summary: 'List members, removed ones too',
    answer: memberSchema.array(),
  },
  'PATCH /members/:id': {
    caller: 'manager',
    summary: 'Change or remove a member, by their userId',
    body: memberChangeSchema,
    answer: memberSchema,
  },
  'GET /invites': {
    caller: 'supervisor',
    summary: 'List pending invites',
    answer: inviteSchema.array(),
  },
  'POST /invites': {
    caller: 'manager',
    summary: 'Send or resend an invite',
    body: newInviteSchema,
    status: 201,
    answer: inviteSchema,
  },
  'PATCH /invites/:id': {
    caller: 'manager',
    summary: 'Revoke an invite or change its role',
    body: inviteChangeSchema,
    answer: inviteSchema,
  },
};
