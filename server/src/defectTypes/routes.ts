import { newDefectTypeSchema, defectTypeChangeSchema } from '@weftwatch/domain/contracts/quality';
import { canManage } from '@weftwatch/domain/permissions';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import { idOf } from '../http/params';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { listDefectTypes, presentDefectType } from './listDefectTypes';
import { addDefectType, editDefectType } from './saveDefectType';

export const defectTypeRoutes = (services: Services) =>
  Router()
    .get('/defect-types', async (request, response) => {
      const types = await listDefectTypes(await readFactory(services, memberOf(request)));
      response.json(types.map(presentDefectType));
    })
    .post('/defect-types', async (request, response) => {
      const member = memberOf(request, canManage);
      const type = await addDefectType(services, member, newDefectTypeSchema.parse(request.body));
      response.status(201).json(presentDefectType(type));
    })
    .patch('/defect-types/:id', async (request, response) => {
      const member = memberOf(request, canManage);
      const change = defectTypeChangeSchema.parse(request.body);
      response.json(
        presentDefectType(await editDefectType(services, member, idOf(request), change)),
      );
    });
