import { beamSchema, loadedBeamSchema, newBeamSchema } from '../contracts/beams';
import { loomRecordsQuerySchema, voidSchema } from '../contracts/corrections';
import { pageOf, writeSchema } from '../contracts/fields';
import { withTiles } from '../contracts/floor';
import {
  floorStopResultSchema,
  floorStopSchema,
  newFloorStopSchema,
} from '../contracts/floorStops';
import { newHandoverNoteSchema } from '../contracts/handoverNotes';
import { idlePeriodSchema, newStatusSchema, statusChangeSchema } from '../contracts/looms';
import { newCountSchema, productionEntrySchema } from '../contracts/production';
import { newQualityIssueSchema, qualityIssueSchema } from '../contracts/quality';
import {
  newRepairSchema,
  newStoppageSchema,
  stoppageChangeSchema,
  stoppageSchema,
  stoppagesQuerySchema,
} from '../contracts/stoppages';
import type { Endpoints } from './endpoint';

export const recordEndpoints = {
  'POST /looms/:id/status': {
    caller: 'operator',
    summary: 'Start a loom, set it idle, or enter past idle time',
    input: newStatusSchema,
    output: withTiles(statusChangeSchema),
  },
  'GET /idle-periods': {
    caller: 'operator',
    summary: 'List the idle periods of a loom',
    input: loomRecordsQuerySchema,
    output: pageOf(idlePeriodSchema),
  },
  'POST /idle-periods/:id/void': {
    caller: 'supervisor',
    summary: 'Void an idle period',
    input: voidSchema,
    output: withTiles(idlePeriodSchema),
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
  'GET /stoppages/:id': { caller: 'operator', summary: 'Read a stoppage', output: stoppageSchema },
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
  'POST /stoppages/:id/take': {
    caller: 'operator',
    summary: 'Say that you are on a breakdown. Of operators, only a fitter may',
    input: writeSchema,
    output: withTiles(stoppageSchema),
  },
  'POST /stoppages/:id/repair': {
    caller: 'operator',
    summary: 'End a breakdown as repaired. Of operators, only a fitter may',
    input: newRepairSchema,
    output: withTiles(stoppageSchema),
  },
  'POST /handover-notes': {
    caller: 'supervisor',
    summary: 'Write a note for the next shift',
    input: newHandoverNoteSchema,
    status: 201,
    output: withTiles(newHandoverNoteSchema),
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
  'GET /floor-stops/:id': {
    caller: 'supervisor',
    summary: 'Read a floor stop',
    output: floorStopSchema,
  },
  'POST /floor-stops/:id/void': {
    caller: 'supervisor',
    summary: 'Void a floor stop on all of its looms',
    input: voidSchema,
    output: withTiles(floorStopSchema),
  },
  'GET /production': {
    caller: 'operator',
    summary: 'List the manual counts of a loom',
    input: loomRecordsQuerySchema,
    output: pageOf(productionEntrySchema),
  },
  'POST /production': {
    caller: 'operator',
    summary: 'Log or correct a count: picks, metres, a counter reading, or the loom’s panel',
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
  'GET /quality-issues': {
    caller: 'operator',
    summary: 'List the quality issues of a loom',
    input: loomRecordsQuerySchema,
    output: pageOf(qualityIssueSchema),
  },
  'POST /quality-issues/:id/void': {
    caller: 'operator',
    summary: 'Void a quality issue',
    input: voidSchema,
    output: withTiles(qualityIssueSchema),
  },
} satisfies Endpoints;
