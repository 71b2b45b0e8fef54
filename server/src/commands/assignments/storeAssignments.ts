import type * as Api from '@weftwatch/domain/contracts/types';
import { assignmentsIn } from '@weftwatch/domain/operatorPeriods';
import { FOR_GOOD } from '@weftwatch/domain/schedule/rotation';
import { addToDate } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { Assignment } from '../../db/models/Assignment';
import { groupByLoom } from '../../db/rows';
import { loadAssignments } from '../../queries/schedule/loadAssignments';

export type Target = Pick<Api.AssignmentChange, 'shiftId' | 'date' | 'loomIds' | 'operatorId'>;

/** For one date: the whole run, or with `fromAt` until the next handover. */
export const addForOneRun = (
  { transaction }: Context,
  { loomIds, ...run }: Target,
  fromAt: Date | null,
) =>
  Assignment.bulkCreate(
    loomIds.map((loomId) => ({ ...run, loomId, lastDate: run.date, repeats: false, fromAt })),
    { transaction, returning: false },
  );

/** Removes what was assigned for that date alone: in the whole run, or with `fromAt` in the rest of it. */
export const clearRun = async (context: Context, target: Target, fromAt: Date | null) => {
  const { shiftId, date, loomIds } = target;
  const covered = fromAt ? { fromAt: { [Op.gte]: fromAt } } : {};
  await Assignment.destroy({
    where: { shiftId, date, loomId: loomIds, repeats: false, ...covered },
    transaction: context.transaction,
  });
};

/** Ties a run to whoever began it, so that a new repeating assignment from its date leaves it as it is. */
export const keepRunOperators = async (context: Context, { shiftId, date, loomIds }: Target) => {
  const assignments = await loadAssignments(context, [{ shiftId, date }], loomIds);
  const kept = loomIds.flatMap((loomId) => {
    const first = assignmentsIn({ shiftId, date }, assignments.get(loomId) ?? []).find(
      ({ fromAt }) => fromAt === null,
    );
    if (first && !first.repeats) return [];
    return {
      shiftId,
      loomId,
      operatorId: first?.operatorId ?? null,
      date,
      lastDate: date,
      repeats: false,
    };
  });
  await Assignment.bulkCreate(kept, { transaction: context.transaction, returning: false });
};

/** From its date until the next repeating assignment. The one before it ends the day before. */
export const storeRepeating = async (context: Context, target: Target) => {
  const { transaction } = context;
  const { shiftId, date, loomIds, operatorId } = target;
  const where = { shiftId, loomId: loomIds };
  await Assignment.destroy({ where: { ...where, date, repeats: true }, transaction });
  await Assignment.update(
    { lastDate: addToDate(date, -1) },
    { where: { ...where, date: { [Op.lt]: date }, lastDate: { [Op.gte]: date } }, transaction },
  );
  const later = await Assignment.findAll({
    where: { ...where, repeats: true, lastDate: { [Op.gt]: date } },
    order: ['date'],
    raw: true,
    transaction,
  });
  const laterByLoom = groupByLoom(later);
  await Assignment.bulkCreate(
    loomIds.map((loomId) => {
      const next = laterByLoom.get(loomId)?.[0];
      const lastDate = next ? addToDate(next.date, -1) : FOR_GOOD;
      return { shiftId, loomId, operatorId, date, lastDate, repeats: true };
    }),
    { transaction, returning: false },
  );
};
