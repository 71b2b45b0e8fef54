import type * as Api from '@weftwatch/domain/contracts/types';
import { endpoints, type Route } from '@weftwatch/domain/endpoints/all';
import type { CallerKind } from '@weftwatch/domain/endpoints/endpoint';
import { floorWriteRoutes } from '@weftwatch/domain/endpoints/floorWrites';
import { canManage, canSeeEarnings, canSupervise } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';
import type { Request } from 'express';

import type { Device } from '../db/models/Device';
import { bearerOf } from '../http/params';
import { sharedReads } from '../http/sharedReads';
import { callerWith, type Caller } from '../queries/accounts/accessTokens';
import { findDevice } from '../queries/crew/listDevices';
import { findByCredential, type PostingGateway } from '../queries/gateways/findByCredential';
import type { Services } from '../services';

/** What a route's handler is told about each kind of caller. */
export interface Identities {
  anyone: object;
  gateway: { gateway: PostingGateway };
  device: { device: Device };
  user: { caller: Caller };
  operator: { caller: Caller; member: Api.Member };
  supervisor: Identities['operator'];
  manager: Identities['operator'];
  operatorOrManager: Identities['operator'];
}

const mayCallAs = {
  operator: () => true,
  supervisor: canSupervise,
  manager: canManage,
  operatorOrManager: canSeeEarnings,
};

// Looms that each post for themselves send one credential many times at once.
const gatewayWith = sharedReads(findByCredential);

/** Finds out who is calling, and refuses them unless they are of the endpoint's kind. */
export const identifyCaller = async (
  services: Services,
  request: Request,
  route: Route,
): Promise<Identities[CallerKind]> => {
  const kind = endpoints[route].caller;
  if (kind === 'anyone') return {};
  if (kind === 'gateway') return { gateway: await gatewayWith(bearerOf(request)) };

  if (kind === 'device') return { device: await findDevice(bearerOf(request)) };

  const isFloorWrite = Object.values<Route>(floorWriteRoutes).includes(route);
  const caller = await callerWith(services, bearerOf(request), { isFloorWrite });
  if (!caller) throw new Refusal('not_signed_in');
  if (kind === 'user') return { caller };

  const { member } = caller;
  if (!member) throw new Refusal('no_factory');
  if (!mayCallAs[kind](member)) throw new Refusal('not_allowed');
  return { caller, member };
};
