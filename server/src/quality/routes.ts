import { newQualityIssueSchema } from '@weftwatch/domain/contracts/quality';
import { Router } from 'express';

import { memberOf } from '../http/authentication';
import type { Services } from '../services';
import { raiseQualityIssue } from './raiseQualityIssue';

export const qualityRoutes = (services: Services) =>
  Router().post('/quality-issues', async (request, response) => {
    const member = memberOf(request);
    const input = newQualityIssueSchema.parse(request.body);
    response.status(201).json(await raiseQualityIssue(services, member, input));
  });
