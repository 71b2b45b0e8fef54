import { newBeamSchema } from '@weftwatch/domain/contracts/beams';
import { canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { listRunningOut } from './listBeams';
import { loadBeam } from './loadBeam';

export const beamRoutes = (services: Services) =>
  Router()
    .get('/beams', async (request, response) => {
      const scope = await readFactory(services, memberOf(request, canSupervise));
      response.json(await listRunningOut(scope));
    })
    .post('/looms/:id/beams', async (request, response) => {
      const member = memberOf(request);
      const input = newBeamSchema.parse(request.body);
      response.status(201).json(await loadBeam(services, member, idOf(request), input));
    });
