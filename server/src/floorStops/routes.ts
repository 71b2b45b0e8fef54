import { writeSchema } from '@weftwatch/domain/contracts/fields';
import { newFloorStopSchema } from '@weftwatch/domain/contracts/floorStops';
import { canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import type { Services } from '../services';
import { resumeFloor } from './resumeFloor';
import { stopFloor } from './stopFloor';

export const floorStopRoutes = (services: Services) =>
  Router()
    .post('/floor-stops', async (request, response) => {
      const member = memberOf(request, canSupervise);
      const input = newFloorStopSchema.parse(request.body);
      response.status(201).json(await stopFloor(services, member, input));
    })
    .post('/floor-stops/:id/end', async (request, response) => {
      const member = memberOf(request, canSupervise);
      const input = writeSchema.parse(request.body);
      response.json(await resumeFloor(services, member, idOf(request), input));
    });
