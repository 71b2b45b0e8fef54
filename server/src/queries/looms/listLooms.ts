import { loomSchema } from '@weftwatch/domain/contracts/looms';
import type * as Api from '@weftwatch/domain/contracts/types';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { orNotFound } from '@weftwatch/domain/refusal';
import { pick, uniq } from 'es-toolkit';
import type { WhereAttributeHash } from 'sequelize';

import { within, type Context } from '../../db/context';
import { findInBulk } from '../../db/findInBulk';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { anyOf } from '../../db/rows';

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
): Promise<CalculatedLoom[]> => findInBulk(Loom, CALCULATED, within(context, where));

const PRESENTED = loomSchema.keyof().options;

const ON_TILE = uniq([...PRESENTED, ...CALCULATED, 'revision', 'panelSpeed'] as const);

/** As much of a loom as its tile depends on. */
export type TileLoom = Pick<LoomRow, (typeof ON_TILE)[number]>;

export const listLoomsForTiles = (
  context: Context,
  loomIds: string[] | null,
): Promise<TileLoom[]> =>
  findInBulk(Loom, ON_TILE, within(context, loomIds ? { id: anyOf(loomIds) } : {}));

export const findLoom = async (context: Context, id: string) =>
  orNotFound((await listLooms(context, { id })).at(0));

export const presentLoom = (loom: LoomRow): Api.Loom => ({
  ...pick(loom, PRESENTED),
  statusSince: loom.statusSince.toISOString(),
});
