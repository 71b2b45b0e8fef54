import {
  alertChangeSchema,
  alertRulesChangeSchema,
  alertsQuerySchema,
} from '@weftwatch/domain/contracts/alerts';
import { canManage, canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { editFactory } from '../factory/editFactory';
import { presentAlertRules } from '../factory/presentFactory';
import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { findAlert, listAlerts } from './listAlerts';
import { moveAlert } from './moveAlert';

export const alertRoutes = (services: Services) =>
  Router()
    .get('/alerts', async (request, response) => {
      const member = memberOf(request);
      const query = alertsQuerySchema.parse(request.query);
      response.json(await listAlerts(await readFactory(services, member), member, query));
    })
    .get('/alerts/:id', async (request, response) => {
      const member = memberOf(request);
      response.json(await findAlert(await readFactory(services, member), member, idOf(request)));
    })
    .patch('/alerts/:id', async (request, response) => {
      const member = memberOf(request, canSupervise);
      const { state } = alertChangeSchema.parse(request.body);
      response.json(await moveAlert(services, member, idOf(request), state));
    })
    .get('/alert-rules', async (request, response) => {
      const { factory } = await readFactory(services, memberOf(request, canSupervise));
      response.json(presentAlertRules(factory));
    })
    .patch('/alert-rules', async (request, response) => {
      const member = memberOf(request, canManage);
      const change = alertRulesChangeSchema.parse(request.body);
      response.json(presentAlertRules(await editFactory(services, member, change)));
    });
