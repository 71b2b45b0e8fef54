import type * as Api from '@weftwatch/domain/contracts/types';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { operatorPeriodsIn, type AssignmentRecord } from '@weftwatch/domain/operatorPeriods';
import { contains, type Span } from '@weftwatch/domain/spans';
import { uniq } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { Assignment } from '../../db/models/Assignment';
import { groupByLoom } from '../../db/rows';
import { runAt, runsOverlapping } from './storedRuns';

/** By loom, the assignments that may apply to these runs: for all looms, or some. */
export const loadAssignments = async (
  context: Context,
  runs: readonly Api.RunName[],
  loomIds?: string[],
): Promise<Map<string, AssignmentRecord[]>> => {
  const dates = runs.map((run) => run.date).sort();
  if (dates.length === 0) return new Map();

  const rows = await Assignment.findAll({
    where: {
      shiftId: uniq(runs.map((run) => run.shiftId)),
      lastDate: { [Op.gte]: dates.at(0) },
      date: { [Op.lte]: dates.at(-1) },
      ...(loomIds && { loomId: loomIds }),
    },
    order: ['loomId'],
    raw: true,
    transaction: context.transaction,
  });
  return groupByLoom(rows.map((row) => ({ ...row, fromAt: row.fromAt?.getTime() ?? null })));
};

/** Who has each loom in a run, and from when to when: for all looms, or some. */
export const loadOperatorPeriods = async (
  context: Context,
  run: Api.RunName & Span,
  loomIds?: string[],
) =>
  [...(await loadAssignments(context, [run], loomIds))].flatMap(([loomId, assignments]) =>
    operatorPeriodsIn(run, assignments).map((period) => ({ loomId, ...period })),
  );

/** The looms that are assigned to an operator on a date or later. */
export const loomsAssignedTo = async (
  { transaction }: Context,
  operatorId: string,
  date: string,
) => {
  const assignments = await Assignment.findAll({
    where: { operatorId, lastDate: { [Op.gte]: date } },
    attributes: ['loomId'],
    raw: true,
    transaction,
  });
  return uniq(assignments.map(({ loomId }) => loomId));
};

/** By operator, the looms that they have at this moment. It is quicker for one operator alone. */
export const loadLoomIdsByOperator = async (context: Context, onlyUserId?: string) => {
  const loomIdsByOperator = new Map<string, string[]>();
  const run = await runAt(context, context.now);
  if (!run) return loomIdsByOperator;

  const loomIds = onlyUserId ? await loomsAssignedTo(context, onlyUserId, run.date) : undefined;
  const periods = await loadOperatorPeriods(context, run, loomIds);
  for (const { operatorId, loomId } of periods.filter((period) => contains(period, context.now))) {
    loomIdsByOperator.set(operatorId, [...(loomIdsByOperator.get(operatorId) ?? []), loomId]);
  }
  return loomIdsByOperator;
};

export const loadOwnLoomIds = async (context: Context, userId: string) =>
  (await loadLoomIdsByOperator(context, userId)).get(userId) ?? [];

/** One operator's periods in the runs of the hour up to an instant. */
export const loadRecentPeriods = async (context: Context, userId: string, at: number) => {
  const runs = await runsOverlapping(context, { startAt: at - COUNT_GRACE, endAt: at + 1 });
  const loomIds = runs[0] ? await loomsAssignedTo(context, userId, runs[0].date) : [];
  const periods = [];
  for (const run of runs) periods.push(...(await loadOperatorPeriods(context, run, loomIds)));
  return periods.filter(({ operatorId }) => operatorId === userId);
};
