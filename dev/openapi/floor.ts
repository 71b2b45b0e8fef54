import {
  alertChangeSchema,
  alertPageSchema,
  alertSchema,
  alertsQuerySchema,
} from '@weftwatch/domain/contracts/alerts';
import { beamSchema, loadedBeamSchema, newBeamSchema } from '@weftwatch/domain/contracts/beams';
import { voidSchema } from '@weftwatch/domain/contracts/corrections';
import { pageOf, writeSchema } from '@weftwatch/domain/contracts/fields';
import {
  floorPlanSchema,
  floorSchema,
  loomDetailSchema,
  runCountSchema,
} from '@weftwatch/domain/contracts/floor';
import {
  floorStopResultSchema,
  floorStopSchema,
  newFloorStopSchema,
} from '@weftwatch/domain/contracts/floorStops';
import { batchResultSchema, readingSchema } from '@weftwatch/domain/contracts/gateways';
import { newStatusSchema, statusChangeSchema } from '@weftwatch/domain/contracts/looms';
import {
  newCountSchema,
  productionEntrySchema,
  productionQuerySchema,
} from '@weftwatch/domain/contracts/production';
import { newQualityIssueSchema, qualityIssueSchema } from '@weftwatch/domain/contracts/quality';
import { runNameSchema } from '@weftwatch/domain/contracts/shifts';
import {
  newStoppageSchema,
  stoppageChangeSchema,
  stoppageSchema,
  stoppagesQuerySchema,
} from '@weftwatch/domain/contracts/stoppages';
import { MAX_READINGS } from '@weftwatch/domain/limits';
import { z } from 'zod';

import type { Operations } from './operation';

export const floor: Operations = {
  'GET /health': {
    caller: 'anyone',
    summary: 'Check that the server reaches its database',
    answer: z.object({ status: z.literal('ok') }),
  },
  'GET /floor': { caller: 'operator', summary: 'Read every tile', answer: floorSchema },
  'GET /floor/plan': {
    caller: 'operator',
    summary: 'Read what a phone needs for a day offline',
    answer: floorPlanSchema,
  },
  'GET /looms/:id': {
    caller: 'operator',
    summary: 'Read a loom in the current run',
    answer: loomDetailSchema,
  },
  'GET /looms/:id/count': {
    caller: 'operator',
    summary: 'Read the picks and capacity of a loom in any run',
    query: runNameSchema,
    answer: runCountSchema,
  },
  'POST /looms/:id/status': {
    caller: 'operator',
    summary: 'Start a loom or set it idle',
    body: newStatusSchema,
    answer: statusChangeSchema,
  },
  'POST /looms/:id/beams': {
    caller: 'operator',
    summary: 'Load a beam',
    body: newBeamSchema,
    status: 201,
    answer: loadedBeamSchema,
  },
  'GET /beams': {
    caller: 'supervisor',
    summary: 'List beams, the soonest to run out first',
    answer: beamSchema.array(),
  },
  'POST /looms/:id/stoppages': {
    caller: 'operator',
    summary: 'Start a stoppage, or enter a past one',
    body: newStoppageSchema,
    status: 201,
    answer: stoppageSchema,
  },
  'GET /stoppages': {
    caller: 'operator',
    summary: 'List stoppages: newest first, or the unassigned ones longest first',
    query: stoppagesQuerySchema,
    answer: pageOf(stoppageSchema),
  },
  'PATCH /stoppages/:id': {
    caller: 'operator',
    summary: 'Give or change a reason',
    body: stoppageChangeSchema,
    answer: stoppageSchema,
  },
  'POST /stoppages/:id/end': {
    caller: 'operator',
    summary: 'End a stoppage',
    body: writeSchema,
    answer: stoppageSchema,
  },
  'POST /stoppages/:id/void': {
    caller: 'supervisor',
    summary: 'Void a stoppage',
    body: voidSchema,
    answer: stoppageSchema,
  },
  'POST /floor-stops': {
    caller: 'supervisor',
    summary: 'Stop a hall or the whole floor',
    body: newFloorStopSchema,
    status: 201,
    answer: floorStopResultSchema,
  },
  'POST /floor-stops/:id/end': {
    caller: 'supervisor',
    summary: 'Resume the looms of a floor stop',
    body: writeSchema,
    answer: floorStopSchema,
  },
  'GET /production': {
    caller: 'operator',
    summary: 'List the manual counts of a loom',
    query: productionQuerySchema,
    answer: pageOf(productionEntrySchema),
  },
  'POST /production': {
    caller: 'operator',
    summary: 'Log one of picks, metres and a counter reading',
    body: newCountSchema,
    status: 201,
    answer: productionEntrySchema,
  },
  'POST /production/:id/void': {
    caller: 'operator',
    summary: 'Void a count',
    body: voidSchema,
    answer: productionEntrySchema,
  },
  'POST /quality-issues': {
    caller: 'operator',
    summary: 'Raise a quality issue',
    body: newQualityIssueSchema,
    status: 201,
    answer: qualityIssueSchema,
  },
  'POST /gateway/readings': {
    caller: 'gateway',
    summary: 'Send readings. Each is accepted, skipped or rejected on its own',
    body: z.object({ readings: readingSchema.array().max(MAX_READINGS) }),
    answer: batchResultSchema,
  },
  'GET /alerts': {
    caller: 'operator',
    summary: 'List alerts, newest first: by default, the unresolved ones',
    query: alertsQuerySchema,
    answer: alertPageSchema,
  },
  'GET /alerts/:id': { caller: 'operator', summary: 'Read an alert', answer: alertSchema },
  'PATCH /alerts/:id': {
    caller: 'supervisor',
    summary: 'Acknowledge or resolve an alert',
    body: alertChangeSchema,
    answer: alertSchema,
  },
};
