import type * as Api from '@weftwatch/domain/contracts/types';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { operatorPeriodsIn } from '@weftwatch/domain/operatorPeriods';
import { contains, type Span } from '@weftwatch/domain/spans';

import type { Context } from '../../db/context';
import { loadAssignments, loomsAssignedTo } from './loadAssignments';
import { runAt, runsOverlapping } from './storedRuns';

/** Who has each loom in a run, and from when to when: for all looms, or some. */
export const loadOperatorPeriods = async (
  context: Context,
  run: Api.RunName & Span,
  loomIds?: string[],
) =>
  [...(await loadAssignments(context, [run], loomIds))].flatMap(([loomId, assignments]) =>
    operatorPeriodsIn(run, assignments).map((period) => ({ loomId, ...period })),
  );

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
