import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { Gateway } from '../../db/models/Gateway';
import { idsOf, included } from '../../db/rows';
import { isSilentSince, loadGatewayStates } from './loadGatewayStates';

export const listGateways = async (context: Context, where?: { id: string }) => {
  const gateways = await Gateway.findAll({
    ...within(context, where),
    include: { association: 'looms', attributes: ['id'] },
    order: ['revoked', 'name', ['looms', 'id', 'ASC']],
  });
  const doubtful = await loadGatewayStates(context, { onlyDoubtful: true });
  return gateways.map((gateway): Api.Gateway => {
    const { id, name, revoked, lastSeen, lastRejection, problem } = gateway;
    const loomIds = idsOf(included(gateway.looms));
    return {
      id,
      name,
      revoked,
      loomIds,
      lastSeen: lastSeen?.toISOString() ?? null,
      lastRejection,
      problem,
      silent: loomIds.length > 0 && isSilentSince(context, lastSeen ?? gateway.createdAt),
      doubtfulLooms: doubtful.filter(({ loom }) => loom?.gatewayId === id).length,
    };
  });
};

export const readGateway = async (context: Context, id: string) =>
  orNotFound((await listGateways(context, { id })).at(0));
