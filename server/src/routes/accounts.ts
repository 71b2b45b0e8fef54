import type { accountEndpoints } from '@weftwatch/domain/endpoints/accounts';

import { changePassword } from '../commands/accounts/changePassword';
import { refresh, signOut } from '../commands/accounts/refresh';
import { resetPassword, sendResetCode } from '../commands/accounts/resetPassword';
import { signIn, signUp } from '../commands/accounts/signIn';
import { acceptInvite } from '../commands/members/acceptInvite';
import { editMember } from '../commands/members/editMember';
import { editProfile, presentProfile } from '../commands/members/editProfile';
import { editInvite, sendInvite } from '../commands/members/sendInvite';
import { invitePage } from '../http/invitePage';
import { listInvites, presentInvite, previewInvite } from '../queries/accounts/listInvites';
import { listMembers, presentMember, readMembership } from '../queries/accounts/listMembers';
import { command, inFactory, type Handlers } from './handlers';

export const accountRoutes: Handlers<typeof accountEndpoints> = {
  'POST /auth/register': ({ services, input, address }) => signUp(services, input, address),
  'POST /auth/login': ({ services, input, address }) => signIn(services, input, address),
  'POST /auth/refresh': ({ services, input }) => refresh(services, input.refreshToken),
  'POST /auth/logout': ({ services, input }) => signOut(services, input),
  'POST /auth/forgot': async ({ services, input, address }) => {
    await sendResetCode(services, input.email, address);
    return {};
  },
  'POST /auth/reset': ({ services, input, address }) => resetPassword(services, input, address),
  'POST /auth/accept-invite': ({ services, input }) => acceptInvite(services, input),

  'POST /auth/read-invite': ({ services, input }) => previewInvite(services, input.token),
  'GET /invite':
    ({ input }) =>
    async (response) =>
      response.type('html').send(invitePage(input.token)),

  'GET /membership': ({ caller }) => readMembership(caller.userId),
  'GET /me': ({ services, member }) => presentProfile(services, member),
  'PATCH /me': command(async (context, { services, caller, input }) =>
    presentProfile(services, await editProfile(context, caller.sessionId, input)),
  ),
  'POST /me/password': ({ services, caller, input, address }) =>
    changePassword(services, caller, input, address),

  'GET /members': inFactory(async (context) => (await listMembers(context)).map(presentMember)),
  'PATCH /members/:id': command((context, { id, input }) => editMember(context, id, input)),

  'GET /invites': inFactory(async (context) => (await listInvites(context)).map(presentInvite)),
  'POST /invites': inFactory((context, { services, input }) =>
    sendInvite(services, context, input),
  ),
  'PATCH /invites/:id': command((context, { id, input }) => editInvite(context, id, input)),
};
