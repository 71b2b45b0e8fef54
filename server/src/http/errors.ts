import { describeIssues, Refusal } from '@weftwatch/domain/refusal';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z, ZodError } from 'zod';

import { refusalOfDatabaseError } from '../db/errors';

// How Express and its body parser report a request that they cannot read.
const expressError = z.object({ status: z.number().min(400).max(499) });

const refusalOf = (error: unknown) => {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return new Refusal('invalid_input', describeIssues(error));
  const status = expressError.safeParse(error).data?.status;
  if (status) return new Refusal(status === 413 ? 'body_too_large' : 'unreadable_request');
  return refusalOfDatabaseError(error) ?? new Refusal('server_error');
};

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const { status, body } = refusalOf(error);
    if (status >= 500)
      log.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    // A download that broke off must not look complete.
    if (response.headersSent) response.destroy();
    else response.status(status).json(body);
  };
