import type * as Api from '@weftwatch/domain/contracts/types';
import type { CallerKind } from '@weftwatch/domain/endpoints/endpoint';
import { canManage, canSupervise } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';
import type { Request } from 'express';

import { bearerOf } from '../http/params';
import { callerWith, type Caller } from '../queries/accounts/accessTokens';
import { findByCredential, type PostingGateway } from '../queries/gateways/findByCredential';
import type { Services } from '../services';

/** What a route's handler is told about each kind of caller. */
export interface Identities {
  anyone: object;
  gateway: { gateway: PostingGateway };
  user: { caller: Caller };
  operator: { caller: Caller; member: Api.Member };
  supervisor: Identities['operator'];
  manager: Identities['operator'];
}

const mayCallAs = { operator: () => true, supervisor: canSupervise, manager: canManage };

/** Finds out who is calling, and refuses them unless they are of the endpoint's kind. */
export const identifyCaller = async (
  services: Services,
  request: Request,
  kind: CallerKind,
): Promise<Identities[CallerKind]> => {
  if (kind === 'anyone') return {};
  if (kind === 'gateway') return { gateway: await findByCredential(bearerOf(request)) };

  const caller = await callerWith(services, bearerOf(request));
  if (!caller) throw new Refusal('not_signed_in');
  if (kind === 'user') return { caller };

  const { member } = caller;
  if (!member) throw new Refusal('no_factory');
  if (!mayCallAs[kind](member)) throw new Refusal('not_allowed');
  return { caller, member };
};
