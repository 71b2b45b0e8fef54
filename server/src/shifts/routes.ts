import {
  newShiftSchema,
  runsQuerySchema,
  shiftChangeSchema,
} from '@weftwatch/domain/contracts/shifts';
import { canManage } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import { runsOfDate } from '../runs/plannedRuns';
import { presentRun } from '../runs/storedRuns';
import type { Services } from '../services';
import { listShifts, presentShift } from './listShifts';
import { addShift, editShift } from './saveShift';

export const shiftRoutes = (services: Services) =>
  Router()
    .get('/shifts', async (request, response) => {
      const shifts = await listShifts(await readFactory(services, memberOf(request)));
      response.json(shifts.map(presentShift));
    })
    .post('/shifts', async (request, response) => {
      const member = memberOf(request, canManage);
      const shift = await addShift(services, member, newShiftSchema.parse(request.body));
      response.status(201).json(presentShift(shift));
    })
    .patch('/shifts/:id', async (request, response) => {
      const member = memberOf(request, canManage);
      const change = shiftChangeSchema.parse(request.body);
      response.json(presentShift(await editShift(services, member, idOf(request), change)));
    })
    .get('/runs', async (request, response) => {
      const scope = await readFactory(services, memberOf(request));
      const runs = await runsOfDate(scope, runsQuerySchema.parse(request.query).date);
      response.json(runs.map(presentRun));
    });
