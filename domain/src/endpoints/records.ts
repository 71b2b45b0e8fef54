import { beamSchema, loadedBeamSchema, newBeamSchema } from '../contracts/beams';
import { voidSchema } from '../contracts/corrections';
import { pageOf, writeSchema } from '../contracts/fields';
import { withTiles } from '../contracts/floor';
import {
  floorStopResultSchema,
  floorStopSchema,
  newFloorStopSchema,
} from '../contracts/floorStops';
import { newStatusSchema, statusChangeSchema } from '../contracts/looms';
import {
  newCountSchema,
  productionEntrySchema,
  productionQuerySchema,
} from '../contracts/production';
import { newQualityIssueSchema, qualityIssueSchema } from '../contracts/quality';
import {
  newStoppageSchema,
  stoppageChangeSchema,
  stoppageSchema,
  stoppagesQuerySchema,
} from '../contracts/stoppages';
import type { Endpoints } from './endpoint';

export const recordEndpoints = {
  'POST /looms/:id/status': {
    caller: 'operator',
    summary: 'Start a loom or set it idle',
    input: newStatusSchema,
    output: withTiles(statusChangeSchema),
  },
  'POST /looms/:id/beams': {
    caller: 'operator',
    summary: 'Load a beam',
    input: newBeamSchema,
    status: 201,
    output: withTiles(loadedBeamSchema),
  },
  'GET /beams': {
    caller: 'supervisor',
    summary: 'List beams, the soonest to run out first',
    output: beamSchema.array(),
  },
  'POST /looms/:id/stoppages': {
    caller: 'operator',
    summary: 'Start a stoppage, or enter a past one',
    input: newStoppageSchema,
    status: 201,
    output: withTiles(stoppageSchema),
  },
  'GET /stoppages': {
    caller: 'operator',
    summary: 'List stoppages: newest first, or the unassigned ones longest first',
    input: stoppagesQuerySchema,
    output: pageOf(stoppageSchema),
  },
  'PATCH /stoppages/:id': {
    caller: 'operator',
    summary: 'Give or change a reason',
    input: stoppageChangeSchema,
    output: withTiles(stoppageSchema),
  },
  'POST /stoppages/:id/end': {
    caller: 'operator',
    summary: 'End a stoppage',
    input: writeSchema,
    output: withTiles(stoppageSchema),
  },
  'POST /stoppages/:id/void': {
    caller: 'supervisor',
    summary: 'Void a stoppage',
    input: voidSchema,
    output: withTiles(stoppageSchema),
  },
  'POST /floor-stops': {
    caller: 'supervisor',
    summary: 'Stop a hall or the whole floor',
    input: newFloorStopSchema,
    status: 201,
    output: withTiles(floorStopResultSchema),
  },
  'POST /floor-stops/:id/end': {
    caller: 'supervisor',
    summary: 'Resume the looms of a floor stop',
    input: writeSchema,
    output: withTiles(floorStopSchema),
  },
  'GET /production': {
    caller: 'operator',
    summary: 'List the manual counts of a loom',
    input: productionQuerySchema,
    output: pageOf(productionEntrySchema),
  },
  'POST /production': {
    caller: 'operator',
    summary: 'Log one of picks, metres and a counter reading',
    input: newCountSchema,
    status: 201,
    output: withTiles(productionEntrySchema),
  },
  'POST /production/:id/void': {
    caller: 'operator',
    summary: 'Void a count',
    input: voidSchema,
    output: withTiles(productionEntrySchema),
  },
  'POST /quality-issues': {
    caller: 'operator',
    summary: 'Raise a quality issue',
    input: newQualityIssueSchema,
    status: 201,
    output: withTiles(qualityIssueSchema),
  },
} satisfies Endpoints;
