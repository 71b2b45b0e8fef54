import { Refusal } from '@weftwatch/domain/refusal';
import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { addressOf } from './params';

const MOST_REQUESTS = 20_000;
const PER_SECONDS = 10;

/** Stops a runaway client. It is counted in memory, so that refusing costs no query. */
export const floodLimit = (): RequestHandler => {
  const limiter = new RateLimiterMemory({ points: MOST_REQUESTS, duration: PER_SECONDS });
  return async (request, response, next) => {
    const { consumedPoints } = await limiter.penalty(addressOf(request));
    if (consumedPoints > MOST_REQUESTS) {
      response.set('Retry-After', String(PER_SECONDS));
      throw new Refusal('too_many_tries');
    }
    next();
  };
};
