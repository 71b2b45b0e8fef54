import type { Member } from '@weftwatch/domain/contracts/members';
import { Refusal } from '@weftwatch/domain/refusal';
import type { Request, RequestHandler } from 'express';

import { callerWith, type Caller } from '../accounts/accessTokens';
import type { Services } from '../services';

const callers = new WeakMap<Request, Caller>();

export const bearerOf = (request: Request) =>
  /^Bearer +(\S+)/i.exec(request.get('authorization') ?? '')?.[1] ?? '';

/** Finds out who is calling. Each route then asks for the caller that it needs. */
export const authentication =
  (services: Services): RequestHandler =>
  async (request, _response, next) => {
    const token = bearerOf(request);
    // A gateway's credential has no dots, and its own route checks it.
    const caller = token.includes('.') && (await callerWith(services, token));
    if (caller) callers.set(request, caller);
    next();
  };

/** Anyone who is signed in, with a factory or without. */
export const callerOf = (request: Request) => {
  const caller = callers.get(request);
  if (!caller) throw new Refusal('not_signed_in');
  return caller;
};

export const memberOf = (request: Request, isAllowed?: (member: Member) => boolean) => {
  const { member } = callerOf(request);
  if (!member) throw new Refusal('no_factory');
  if (isAllowed && !isAllowed(member)) throw new Refusal('not_allowed');
  return member;
};
