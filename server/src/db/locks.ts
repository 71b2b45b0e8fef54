import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { Transaction, type WhereAttributeHash } from 'sequelize';

import { within, type Connection, type Context } from './context';
import { Factory } from './models/Factory';
import { Loom, type LoomRow } from './models/Loom';

// Locks are always taken in this order: the factory, then floor stops, then looms.

/** Unlike FOR UPDATE, this lets others insert rows that refer to the locked one. */
export const lock = Transaction.LOCK.NO_KEY_UPDATE;

/** Taken by changes to the schedule, the members and the lists, so that they happen in turn. */
export const lockFactory = async ({ transaction }: Connection, factoryId: string) =>
  orNotFound(await Factory.findByPk(factoryId, { lock, transaction }));

export const lockLoomsWhere = (
  context: Context,
  where: WhereAttributeHash<LoomRow> = {},
): Promise<LoomRow[]> =>
  // Locked in id order, so that two batches cannot deadlock.
  Loom.findAll({ ...within(context, where), order: ['id'], lock, raw: true });

export const lockLooms = async (context: Context, ids: readonly string[]) => {
  const looms = await lockLoomsWhere(context, { id: [...ids] });
  if (looms.length < new Set(ids).size) throw new Refusal('not_found');
  return looms;
};

export const lockLoom = async (context: Context, id: string) => {
  const [loom] = await lockLoomsWhere(context, { id });
  return orNotFound(loom);
};
