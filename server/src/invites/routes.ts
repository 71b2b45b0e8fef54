import {
  acceptInviteSchema,
  inviteChangeSchema,
  newInviteSchema,
} from '@weftwatch/domain/contracts/accounts';
import { canManage, canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { acceptInvite } from './acceptInvite';
import { listInvites, presentInvite } from './listInvites';
import { editInvite, sendInvite } from './sendInvite';

export const inviteRoutes = (services: Services) =>
  Router()
    .get('/invites', async (request, response) => {
      const invites = await listInvites(
        await readFactory(services, memberOf(request, canSupervise)),
      );
      response.json(invites.map(presentInvite));
    })
    .post('/invites', async (request, response) => {
      const member = memberOf(request, canManage);
      const invite = await sendInvite(services, member, newInviteSchema.parse(request.body));
      response.status(201).json(presentInvite(invite));
    })
    .patch('/invites/:id', async (request, response) => {
      const member = memberOf(request, canManage);
      const change = inviteChangeSchema.parse(request.body);
      response.json(presentInvite(await editInvite(services, member, idOf(request), change)));
    })
    .post('/auth/accept-invite', async (request, response) => {
      response.json(await acceptInvite(services, acceptInviteSchema.parse(request.body)));
    });
