import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Headers, queries and bodies can hold secrets, so none of them is logged. */
export const requestLog =
  (log: Logger): RequestHandler =>
  ({ method, path }, response, next) => {
    const start = performance.now();
    response.once('finish', () => {
      const ms = Math.round(performance.now() - start);
      log.info({ method, path, status: response.statusCode, ms }, 'Request');
    });
    next();
  };
