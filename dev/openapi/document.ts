import { join } from 'node:path';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { id } from '@weftwatch/domain/contracts/fields';
import { accountEndpoints } from '@weftwatch/domain/endpoints/accounts';
import { allRoutes, endpoints, type Route } from '@weftwatch/domain/endpoints/all';
import { crewEndpoints } from '@weftwatch/domain/endpoints/crew';
import { earningsEndpoints } from '@weftwatch/domain/endpoints/earnings';
import { splitRoute, type CallerKind, type Endpoint } from '@weftwatch/domain/endpoints/endpoint';
import { floorEndpoints } from '@weftwatch/domain/endpoints/floor';
import { recordEndpoints } from '@weftwatch/domain/endpoints/records';
import { reportEndpoints } from '@weftwatch/domain/endpoints/reports';
import { scheduleEndpoints } from '@weftwatch/domain/endpoints/schedule';
import { settingsEndpoints } from '@weftwatch/domain/endpoints/settings';
import { styleEndpoints } from '@weftwatch/domain/endpoints/styles';
import { refusals } from '@weftwatch/domain/messages/catalogue';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

export const DOCUMENT_PATH = join(__dirname, '../../docs/openapi.json');

const JSON_TYPE = 'application/json';
const groups = {
  accounts: accountEndpoints,
  crew: crewEndpoints,
  settings: settingsEndpoints,
  schedule: scheduleEndpoints,
  floor: { ...floorEndpoints, ...recordEndpoints },
  styles: styleEndpoints,
  reports: reportEndpoints,
  earnings: earningsEndpoints,
};

const withToken = (description: string) => ({ description, security: [{ accessToken: [] }] });

const callers: Record<CallerKind, Pick<RouteConfig, 'description' | 'security'>> = {
  anyone: { security: [] },
  user: withToken('For anyone who is signed in, with a factory or without.'),
  operator: withToken('For every member. An operator writes only to their own looms.'),
  supervisor: withToken('For supervisors and managers.'),
  manager: withToken('For managers.'),
  operatorOrManager: withToken('For managers, and for operators, who get only what is theirs.'),
  gateway: { security: [{ gatewayCredential: [] }] },
  device: { security: [{ deviceCredential: [] }] },
};

const pathOf = (route: Route): RouteConfig => {
  const endpoint: Endpoint = endpoints[route];
  const { caller, summary, status = 200, output, mediaType = JSON_TYPE } = endpoint;
  const { method, path } = splitRoute(route);
  const input = endpoint.documentedInput ?? endpoint.input;
  const body = method === 'get' ? undefined : input;
  return {
    method,
    path: path.replace(':id', '{id}'),
    tags: Object.keys(pickBy(groups, (group) => route in group)),
    summary,
    ...callers[caller],
    request: {
      params: path.includes(':id') ? z.object({ id }) : undefined,
      query: method === 'get' && input instanceof z.ZodObject ? input : undefined,
      body: body && { required: true, content: { [JSON_TYPE]: { schema: body } } },
    },
    responses: {
      [status]: { description: 'Done', content: output && { [mediaType]: { schema: output } } },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
};

export const buildDocument = () => {
  const registry = new OpenAPIRegistry();
  for (const name of ['accessToken', 'gatewayCredential', 'deviceCredential']) {
    registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer' });
  }
  registry.registerComponent('responses', 'Refusal', {
    description: 'Refused',
    content: {
      [JSON_TYPE]: {
        schema: {
          type: 'object',
          required: ['code', 'message'],
          properties: {
            code: {
              type: 'string',
              oneOf: Object.entries(refusals).map(([code, { status, message }]) => ({
                const: code,
                description: `${status}: ${message}`,
              })),
            },
            message: { type: 'string' },
            fields: { type: 'object', additionalProperties: { type: 'string' } },
            fieldCodes: { type: 'object', additionalProperties: { type: 'string' } },
          },
        },
      },
    },
  });
  for (const route of allRoutes) registry.registerPath(pathOf(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Weftwatch', version: '1.1.0', description: 'The conventions are in api.md.' },
  });
};
