import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { Transaction, type WhereAttributeHash } from 'sequelize';

import type { LoomFields } from './models/looms';
import { within, type Scope } from './scope';
import type { Connection } from './sql';

// Locks are always taken in this order: the factory, then looms.

/** Unlike FOR UPDATE, this lets others insert rows that refer to the locked one. */
export const lock = Transaction.LOCK.NO_KEY_UPDATE;

/** Taken by changes to the schedule, the members and the lists, so that they happen in turn. */
export const lockFactory = async ({ db, transaction }: Connection, factoryId: string) =>
  orNotFound(await db.Factory.findByPk(factoryId, { lock, transaction }));

export const lockLoomsWhere = (
  scope: Scope,
  where: WhereAttributeHash<LoomFields> = {},
): Promise<LoomFields[]> =>
  // Locked in id order, so that two batches cannot deadlock.
  scope.db.Loom.findAll({ ...within(scope, where), order: ['id'], lock, raw: true });

export const lockLooms = async (scope: Scope, ids: readonly string[]) => {
  const looms = await lockLoomsWhere(scope, { id: [...ids] });
  if (looms.length < new Set(ids).size) throw new Refusal('not_found');
  return looms;
};

export const lockLoom = async (scope: Scope, id: string) => {
  const [loom] = await lockLoomsWhere(scope, { id });
  return orNotFound(loom);
};
