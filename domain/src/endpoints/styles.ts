import { beamRecordSchema, loadedBeamSchema } from '../contracts/beams';
import { loomRecordsQuerySchema, voidSchema } from '../contracts/corrections';
import { pageOf } from '../contracts/fields';
import { withTiles } from '../contracts/floor';
import {
  loomSetupSchema,
  newStyleChangeSchema,
  newStyleSchema,
  styleChangeVoidSchema,
  styleEditSchema,
  styleSchema,
} from '../contracts/styles';
import type { Endpoints } from './endpoint';

export const styleEndpoints = {
  'GET /styles': {
    caller: 'operator',
    summary: 'List styles, retired ones too',
    output: styleSchema.array(),
  },
  'POST /styles': {
    caller: 'manager',
    summary: 'Add a style',
    input: newStyleSchema,
    status: 201,
    output: styleSchema,
  },
  'PATCH /styles/:id': {
    caller: 'manager',
    summary: 'Edit, retire or bring back a style. No loom changes',
    input: styleEditSchema,
    output: styleSchema,
  },
  'POST /style-changes': {
    caller: 'supervisor',
    summary: 'Put looms on a style, now or from an earlier time',
    input: newStyleChangeSchema,
    status: 201,
    output: withTiles(newStyleChangeSchema.required()),
  },
  'POST /style-changes/:id/void': {
    caller: 'supervisor',
    summary: 'Void a style change',
    input: styleChangeVoidSchema,
    output: withTiles(loomSetupSchema.pick({ id: true })),
  },
  'GET /setups': {
    caller: 'operator',
    summary: 'List the changes to a loom’s style, density and speed',
    input: loomRecordsQuerySchema,
    output: pageOf(loomSetupSchema),
  },
  'GET /looms/:id/beams': {
    caller: 'operator',
    summary: 'List a loom’s beams, with the metres and stops of each',
    input: loomRecordsQuerySchema.omit({ loomId: true }),
    output: pageOf(beamRecordSchema),
  },
  'POST /beams/:id/void': {
    caller: 'operator',
    summary: 'Void a beam',
    input: voidSchema,
    output: withTiles(loadedBeamSchema),
  },
} satisfies Endpoints;
