import { tokensSchema } from '../contracts/accounts';
import { alertRulesChangeSchema, alertRulesSchema } from '../contracts/alerts';
import {
  factoryChangeSchema,
  factorySchema,
  newFactorySchema,
  starterRequestSchema,
  timeZoneSchema,
} from '../contracts/factory';
import {
  createdGatewaySchema,
  gatewayChangeSchema,
  gatewayLoomSchema,
  gatewaySchema,
  newGatewaySchema,
} from '../contracts/gateways';
import {
  hallChangeSchema,
  loomChangeSchema,
  loomSchema,
  newLoomSchema,
  newLoomsSchema,
} from '../contracts/looms';
import {
  defectTypeChangeSchema,
  defectTypeSchema,
  newDefectTypeSchema,
} from '../contracts/quality';
import {
  newStopReasonSchema,
  stopReasonChangeSchema,
  stopReasonSchema,
} from '../contracts/stopReasons';
import type { Endpoints } from './endpoint';

export const settingsEndpoints = {
  'GET /time-zones': { caller: 'user', summary: 'List time zones', output: timeZoneSchema.array() },
  'GET /factory': { caller: 'operator', summary: 'Read your factory', output: factorySchema },
  'POST /factory': {
    caller: 'user',
    summary: 'Create a factory and become its manager',
    input: newFactorySchema,
    status: 201,
    output: tokensSchema,
  },
  'PATCH /factory': {
    caller: 'manager',
    summary: 'Change the name or the target',
    input: factoryChangeSchema,
    output: factorySchema,
  },
  'GET /looms': {
    caller: 'operator',
    summary: 'List looms, retired ones too',
    output: loomSchema.array(),
  },
  'POST /looms': {
    caller: 'manager',
    summary: 'Add a loom',
    input: newLoomSchema,
    status: 201,
    output: loomSchema,
  },
  'POST /looms/batch': {
    caller: 'manager',
    summary: 'Add several looms: all of them, or none',
    input: newLoomsSchema,
    status: 201,
    output: loomSchema.array(),
  },
  'PATCH /looms/:id': {
    caller: 'manager',
    summary: 'Edit, retire or bring back a loom',
    input: loomChangeSchema,
    output: loomSchema,
  },
  'PATCH /halls': {
    caller: 'manager',
    summary: 'Rename a hall',
    input: hallChangeSchema,
    status: 204,
  },
  'POST /starter-lists': {
    caller: 'manager',
    summary: 'Add the usual stop reasons, defect types or shifts: all of them, or none',
    input: starterRequestSchema,
    status: 204,
  },
  'GET /stop-reasons': {
    caller: 'operator',
    summary: 'List stop reasons',
    output: stopReasonSchema.array(),
  },
  'POST /stop-reasons': {
    caller: 'manager',
    summary: 'Add a stop reason',
    input: newStopReasonSchema,
    status: 201,
    output: stopReasonSchema,
  },
  'PATCH /stop-reasons/:id': {
    caller: 'manager',
    summary: 'Edit or retire a stop reason',
    input: stopReasonChangeSchema,
    output: stopReasonSchema,
  },
  'GET /defect-types': {
    caller: 'operator',
    summary: 'List defect types',
    output: defectTypeSchema.array(),
  },
  'POST /defect-types': {
    caller: 'manager',
    summary: 'Add a defect type',
    input: newDefectTypeSchema,
    status: 201,
    output: defectTypeSchema,
  },
  'PATCH /defect-types/:id': {
    caller: 'manager',
    summary: 'Edit or retire a defect type',
    input: defectTypeChangeSchema,
    output: defectTypeSchema,
  },
  'GET /alert-rules': {
    caller: 'supervisor',
    summary: 'Read the alert rules',
    output: alertRulesSchema,
  },
  'PATCH /alert-rules': {
    caller: 'manager',
    summary: 'Change the alert rules',
    input: alertRulesChangeSchema,
    output: alertRulesSchema,
  },
  'GET /gateways': {
    caller: 'supervisor',
    summary: 'List gateways',
    output: gatewaySchema.array(),
  },
  'GET /gateways/:id/looms': {
    caller: 'supervisor',
    summary: 'List the last reading of each of a gateway’s looms, and what is not believed',
    output: gatewayLoomSchema.array(),
  },
  'POST /gateways': {
    caller: 'manager',
    summary: 'Add a gateway. Its credential is shown only here',
    input: newGatewaySchema,
    status: 201,
    output: createdGatewaySchema,
  },
  'PATCH /gateways/:id': {
    caller: 'manager',
    summary: 'Rename or revoke a gateway, or choose its looms',
    input: gatewayChangeSchema,
    output: gatewaySchema,
  },
} satisfies Endpoints;
