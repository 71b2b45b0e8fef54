import { nextSwapAfter } from '@weftwatch/domain/schedule/rotation';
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

/** Takes back the swaps that were stored for dates after `lastDate`. The factory must be locked. */
export const undoFutureSwaps = async (
  { transaction }: Context,
  factory: Factory,
  lastDate: string,
) => {
  const { rotation } = factory;
  if (!rotation) return;

  const ofShifts = { shiftId: rotation.shiftIds, repeats: true };
  const futureSwaps = {
    where: { ...ofShifts, bySwap: true, date: { [Op.gt]: lastDate } },
    transaction,
  };
  const repeating = await Assignment.findAll({
    where: { ...ofShifts, lastDate: { [Op.gte]: lastDate } },
    order: ['date'],
    raw: true,
    transaction,
  });
  const kept = Object.values(groupBy(repeating, ({ loomId, shiftId }) => loomId + shiftId)).flatMap(
    (inOrder) => withoutSwapsAfter(lastDate, inOrder),
  );

  await Assignment.destroy(futureSwaps);
  await Assignment.bulkCreate(kept, {
    updateOnDuplicate: ['lastDate'],
    returning: false,
    transaction,
  });

  const nextDate = nextSwapAfter(rotation, lastDate);
  if (nextDate < rotation.nextDate)
    await factory.update({ rotation: { ...rotation, nextDate } }, { transaction });
};
