import { pipeline } from 'node:stream/promises';

import { reportQuerySchema } from '@weftwatch/domain/contracts/reports';
import { canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { exportCsv } from './exportCsv';
import { listChoices } from './listChoices';
import { listMissingCounts } from './missingCounts';
import { rankLooms } from './rankLooms';
import { readReport } from './readReport';

export const reportRoutes = (services: Services) =>
  Router()
    .get('/reports', async (request, response) => {
      const scope = await readFactory(services, memberOf(request, canSupervise));
      response.json(await readReport(scope, reportQuerySchema.parse(request.query)));
    })
    .get('/reports/looms', async (request, response) => {
      const scope = await readFactory(services, memberOf(request, canSupervise));
      response.json(await rankLooms(scope, reportQuerySchema.parse(request.query)));
    })
    .get('/reports/choices', async (request, response) => {
      const scope = await readFactory(services, memberOf(request, canSupervise));
      response.json(await listChoices(scope, reportQuerySchema.parse(request.query)));
    })
    .get('/reports/missing-counts', async (request, response) => {
      const scope = await readFactory(services, memberOf(request, canSupervise));
      response.json(await listMissingCounts(scope, reportQuerySchema.parse(request.query)));
    })
    .get('/reports/export.csv', async (request, response) => {
      const scope = await readFactory(services, memberOf(request, canSupervise));
      const query = reportQuerySchema.parse(request.query);
      const csv = await exportCsv(scope, query);
      await pipeline(csv, response.attachment(`weftwatch-${query.from}-${query.to}.csv`));
    });
