import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { lockLooms } from '../../db/locks';
import { Assignment } from '../../db/models/Assignment';
import { Run } from '../../db/models/Run';
import { listShifts } from '../../queries/schedule/listShifts';
import { loadOwnLoomIds } from '../../queries/schedule/loadOperatorPeriods';
import { runAt } from '../../queries/schedule/storedRuns';
import { addForOneRun } from './storeAssignments';

/** Keeps only what the operator has already begun to work in a shift. */
const cancelComingAssignments = async (context: Context, shiftId: string, operatorId: string) => {
  const { transaction, now } = context;
  const theirs = { shiftId, operatorId };
  const lastRun = await Run.findOne({ where: { shiftId }, order: [['date', 'DESC']], transaction });
  if (!lastRun) {
    await Assignment.destroy({ where: theirs, transaction });
    return;
  }

  const afterLastRun = { [Op.gt]: lastRun.date };
  await Assignment.destroy({
    where: {
      ...theirs,
      [Op.or]: [{ date: afterLastRun }, { fromAt: { [Op.gte]: new Date(now) } }],
    },
    transaction,
  });
  await Assignment.update(
    { lastDate: lastRun.date },
    { where: { ...theirs, lastDate: afterLastRun }, transaction },
  );
};

/** Takes someone who is no longer an operator off their looms from now. What they worked stays. */
export const releaseLooms = async (context: Context, userId: string) => {
  const run = await runAt(context, context.now);
  if (run) {
    const loomIds = await loadOwnLoomIds(context, userId);
    await lockLooms(context, loomIds);
    const target = { shiftId: run.shiftId, date: run.date, loomIds, operatorId: null };
    await addForOneRun(context, target, new Date(context.now));
  }
  for (const shift of await listShifts(context))
    await cancelComingAssignments(context, shift.id, userId);
};
