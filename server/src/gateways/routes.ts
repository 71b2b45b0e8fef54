import { gatewayChangeSchema, newGatewaySchema } from '@weftwatch/domain/contracts/gateways';
import { canManage, canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { bearerOf, memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { findByCredential } from './findByCredential';
import { listGateways } from './listGateways';
import { addGateway, editGateway } from './saveGateway';
import { takeReadings } from './takeReadings';

export const gatewayRoutes = (services: Services) =>
  Router()
    .post('/gateway/readings', async (request, response) => {
      const gateway = await findByCredential(services, bearerOf(request));
      response.json(await takeReadings(services, gateway, request.body));
    })
    .get('/gateways', async (request, response) => {
      const scope = await readFactory(services, memberOf(request, canSupervise));
      response.json(await listGateways(scope));
    })
    .post('/gateways', async (request, response) => {
      const member = memberOf(request, canManage);
      const { name } = newGatewaySchema.parse(request.body);
      response.status(201).json(await addGateway(services, member, name));
    })
    .patch('/gateways/:id', async (request, response) => {
      const member = memberOf(request, canManage);
      const change = gatewayChangeSchema.parse(request.body);
      response.json(await editGateway(services, member, idOf(request), change));
    });
