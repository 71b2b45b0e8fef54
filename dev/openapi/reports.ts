import {
  missingCountSchema,
  rankingSchema,
  reportChoicesSchema,
  reportQuerySchema,
  reportSchema,
} from '@weftwatch/domain/contracts/reports';
import { MAX_MISSING_COUNTS } from '@weftwatch/domain/limits';
import { z } from 'zod';

import type { Operations } from './operation';

export const reports: Operations = {
  'GET /reports': {
    caller: 'supervisor',
    summary: 'Read the totals of a range of dates',
    query: reportQuerySchema,
    answer: reportSchema,
  },
  'GET /reports/looms': {
    caller: 'supervisor',
    summary: 'Rank looms, worst first',
    query: reportQuerySchema,
    answer: rankingSchema,
  },
  'GET /reports/choices': {
    caller: 'supervisor',
    summary: 'List the shifts and operators to filter by',
    query: reportQuerySchema,
    answer: reportChoicesSchema,
  },
  'GET /reports/missing-counts': {
    caller: 'supervisor',
    summary: `List the finished runs for which a manual loom has no count, the latest ${MAX_MISSING_COUNTS}`,
    query: reportQuerySchema,
    answer: z.array(missingCountSchema),
  },
  'GET /reports/export.csv': {
    caller: 'supervisor',
    summary: 'Export a row for each date, shift, loom, operator and style',
    query: reportQuerySchema,
    answer: z.string(),
    mediaType: 'text/csv',
  },
};
