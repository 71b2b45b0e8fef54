import { Refusal } from '@weftwatch/domain/refusal';
import { withTimeout } from 'es-toolkit';
import type { RequestHandler } from 'express';

import { checkWritable } from '../db/sql/write/postgres';
import type { Services } from '../services';

const TIMEOUT_MS = 3000;

export const health =
  ({ db }: Services): RequestHandler =>
  async (_request, response) => {
    await withTimeout(() => checkWritable({ db }), TIMEOUT_MS).catch(() => {
      throw new Refusal('unavailable');
    });
    response.json({ status: 'ok' });
  };
