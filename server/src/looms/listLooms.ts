import type { Loom } from '@weftwatch/domain/contracts/looms';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { orNotFound } from '@weftwatch/domain/refusal';
import type { WhereAttributeHash } from 'sequelize';

import type { LoomFields } from '../db/models/looms';
import { within, type Scope } from '../db/scope';

export const listLooms = async (
  scope: Scope,
  where?: WhereAttributeHash<LoomFields>,
): Promise<LoomFields[]> =>
  sortByCode(await scope.db.Loom.findAll({ ...within(scope, where), raw: true }));

export const findLoom = async (scope: Scope, id: string) =>
  orNotFound((await listLooms(scope, { id })).at(0));

export const presentLoom = (loom: LoomFields): Loom => ({
  id: loom.id,
  factoryId: loom.factoryId,
  code: loom.code,
  hall: loom.hall,
  ratedPicksPerMin: loom.ratedPicksPerMin,
  picksPerMetre: loom.picksPerMetre,
  counterMultiplier: loom.counterMultiplier,
  gatewayId: loom.gatewayId,
  retired: loom.retired,
  status: loom.status,
  statusSince: loom.statusSince.toISOString(),
});
