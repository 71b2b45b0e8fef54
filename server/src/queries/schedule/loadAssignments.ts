import type * as Api from '@weftwatch/domain/contracts/types';
import type { AssignmentRecord } from '@weftwatch/domain/operatorPeriods';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { rotateUntil } from '@weftwatch/domain/schedule/rotation';
import { addToDate, DAY } from '@weftwatch/domain/time';
import { sortBy, uniq } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { findInBulk } from '../../db/findInBulk';
import { Assignment } from '../../db/models/Assignment';
import { anyOf, groupByLoom } from '../../db/rows';
import { listOperators } from '../accounts/listMembers';

const MOST_DAYS_AHEAD = 366;

/** A swap moves on whoever had a loom on the day before it, so that day's assignments are needed too. */
const earliestDateNeeded = ({ factory: { rotation } }: Context, date: string) =>
  rotation && rotation.nextDate <= date ? addToDate(rotation.nextDate, -1) : date;

/** By loom, the assignments that may apply to these runs, coming swaps included: for all looms, or some. */
export const loadAssignments = async (
  context: Context,
  runs: readonly Api.RunName[],
  loomIds?: string[],
): Promise<Map<string, AssignmentRecord[]>> => {
  const dates = runs.map((run) => run.date).sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!firstDate || !lastDate) return new Map();

  const { rotation } = context.factory;
  const isRotated = rotation && rotation.nextDate <= lastDate;
  const rows = await findInBulk(
    Assignment,
    ['id', 'loomId', 'shiftId', 'operatorId', 'date', 'lastDate', 'repeats', 'fromAt'],
    {
      where: {
        shiftId: uniq([...runs.map((run) => run.shiftId), ...(isRotated ? rotation.shiftIds : [])]),
        lastDate: { [Op.gte]: earliestDateNeeded(context, firstDate) },
        ...(!isRotated && { date: { [Op.lte]: lastDate } }),
        ...(loomIds && { loomId: anyOf(loomIds) }),
      },
      transaction: context.transaction,
    },
  );
  const stored = groupByLoom(
    sortBy(rows, ['loomId']).map((row) => ({ ...row, fromAt: row.fromAt?.getTime() ?? null })),
  );
  if (!isRotated) return stored;

  if (Date.parse(lastDate) > context.now + MOST_DAYS_AHEAD * DAY)
    throw fieldRefusal('too_far_ahead', 'date');
  const operatorIds = new Set((await listOperators(context)).map(({ userId }) => userId));
  return new Map(
    [...stored].map(([loomId, ofLoom]) => [
      loomId,
      rotateUntil(lastDate, rotation, operatorIds, ofLoom),
    ]),
  );
};

/** The looms that are assigned to an operator on a date or later. */
export const loomsAssignedTo = async (context: Context, operatorId: string, date: string) => {
  const assignments = await findInBulk(Assignment, ['loomId'], {
    where: { operatorId, lastDate: { [Op.gte]: earliestDateNeeded(context, date) } },
    transaction: context.transaction,
  });
  return uniq(assignments.map(({ loomId }) => loomId));
};
