import { newDayOffSchema } from '@weftwatch/domain/contracts/shifts';
import { canManage, canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { listDaysOff, presentDayOff } from './listDaysOff';
import { markDayOff, undoDayOff } from './markDayOff';

export const dayOffRoutes = (services: Services) =>
  Router()
    .get('/days-off', async (request, response) => {
      const days = await listDaysOff(await readFactory(services, memberOf(request, canSupervise)));
      response.json(days.map(presentDayOff));
    })
    .post('/days-off', async (request, response) => {
      const member = memberOf(request, canManage);
      const dayOff = await markDayOff(services, member, newDayOffSchema.parse(request.body));
      response.status(201).json(presentDayOff(dayOff));
    })
    .delete('/days-off/:id', async (request, response) => {
      await undoDayOff(services, memberOf(request, canManage), idOf(request));
      response.sendStatus(204);
    });
