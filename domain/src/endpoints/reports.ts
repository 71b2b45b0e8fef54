import { z } from 'zod';

import { briefSchema, toDoSchema } from '../contracts/brief';
import { checkPageSchema, checksQuerySchema, confirmationSchema } from '../contracts/checks';
import {
  missingCountSchema,
  rankingSchema,
  repairReportSchema,
  reportChoicesSchema,
  reportQuerySchema,
  reportSchema,
  styleReportSchema,
} from '../contracts/reports';
import { optionalRunSchema } from '../contracts/shifts';
import { XLSX_TYPE } from '../exportName';
import { MAX_MISSING_COUNTS } from '../limits';
import type { Endpoints } from './endpoint';

export const reportEndpoints = {
  'GET /reports': {
    caller: 'supervisor',
    summary: 'Read the totals of a range of dates',
    input: reportQuerySchema,
    output: reportSchema,
  },
  'GET /reports/looms': {
    caller: 'supervisor',
    summary: 'Rank looms, worst first',
    input: reportQuerySchema,
    output: rankingSchema,
  },
  'GET /reports/styles': {
    caller: 'supervisor',
    summary: 'Compare styles and warp lots',
    input: reportQuerySchema,
    output: styleReportSchema,
  },
  'GET /reports/choices': {
    caller: 'supervisor',
    summary: 'List the shifts, operators and halls to filter by',
    input: reportQuerySchema,
    output: reportChoicesSchema,
  },
  'GET /reports/missing-counts': {
    caller: 'supervisor',
    summary: `List the finished runs for which a manual loom has no count, the latest ${MAX_MISSING_COUNTS}`,
    input: reportQuerySchema,
    output: z.array(missingCountSchema),
  },
  'GET /reports/export.csv': {
    caller: 'supervisor',
    summary: 'Export a row for each date, shift, loom, operator and style',
    input: reportQuerySchema,
    output: z.string(),
    mediaType: 'text/csv',
  },
  'GET /reports/export.xlsx': {
    caller: 'supervisor',
    summary: 'Export the same rows as a workbook, with their totals',
    input: reportQuerySchema,
    output: z.string(),
    mediaType: XLSX_TYPE,
  },
  'GET /reports/repairs': {
    caller: 'supervisor',
    summary: 'Count breakdowns, and how long they waited and took',
    input: reportQuerySchema,
    output: repairReportSchema,
  },
  'GET /brief': {
    caller: 'supervisor',
    summary: 'Read a run on one page: by default, the last that ended',
    input: optionalRunSchema,
    output: briefSchema,
  },
  'GET /to-do': {
    caller: 'supervisor',
    summary: 'Count what waits for a supervisor',
    output: toDoSchema,
  },
  'GET /checks': {
    caller: 'supervisor',
    summary: 'List what makes a figure doubtful, the latest first',
    input: checksQuerySchema,
    output: checkPageSchema,
  },
  'POST /checks/confirm': {
    caller: 'supervisor',
    summary: 'Say that a doubted figure is right',
    input: confirmationSchema,
    status: 204,
  },
} satisfies Endpoints;
