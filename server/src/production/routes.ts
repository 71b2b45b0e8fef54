import { voidSchema } from '@weftwatch/domain/contracts/corrections';
import { newCountSchema, productionQuerySchema } from '@weftwatch/domain/contracts/production';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { listEntries } from './listEntries';
import { logProduction } from './logProduction';
import { voidCount } from './voidCount';

export const productionRoutes = (services: Services) =>
  Router()
    .get('/production', async (request, response) => {
      const scope = await readFactory(services, memberOf(request));
      response.json(await listEntries(scope, productionQuerySchema.parse(request.query)));
    })
    .post('/production', async (request, response) => {
      const member = memberOf(request);
      const input = newCountSchema.parse(request.body);
      response.status(201).json(await logProduction(services, member, input));
    })
    .post('/production/:id/void', async (request, response) => {
      const member = memberOf(request);
      response.json(
        await voidCount(services, member, idOf(request), voidSchema.parse(request.body)),
      );
    });
