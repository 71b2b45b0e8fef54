import { z } from 'zod';

import { voidSchema } from '../contracts/corrections';
import {
  earningsQuerySchema,
  earningsSchema,
  newPayAdjustmentSchema,
  newPayPeriodSchema,
  newPieceRateSchema,
  payAdjustmentSchema,
  payPeriodSchema,
  pieceRateSchema,
} from '../contracts/earnings';
import { XLSX_TYPE } from '../exportName';
import type { Endpoints } from './endpoint';

export const earningsEndpoints = {
  'GET /piece-rates': {
    caller: 'manager',
    summary: 'List piece rates',
    output: pieceRateSchema.array(),
  },
  'POST /piece-rates': {
    caller: 'manager',
    summary: 'Set a rate from a date. It replaces one of the same style and date',
    input: newPieceRateSchema,
    status: 201,
    output: pieceRateSchema,
  },
  'DELETE /piece-rates/:id': {
    caller: 'manager',
    summary: 'Remove a rate that was set by mistake',
    status: 204,
  },
  'GET /pay-adjustments': {
    caller: 'manager',
    summary: 'List advances, deductions and bonuses, voided ones too',
    input: earningsQuerySchema,
    output: payAdjustmentSchema.array(),
  },
  'POST /pay-adjustments': {
    caller: 'manager',
    summary: 'Add an advance, a deduction or a bonus',
    input: newPayAdjustmentSchema,
    status: 201,
    output: payAdjustmentSchema,
  },
  'POST /pay-adjustments/:id/void': {
    caller: 'manager',
    summary: 'Void an advance, a deduction or a bonus',
    input: voidSchema.pick({ note: true }),
    output: payAdjustmentSchema,
  },
  'GET /earnings': {
    caller: 'operatorOrManager',
    summary: 'Read the earnings of a range of dates',
    input: earningsQuerySchema,
    output: earningsSchema,
  },
  'GET /earnings/export.xlsx': {
    caller: 'manager',
    summary: 'Export earnings as a workbook',
    input: earningsQuerySchema,
    output: z.string(),
    mediaType: XLSX_TYPE,
  },
  'GET /pay-periods': {
    caller: 'operatorOrManager',
    summary: 'List closed periods, the latest first',
    output: payPeriodSchema.array(),
  },
  'POST /pay-periods': {
    caller: 'manager',
    summary: 'Close a period, which freezes its statement',
    input: newPayPeriodSchema,
    status: 201,
    output: payPeriodSchema,
  },
} satisfies Endpoints;
