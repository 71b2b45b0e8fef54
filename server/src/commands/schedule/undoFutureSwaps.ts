import { nextSwapAfter } from '@weftwatch/domain/schedule/rotation';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate } from '@weftwatch/domain/time';
import { groupBy } from 'es-toolkit';
import { Op, type Attributes } from 'sequelize';

import type { Context } from '../../db/context';
import { Assignment } from '../../db/models/Assignment';
import type { Factory } from '../../db/models/Factory';

/** Of one loom's repeating assignments in one shift, those that stay, each with the days that it gets back. */
const withoutSwapsAfter = (date: string, inOrder: Attributes<Assignment>[]) => {
  const kept: Attributes<Assignment>[] = [];
  for (const assignment of inOrder) {
    const previous = kept.at(-1);
    if (!assignment.bySwap || assignment.date <= date) kept.push(assignment);
    else if (previous?.lastDate === addToDate(assignment.date, -1))
      previous.lastDate = assignment.lastDate;
  }
  return kept;
};

/** Takes back the swaps of runs that have been dropped. The factory must be locked. */
export const undoFutureSwaps = async (context: Context, factory: Factory) => {
  const { transaction, now } = context;
  const { rotation, timeZone } = factory;
  if (!rotation) return;

  const today = dateAt(timeZone, now);
  const ofShifts = { shiftId: rotation.shiftIds, repeats: true };
  const futureSwaps = {
    where: { ...ofShifts, bySwap: true, date: { [Op.gt]: today } },
    transaction,
  };
  const repeating = await Assignment.findAll({
    where: { ...ofShifts, lastDate: { [Op.gte]: today } },
    order: ['date'],
    raw: true,
    transaction,
  });
  const kept = Object.values(groupBy(repeating, ({ loomId, shiftId }) => loomId + shiftId)).flatMap(
    (inOrder) => withoutSwapsAfter(today, inOrder),
  );

  await Assignment.destroy(futureSwaps);
  await Assignment.bulkCreate(kept, {
    updateOnDuplicate: ['lastDate'],
    returning: false,
    transaction,
  });

  const nextDate = nextSwapAfter(rotation, today);
  if (nextDate < rotation.nextDate)
    await factory.update({ rotation: { ...rotation, nextDate } }, { transaction });
};
