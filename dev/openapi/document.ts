import { join } from 'node:path';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { id } from '@weftwatch/domain/contracts/fields';
import { refusals } from '@weftwatch/domain/messages/catalogue';
import { z } from 'zod';

import { accounts } from './accounts';
import { floor } from './floor';
import type { Caller, Operation } from './operation';
import { reports } from './reports';
import { schedule } from './schedule';
import { settings } from './settings';

export const DOCUMENT_PATH = join(__dirname, '../../docs/openapi.json');

const JSON_TYPE = 'application/json';
const methodSchema = z.enum(['get', 'post', 'put', 'patch', 'delete']);

export const operations = Object.entries({ accounts, settings, schedule, floor, reports }).flatMap(
  ([tag, group]) => Object.entries(group).map(([route, operation]) => ({ tag, route, operation })),
);

const withToken = (description: string) => ({ description, security: [{ accessToken: [] }] });

const callers: Record<Caller, Pick<RouteConfig, 'description' | 'security'>> = {
  anyone: { security: [] },
  user: withToken('For anyone who is signed in, with a factory or without.'),
  operator: withToken('For every member. An operator writes only to their own looms.'),
  supervisor: withToken('For supervisors and managers.'),
  manager: withToken('For managers.'),
  gateway: { security: [{ gatewayCredential: [] }] },
};

const pathOf = (tag: string, route: string, operation: Operation): RouteConfig => {
  const { caller, summary, query, body, status = 200, answer, mediaType = JSON_TYPE } = operation;
  const [method = '', path = ''] = route.split(' ');
  return {
    method: methodSchema.parse(method.toLowerCase()),
    path: path.replace(':id', '{id}'),
    tags: [tag],
    summary,
    ...callers[caller],
    request: {
      params: path.includes(':id') ? z.object({ id }) : undefined,
      query,
      body: body && { required: true, content: { [JSON_TYPE]: { schema: body } } },
    },
    responses: {
      [status]: { description: 'Done', content: answer && { [mediaType]: { schema: answer } } },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
};

export const buildDocument = () => {
  const registry = new OpenAPIRegistry();
  for (const name of ['accessToken', 'gatewayCredential']) {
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
          },
        },
      },
    },
  });
  for (const { tag, route, operation } of operations) {
    registry.registerPath(pathOf(tag, route, operation));
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Weftwatch', version: '1.0.0', description: 'The conventions are in api.md.' },
  });
};
