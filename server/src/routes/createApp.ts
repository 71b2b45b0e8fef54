import { MAX_BODY_BYTES } from '@weftwatch/domain/limits';
import { Refusal } from '@weftwatch/domain/refusal';
import compression from 'compression';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';

import { answerErrors } from '../http/errors';
import { floodLimit } from '../http/floodLimit';
import { health } from '../http/health';
import { requestLog } from '../http/requestLog';
import type { Transport } from '../http/transport';
import type { Services } from '../services';
import { apiRouter } from './apiRouter';

/** `front` is whatever the entry point wants to see each request first. */
export const createApp = (services: Services, transport: Transport, front: RequestHandler[]) =>
  express()
    .set('trust proxy', transport.trustedProxies)
    .set('etag', false)
    .use(...front, helmet())
    .get('/health', health(services))
    .use(requestLog(services.log), (request, response, next) => {
      if (!transport.accepts(request)) throw new Refusal('https_required');
      // The JSON parser has the same limit, but answers only once the upload has ended.
      if (Number(request.get('content-length')) > MAX_BODY_BYTES) {
        throw new Refusal('body_too_large');
      }
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(floodLimit(), compression({ level: 1 }))
    // Read as text, since gateways label their JSON with any type and charset.
    .use(express.text({ limit: MAX_BODY_BYTES, type: () => true }))
    .use(apiRouter(services))
    .use(() => {
      throw new Refusal('not_found');
    })
    .use(answerErrors(services.log));
