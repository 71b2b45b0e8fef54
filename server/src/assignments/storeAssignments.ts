import type { AssignmentChange } from '@weftwatch/domain/contracts/assignments';
import { addToDate } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

export type Target = Pick<AssignmentChange, 'shiftId' | 'date' | 'loomIds' | 'operatorId'>;

/** For one date: the whole run, or with `fromAt` the rest of it. It replaces what it covers. */
export const storeForOneRun = async (scope: Scope, target: Target, fromAt: Date | null) => {
  const { db, transaction } = scope;
  const { shiftId, date, loomIds, operatorId } = target;
  const covered = fromAt ? { fromAt: { [Op.gte]: fromAt } } : {};
  await db.Assignment.destroy({
    where: { shiftId, date, loomId: loomIds, repeats: false, ...covered },
    transaction,
  });
  await db.Assignment.bulkCreate(
    loomIds.map((loomId) => ({
      shiftId,
      loomId,
      operatorId,
      date,
      lastDate: date,
      repeats: false,
      fromAt,
    })),
    { transaction, returning: false },
  );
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
