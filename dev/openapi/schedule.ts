import { assignmentChangeSchema, assignmentSchema } from '@weftwatch/domain/contracts/assignments';
import {
  dayOffSchema,
  newDayOffSchema,
  newShiftSchema,
  runNameSchema,
  runsQuerySchema,
  shiftChangeSchema,
  shiftRunSchema,
  shiftSchema,
} from '@weftwatch/domain/contracts/shifts';

import type { Operations } from './operation';

export const schedule: Operations = {
  'GET /shifts': { caller: 'operator', summary: 'List shifts', answer: shiftSchema.array() },
  'POST /shifts': {
    caller: 'manager',
    summary: 'Add a shift',
    body: newShiftSchema,
    status: 201,
    answer: shiftSchema,
  },
  'PATCH /shifts/:id': {
    caller: 'manager',
    summary: 'Edit or retire a shift',
    body: shiftChangeSchema,
    answer: shiftSchema,
  },
  'GET /runs': {
    caller: 'operator',
    summary: 'List the runs of a date',
    query: runsQuerySchema,
    answer: shiftRunSchema.array(),
  },
  'GET /days-off': { caller: 'supervisor', summary: 'List days off', answer: dayOffSchema.array() },
  'POST /days-off': {
    caller: 'manager',
    summary: 'Mark a date off',
    body: newDayOffSchema,
    status: 201,
    answer: dayOffSchema,
  },
  'DELETE /days-off/:id': { caller: 'manager', summary: 'Undo a day off', status: 204 },
  'GET /assignments': {
    caller: 'operator',
    summary: 'List who has each loom in a run',
    query: runNameSchema,
    answer: assignmentSchema.array(),
  },
  'PUT /assignments': {
    caller: 'supervisor',
    summary: 'Assign or hand over looms',
    body: assignmentChangeSchema,
    answer: assignmentSchema.array(),
  },
};
