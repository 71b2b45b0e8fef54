import {
  loomChangeSchema,
  newLoomSchema,
  newLoomsSchema,
  newStatusSchema,
} from '@weftwatch/domain/contracts/looms';
import { canManage } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { addLooms } from './addLooms';
import { editLoom } from './editLoom';
import { listLooms, presentLoom } from './listLooms';
import { setStatus } from './setStatus';

export const loomRoutes = (services: Services) =>
  Router()
    .get('/looms', async (request, response) => {
      const looms = await listLooms(await readFactory(services, memberOf(request)));
      response.json(looms.map(presentLoom));
    })
    .post('/looms', async (request, response) => {
      const member = memberOf(request, canManage);
      const { code, ...settings } = newLoomSchema.parse(request.body);
      const looms = await addLooms(services, member, { ...settings, codes: [code] });
      response.status(201).json(looms.map(presentLoom)[0]);
    })
    .post('/looms/batch', async (request, response) => {
      const member = memberOf(request, canManage);
      const looms = await addLooms(services, member, newLoomsSchema.parse(request.body));
      response.status(201).json(looms.map(presentLoom));
    })
    .patch('/looms/:id', async (request, response) => {
      const member = memberOf(request, canManage);
      const change = loomChangeSchema.parse(request.body);
      response.json(presentLoom(await editLoom(services, member, idOf(request), change)));
    })
    .post('/looms/:id/status', async (request, response) => {
      const member = memberOf(request);
      const input = newStatusSchema.parse(request.body);
      response.json(await setStatus(services, member, idOf(request), input));
    });
