import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { Gateway } from '../../db/models/Gateway';
import { idsOf, included } from '../../db/rows';

export const listGateways = async (context: Context, where?: { id: string }) => {
  const gateways = await Gateway.findAll({
    ...within(context, where),
    include: { association: 'looms', attributes: ['id'] },
    order: ['revoked', 'name', ['looms', 'id', 'ASC']],
  });
  return gateways.map(({ id, name, revoked, lastSeen, lastRejection, looms }): Api.Gateway => ({
    id,
    name,
    revoked,
    lastSeen: lastSeen?.toISOString() ?? null,
    lastRejection,
    loomIds: idsOf(included(looms)),
  }));
};

export const readGateway = async (context: Context, id: string) =>
  orNotFound((await listGateways(context, { id })).at(0));
