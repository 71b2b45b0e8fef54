import { z } from 'zod';

import {
  alertChangeSchema,
  alertDetailSchema,
  alertPageSchema,
  alertSchema,
  alertsQuerySchema,
} from '../contracts/alerts';
import {
  countSettingSchema,
  floorPlanSchema,
  floorSchema,
  loomDetailSchema,
  runCountQuerySchema,
} from '../contracts/floor';
import { batchResultSchema, gatewayReadingSchema } from '../contracts/gateways';
import { optionalRunSchema } from '../contracts/shifts';
import { MAX_READINGS } from '../limits';
import type { Endpoints } from './endpoint';

export const floorEndpoints = {
  'GET /health': {
    caller: 'anyone',
    summary: 'Check that the server reaches its database',
    output: z.object({ status: z.literal('ok') }),
  },
  'GET /floor': { caller: 'operator', summary: 'Read every tile', output: floorSchema },
  'GET /floor/plan': {
    caller: 'operator',
    summary: 'Read what a phone needs for a week offline',
    output: floorPlanSchema,
  },
  'GET /looms/:id': {
    caller: 'operator',
    summary: 'Read a loom in the current run, or in another',
    input: optionalRunSchema,
    output: loomDetailSchema,
  },
  'GET /looms/:id/count': {
    caller: 'operator',
    summary: 'Read the picks and capacity of a loom in any run',
    input: runCountQuerySchema,
    output: countSettingSchema,
  },
  'POST /gateway/readings': {
    caller: 'gateway',
    summary: 'Send readings. Each is accepted, skipped or rejected on its own',
    documentedInput: z.object({ readings: gatewayReadingSchema.array().max(MAX_READINGS) }),
    output: batchResultSchema,
  },
  'GET /alerts': {
    caller: 'operator',
    summary: 'List alerts, newest first: by default, the unresolved ones',
    input: alertsQuerySchema,
    output: alertPageSchema,
  },
  'GET /alerts/:id': { caller: 'operator', summary: 'Read an alert', output: alertDetailSchema },
  'PATCH /alert-groups/:id': {
    caller: 'supervisor',
    summary: 'Acknowledge or resolve all the alerts of a group',
    input: alertChangeSchema,
    output: alertSchema.array(),
  },
  'PATCH /alerts/:id': {
    caller: 'supervisor',
    summary: 'Acknowledge or resolve an alert',
    input: alertChangeSchema,
    output: alertSchema,
  },
} satisfies Endpoints;
