import { assignmentChangeSchema, assignmentSchema } from '../contracts/assignments';
import {
  dayOffSchema,
  newDayOffSchema,
  newShiftSchema,
  runNameSchema,
  runsQuerySchema,
  shiftChangeSchema,
  shiftChangesSchema,
  shiftRunSchema,
  shiftSchema,
} from '../contracts/shifts';
import type { Endpoints } from './endpoint';

export const scheduleEndpoints = {
  'GET /shifts': { caller: 'operator', summary: 'List shifts', output: shiftSchema.array() },
  'POST /shifts': {
    caller: 'manager',
    summary: 'Add a shift',
    input: newShiftSchema,
    status: 201,
    output: shiftSchema,
  },
  'PATCH /shifts': {
    caller: 'manager',
    summary: 'Edit several shifts together: all of them, or none',
    input: shiftChangesSchema,
    output: shiftSchema.array(),
  },
  'PATCH /shifts/:id': {
    caller: 'manager',
    summary: 'Edit or retire a shift',
    input: shiftChangeSchema,
    output: shiftSchema,
  },
  'GET /runs': {
    caller: 'operator',
    summary: 'List the runs of a date',
    input: runsQuerySchema,
    output: shiftRunSchema.array(),
  },
  'GET /days-off': { caller: 'supervisor', summary: 'List days off', output: dayOffSchema.array() },
  'POST /days-off': {
    caller: 'manager',
    summary: 'Mark a date off',
    input: newDayOffSchema,
    status: 201,
    output: dayOffSchema,
  },
  'DELETE /days-off/:id': { caller: 'manager', summary: 'Undo a day off', status: 204 },
  'GET /assignments': {
    caller: 'operator',
    summary: 'List who has each loom in a run',
    input: runNameSchema,
    output: assignmentSchema.array(),
  },
  'PUT /assignments': {
    caller: 'supervisor',
    summary: 'Assign or hand over looms',
    input: assignmentChangeSchema,
    output: assignmentSchema.array(),
  },
} satisfies Endpoints;
