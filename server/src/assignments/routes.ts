import { assignmentChangeSchema } from '@weftwatch/domain/contracts/assignments';
import { runNameSchema } from '@weftwatch/domain/contracts/shifts';
import { canSupervise } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { assignLooms } from './assignLooms';
import { listAssignments } from './listAssignments';

export const assignmentRoutes = (services: Services) =>
  Router()
    .get('/assignments', async (request, response) => {
      const member = memberOf(request);
      const run = runNameSchema.parse(request.query);
      response.json(await listAssignments(await readFactory(services, member), member, run));
    })
    .put('/assignments', async (request, response) => {
      const member = memberOf(request, canSupervise);
      response.json(
        await assignLooms(services, member, assignmentChangeSchema.parse(request.body)),
      );
    });
