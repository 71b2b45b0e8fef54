import { runNameSchema } from '@weftwatch/domain/contracts/shifts';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { packJson, sendPacked } from '../http/packedJson';
import { idOf } from '../http/params';
import { sharedReads } from '../http/sharedReads';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { readFloor } from './readFloor';
import { readLoomDetail } from './readLoomDetail';
import { readPlan } from './readPlan';
import { readRunCount } from './readRunCount';

export const floorRoutes = (services: Services) => {
  // When a shift begins or a server restarts, every phone asks for the same floor at once.
  const floorOf = sharedReads(async (factoryId) =>
    packJson(await readFloor(await readFactory(services, { factoryId }))),
  );

  return Router()
    .get('/floor', async (request, response) => {
      await sendPacked(response, await floorOf(memberOf(request).factoryId));
    })
    .get('/floor/plan', async (request, response) => {
      const member = memberOf(request);
      response.json(await readPlan(await readFactory(services, member), member));
    })
    .get('/looms/:id', async (request, response) => {
      const scope = await readFactory(services, memberOf(request));
      response.json(await readLoomDetail(scope, idOf(request)));
    })
    .get('/looms/:id/count', async (request, response) => {
      const scope = await readFactory(services, memberOf(request));
      response.json(await readRunCount(scope, idOf(request), runNameSchema.parse(request.query)));
    });
};
