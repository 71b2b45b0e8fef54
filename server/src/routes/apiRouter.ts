import { allRoutes, endpoints } from '@weftwatch/domain/endpoints/all';
import { splitRoute, type Endpoint } from '@weftwatch/domain/endpoints/endpoint';
import { Router } from 'express';

import { PackedJson } from '../http/packedJson';
import { addressOf, idOf, parseJson } from '../http/params';
import type { Services } from '../services';
import { accountRoutes } from './accounts';
import { crewRoutes } from './crew';
import { earningsRoutes } from './earnings';
import { floorRoutes } from './floor';
import type { Handlers } from './handlers';
import { identifyCaller } from './identifyCaller';
import { recordRoutes } from './records';
import { reportRoutes } from './reports';
import { scheduleRoutes } from './schedule';
import { settingsRoutes } from './settings';
import { styleRoutes } from './styles';

/** Serves each endpoint: checks its caller, reads its input, and sends what its handler returns. */
export const apiRouter = (services: Services) => {
  const handlers: Omit<Handlers<typeof endpoints>, 'GET /health'> = {
    ...accountRoutes,
    ...crewRoutes,
    ...settingsRoutes,
    ...scheduleRoutes,
    ...floorRoutes(services),
    ...recordRoutes,
    ...styleRoutes,
    ...reportRoutes,
    ...earningsRoutes,
  };

  const router = Router();
  for (const route of allRoutes) {
    // `createApp` answers this one itself, before any other check.
    if (route === 'GET /health') continue;
    const endpoint: Endpoint = endpoints[route];
    const { method, path } = splitRoute(route);

    router[method](path, async (request, response) => {
      const body: string = request.body ?? '';
      const call = {
        body,
        services,
        address: addressOf(request),
        ...(await identifyCaller(services, request, route)),
        input: endpoint.input?.parse(method === 'get' ? request.query : parseJson(body || '{}')),
        id: path.includes(':id') ? idOf(request) : undefined,
      };
      // The call was built from this route's endpoint, which TypeScript cannot see in a loop.
      const answer = await handlers[route](call as never);
      response.status(endpoint.status ?? 200);
      if (typeof answer === 'function') await answer(response);
      else if (answer instanceof PackedJson) await answer.sendTo(response);
      else response.json(answer);
    });
  }
  return router;
};
