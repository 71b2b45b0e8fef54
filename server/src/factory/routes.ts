import { factoryChangeSchema, newFactorySchema } from '@weftwatch/domain/contracts/factory';
import { canManage } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { callerOf, memberOf } from '../http/authentication';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { createFactory } from './createFactory';
import { editFactory } from './editFactory';
import { presentFactory } from './presentFactory';
import { listTimeZones } from './timeZones';

export const factoryRoutes = (services: Services) =>
  Router()
    .get('/time-zones', (request, response) => {
      callerOf(request);
      response.json(listTimeZones(services.clock.now()));
    })
    .get('/factory', async (request, response) => {
      const { factory } = await readFactory(services, memberOf(request));
      response.json(presentFactory(factory));
    })
    .post('/factory', async (request, response) => {
      const caller = callerOf(request);
      const input = newFactorySchema.parse(request.body);
      response.status(201).json(await createFactory(services, caller, input));
    })
    .patch('/factory', async (request, response) => {
      const member = memberOf(request, canManage);
      const change = factoryChangeSchema.parse(request.body);
      response.json(presentFactory(await editFactory(services, member, change)));
    });
