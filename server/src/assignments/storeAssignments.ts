import type { AssignmentChange } from '@weftwatch/domain/contracts/assignments';
import { addToDate } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

export type Target = Pick<AssignmentChange, 'shiftId' | 'date' | 'loomIds' | 'operatorId'>;

/** For one date: the whole run, or with `fromAt` until the next handover. */
export const addForOneRun = (
  { db, transaction }: Scope,
  { loomIds, ...run }: Target,
  fromAt: Date | null,
) =>
  db.Assignment.bulkCreate(
    loomIds.map((loomId) => ({ ...run, loomId, lastDate: run.date, repeats: false, fromAt })),
    { transaction, returning: false },
  );

/** For one date: the whole run, or with `fromAt` the rest of it. It replaces what it covers. */
export const storeForOneRun = async (scope: Scope, target: Target, fromAt: Date | null) => {
  const { shiftId, date, loomIds } = target;
  const covered = fromAt ? { fromAt: { [Op.gte]: fromAt } } : {};
  await scope.db.Assignment.destroy({
    where: { shiftId, date, loomId: loomIds, repeats: false, ...covered },
    transaction: scope.transaction,
  });
  await addForOneRun(scope, target, fromAt);
};

/** From its date until the next repeating assignment. The one before it ends the day before. */
export const storeRepeating = async (scope: Scope, target: Target) => {
  const { db, transaction } = scope;
  const { shiftId, date, loomIds } = target;
  const where = { shiftId, loomId: loomIds };
  await db.Assignment.destroy({ where: { ...where, date }, transaction });
  await db.Assignment.update(
    { lastDate: addToDate(date, -1) },
    { where: { ...where, date: { [Op.lt]: date }, lastDate: { [Op.gte]: date } }, transaction },
  );
  await sql(
    scope,
    `INSERT INTO assignments (id, shift_id, loom_id, operator_id, date, repeats, last_date)
     SELECT gen_random_uuid(), $shiftId, loom, $operatorId, $date, true,
            (SELECT coalesce(min(date) - 1, '9999-12-31') FROM assignments
             WHERE loom_id = loom AND shift_id = $shiftId AND repeats AND last_date > $date)
     FROM unnest($loomIds::uuid[]) AS loom`,
    target,
  );
};
