import { memberChangeSchema, profileChangeSchema } from '@weftwatch/domain/contracts/members';
import { canManage, canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { callerOf, memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { editMember } from './editMember';
import { editProfile, presentProfile } from './editProfile';
import { listMembers, presentMember } from './listMembers';

export const memberRoutes = (services: Services) =>
  Router()
    .get('/members', async (request, response) => {
      const members = await listMembers(
        await readFactory(services, memberOf(request, canSupervise)),
      );
      response.json(members.map(presentMember));
    })
    .patch('/members/:id', async (request, response) => {
      const caller = memberOf(request, canManage);
      const change = memberChangeSchema.parse(request.body);
      response.json(presentMember(await editMember(services, caller, idOf(request), change)));
    })
    .get('/me', (request, response) => {
      response.json(presentProfile(services, memberOf(request)));
    })
    .patch('/me', async (request, response) => {
      const member = memberOf(request);
      const change = profileChangeSchema.parse(request.body);
      const edited = await editProfile(services, member, callerOf(request).sessionId, change);
      response.json(presentProfile(services, edited));
    });
