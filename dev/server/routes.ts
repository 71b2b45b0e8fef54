import { instant } from '@weftwatch/domain/contracts/fields';
import { Refusal } from '@weftwatch/domain/refusal';
import { json, Router } from 'express';
import { z } from 'zod';

import type { StandInServices } from './standIns';

const clockSchema = z.object({ now: instant.nullable() });

/** What the stand-ins caught, and the clock, for callers on this machine. */
export const devRoutes = ({ mailer, push, clock }: StandInServices) =>
  Router()
    .use('/dev', ({ socket }, _response, next) => {
      if (socket.remoteAddress !== socket.localAddress) throw new Refusal('not_found');
      next();
    })
    .get('/dev/mail', (_request, response) => {
      response.json(mailer.caught);
    })
    .get('/dev/pushes', (_request, response) => {
      response.json(push.caught);
    })
    .put('/dev/clock', json(), (request, response) => {
      const { now } = clockSchema.parse(request.body);
      clock.hold(now === null ? null : Date.parse(now));
      response.json({ now });
    });
