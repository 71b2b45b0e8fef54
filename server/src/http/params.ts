import { id } from '@weftwatch/domain/contracts/fields';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import type { Request } from 'express';

/** The `:id` of the path. What is not an id names no record. */
export const idOf = (request: Request) => orNotFound(id.safeParse(request.params.id).data);

/** Behind a trusted proxy, the address that the proxy saw. */
export const addressOf = (request: Request) => request.ip ?? 'unknown';

export const bearerOf = (request: Request) =>
  /^Bearer +(\S+)/i.exec(request.get('authorization') ?? '')?.[1] ?? '';

export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('unreadable_request');
  }
};
