import {
  newStopReasonSchema,
  stopReasonChangeSchema,
} from '@weftwatch/domain/contracts/stopReasons';
import { canManage } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { listStopReasons, presentStopReason } from './listStopReasons';
import { addStopReason, editStopReason } from './saveStopReason';

export const stopReasonRoutes = (services: Services) =>
  Router()
    .get('/stop-reasons', async (request, response) => {
      const reasons = await listStopReasons(await readFactory(services, memberOf(request)));
      response.json(reasons.map(presentStopReason));
    })
    .post('/stop-reasons', async (request, response) => {
      const member = memberOf(request, canManage);
      const reason = await addStopReason(services, member, newStopReasonSchema.parse(request.body));
      response.status(201).json(presentStopReason(reason));
    })
    .patch('/stop-reasons/:id', async (request, response) => {
      const member = memberOf(request, canManage);
      const change = stopReasonChangeSchema.parse(request.body);
      response.json(
        presentStopReason(await editStopReason(services, member, idOf(request), change)),
      );
    });
