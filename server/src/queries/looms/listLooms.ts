import type * as Api from '@weftwatch/domain/contracts/types';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { orNotFound } from '@weftwatch/domain/refusal';
import type { WhereAttributeHash } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Loom, type LoomRow } from '../../db/models/Loom';

export const listLooms = async (
  context: Context,
  where?: WhereAttributeHash<LoomRow>,
): Promise<LoomRow[]> => sortByCode(await Loom.findAll({ ...within(context, where), raw: true }));

const CALCULATED = [
  'id',
  'wokeAt',
  'gatewayId',
  'counterSeries',
  'handCountedUntil',
  'styleId',
  'ratedPicksPerMin',
  'picksPerMetre',
  'setupChangedAt',
] as const;

/** As much of a loom as its figures depend on. */
export type CalculatedLoom = Pick<LoomRow, (typeof CALCULATED)[number]>;

export const listLoomsToCalculate = (
  context: Context,
  where?: WhereAttributeHash<LoomRow>,
): Promise<CalculatedLoom[]> =>
  Loom.findAll({ ...within(context, where), attributes: [...CALCULATED], raw: true });

export const findLoom = async (context: Context, id: string) =>
  orNotFound((await listLooms(context, { id })).at(0));

export const presentLoom = (loom: LoomRow): Api.Loom => ({
  id: loom.id,
  factoryId: loom.factoryId,
  code: loom.code,
  hall: loom.hall,
  styleId: loom.styleId,
  ratedPicksPerMin: loom.ratedPicksPerMin,
  picksPerMetre: loom.picksPerMetre,
  counterMultiplier: loom.counterMultiplier,
  countedByPanel: loom.countedByPanel,
  gatewayId: loom.gatewayId,
  retired: loom.retired,
  status: loom.status,
  statusSince: loom.statusSince.toISOString(),
});
