import type * as Api from '@weftwatch/domain/contracts/types';
import { uniq } from 'es-toolkit';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Assignment } from '../../db/models/Assignment';
import { Loom } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { idsOf } from '../../db/rows';
import { listMembers } from '../accounts/listMembers';
import { listShifts } from '../schedule/listShifts';
import { runsOnDates } from '../schedule/storedRuns';

/** Retired shifts and removed operators stay on offer for the dates that they worked. */
export const listChoices = async (
  context: Context,
  { from, to }: Api.ReportQuery,
): Promise<Api.ReportChoices> => {
  const runs = await runsOnDates(context, from, to);
  const assigned = await Assignment.findAll({
    where: {
      shiftId: uniq(runs.map((run) => run.shiftId)),
      lastDate: { [Op.gte]: from },
      date: { [Op.lte]: to },
    },
    attributes: ['operatorId'],
    group: ['operatorId'],
    raw: true,
  });
  const counted = await ProductionEntry.findAll({
    where: { runId: idsOf(runs), operatorId: { [Op.ne]: null } },
    attributes: ['operatorId'],
    group: ['operatorId'],
    raw: true,
  });
  const workedIds = new Set([...assigned, ...counted].map(({ operatorId }) => operatorId));
  const operators = (await listMembers(context))
    .filter(({ userId, role, active }) => (role === 'operator' && active) || workedIds.has(userId))
    .map(({ userId, shownName }) => ({ userId, name: shownName }));

  const halls = await Loom.findAll({
    ...within(context),
    attributes: ['hall'],
    group: ['hall'],
    order: ['hall'],
    raw: true,
  });

  return {
    halls: halls.map(({ hall }) => hall),
    shifts: (await listShifts(context))
      .filter(({ id, retired }) => !retired || runs.some((run) => run.shiftId === id))
      .map(({ id, name }) => ({ id, name })),
    operators,
  };
};
