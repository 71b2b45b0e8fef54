import type { Gateway } from '@weftwatch/domain/contracts/gateways';
import { groupBy } from 'es-toolkit';

import { idsOf } from '../db/byLoom';
import { within, type Scope } from '../db/scope';

export const listGateways = async (scope: Scope, where?: { id: string }) => {
  const { db } = scope;
  const gateways = await db.Gateway.findAll({
    ...within(scope, where),
    order: ['revoked', 'name'],
  });
  const looms = await db.Loom.findAll({
    ...within(scope, { gatewayId: idsOf(gateways) }),
    attributes: ['id', 'gatewayId'],
    raw: true,
  });
  const loomsOf = groupBy(looms, (loom) => String(loom.gatewayId));
  return gateways.map(({ id, name, revoked, lastSeen, lastRejection }): Gateway => ({
    id,
    name,
    revoked,
    lastSeen: lastSeen?.toISOString() ?? null,
    lastRejection,
    loomIds: idsOf(loomsOf[id] ?? []),
  }));
};
