import { z } from 'zod';

import {
  acceptInviteSchema,
  forgotSchema,
  inviteChangeSchema,
  invitePreviewSchema,
  inviteSchema,
  inviteTokenSchema,
  membershipSchema,
  newInviteSchema,
  passwordChangeSchema,
  refreshSchema,
  resetSchema,
  signInSchema,
  signOutSchema,
  signUpSchema,
  tokensSchema,
} from '../contracts/accounts';
import {
  memberChangeSchema,
  memberSchema,
  profileChangeSchema,
  profileSchema,
} from '../contracts/members';
import type { Endpoints } from './endpoint';

export const accountEndpoints = {
  'POST /auth/register': {
    caller: 'anyone',
    summary: 'Sign up',
    input: signUpSchema,
    status: 201,
    output: tokensSchema,
  },
  'POST /auth/login': {
    caller: 'anyone',
    summary: 'Sign in',
    input: signInSchema,
    output: tokensSchema,
  },
  'POST /auth/refresh': {
    caller: 'anyone',
    summary: 'Get new tokens',
    input: refreshSchema,
    output: tokensSchema,
  },
  'POST /auth/logout': { caller: 'anyone', summary: 'Sign out', input: signOutSchema, status: 204 },
  'POST /auth/forgot': {
    caller: 'anyone',
    summary: 'Mail a reset code, if the address has an account',
    input: forgotSchema,
    status: 202,
    output: z.object({}),
  },
  'POST /auth/reset': {
    caller: 'anyone',
    summary: 'Set a password with a reset code',
    input: resetSchema,
    output: tokensSchema,
  },
  'POST /auth/read-invite': {
    caller: 'anyone',
    summary: 'Read what an invite is for, without using it',
    input: inviteTokenSchema,
    output: invitePreviewSchema,
  },
  'GET /invite': {
    caller: 'anyone',
    summary: 'Show the page that an invite mail links to, which opens the app',
    input: inviteTokenSchema,
    output: z.string(),
    mediaType: 'text/html',
  },
  'GET /membership': {
    caller: 'user',
    summary: 'Find out whether you belong to a factory. If you do, refresh your tokens',
    output: membershipSchema,
  },
  'POST /auth/accept-invite': {
    caller: 'anyone',
    summary: 'Join a factory and set a password',
    input: acceptInviteSchema,
    output: tokensSchema,
  },
  'GET /me': { caller: 'operator', summary: 'Read your profile', output: profileSchema },
  'PATCH /me': {
    caller: 'operator',
    summary: 'Change your name, language or push settings',
    input: profileChangeSchema,
    output: profileSchema,
  },
  'POST /me/password': {
    caller: 'user',
    summary: 'Change your password and sign out elsewhere',
    input: passwordChangeSchema,
    status: 204,
  },
  'GET /members': {
    caller: 'supervisor',
    summary: 'List members, removed ones too',
    output: memberSchema.array(),
  },
  'PATCH /members/:id': {
    caller: 'manager',
    summary: 'Change or remove a member, by their userId',
    input: memberChangeSchema,
    output: memberSchema,
  },
  'GET /invites': {
    caller: 'supervisor',
    summary: 'List pending invites',
    output: inviteSchema.array(),
  },
  'POST /invites': {
    caller: 'manager',
    summary: 'Send or resend an invite',
    input: newInviteSchema,
    status: 201,
    output: inviteSchema,
  },
  'PATCH /invites/:id': {
    caller: 'manager',
    summary: 'Revoke an invite or change its role',
    input: inviteChangeSchema,
    output: inviteSchema,
  },
} satisfies Endpoints;
