import { tokensSchema } from '@weftwatch/domain/contracts/accounts';
import { alertRulesChangeSchema, alertRulesSchema } from '@weftwatch/domain/contracts/alerts';
import {
  factoryChangeSchema,
  factorySchema,
  newFactorySchema,
  timeZoneSchema,
} from '@weftwatch/domain/contracts/factory';
import {
  createdGatewaySchema,
  gatewayChangeSchema,
  gatewaySchema,
  newGatewaySchema,
} from '@weftwatch/domain/contracts/gateways';
import {
  loomChangeSchema,
  loomSchema,
  newLoomSchema,
  newLoomsSchema,
} from '@weftwatch/domain/contracts/looms';
import {
  defectTypeChangeSchema,
  defectTypeSchema,
  newDefectTypeSchema,
} from '@weftwatch/domain/contracts/quality';
import {
  newStopReasonSchema,
  stopReasonChangeSchema,
  stopReasonSchema,
} from '@weftwatch/domain/contracts/stopReasons';

import type { Operations } from './operation';

export const settings: Operations = {
  'GET /time-zones': { caller: 'user', summary: 'List time zones', answer: timeZoneSchema.array() },
  'GET /factory': { caller: 'operator', summary: 'Read your factory', answer: factorySchema },
  'POST /factory': {
    caller: 'user',
    summary: 'Create a factory and become its manager',
    body: newFactorySchema,
    status: 201,
    answer: tokensSchema,
  },
  'PATCH /factory': {
    caller: 'manager',
    summary: 'Change the name or the target',
    body: factoryChangeSchema,
    answer: factorySchema,
  },
  'GET /looms': {
    caller: 'operator',
    summary: 'List looms, retired ones too',
    answer: loomSchema.array(),
  },
  'POST /looms': {
    caller: 'manager',
    summary: 'Add a loom',
    body: newLoomSchema,
    status: 201,
    answer: loomSchema,
  },
  'POST /looms/batch': {
    caller: 'manager',
    summary: 'Add several looms: all of them, or none',
    body: newLoomsSchema,
    status: 201,
    answer: loomSchema.array(),
  },
  'PATCH /looms/:id': {
    caller: 'manager',
    summary: 'Edit, retire or bring back a loom',
    body: loomChangeSchema,
    answer: loomSchema,
  },
  'GET /stop-reasons': {
    caller: 'operator',
    summary: 'List stop reasons',
    answer: stopReasonSchema.array(),
  },
  'POST /stop-reasons': {
    caller: 'manager',
    summary: 'Add a stop reason',
    body: newStopReasonSchema,
    status: 201,
    answer: stopReasonSchema,
  },
  'PATCH /stop-reasons/:id': {
    caller: 'manager',
    summary: 'Edit or retire a stop reason',
    body: stopReasonChangeSchema,
    answer: stopReasonSchema,
  },
  'GET /defect-types': {
    caller: 'operator',
    summary: 'List defect types',
    answer: defectTypeSchema.array(),
  },
  'POST /defect-types': {
    caller: 'manager',
    summary: 'Add a defect type',
    body: newDefectTypeSchema,
    status: 201,
    answer: defectTypeSchema,
  },
  'PATCH /defect-types/:id': {
    caller: 'manager',
    summary: 'Edit or retire a defect type',
    body: defectTypeChangeSchema,
    answer: defectTypeSchema,
  },
  'GET /alert-rules': {
    caller: 'supervisor',
    summary: 'Read the alert rules',
    answer: alertRulesSchema,
  },
  'PATCH /alert-rules': {
    caller: 'manager',
    summary: 'Change the alert rules',
    body: alertRulesChangeSchema,
    answer: alertRulesSchema,
  },
  'GET /gateways': {
    caller: 'supervisor',
    summary: 'List gateways',
    answer: gatewaySchema.array(),
  },
  'POST /gateways': {
    caller: 'manager',
    summary: 'Add a gateway. Its credential is shown only here',
    body: newGatewaySchema,
    status: 201,
    answer: createdGatewaySchema,
  },
  'PATCH /gateways/:id': {
    caller: 'manager',
    summary: 'Rename or revoke a gateway, or choose its looms',
    body: gatewayChangeSchema,
    answer: gatewaySchema,
  },
};
