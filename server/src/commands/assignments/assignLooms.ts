import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_WRITE_AGE } from '@weftwatch/domain/limits';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { dateAt, spanOfDates } from '@weftwatch/domain/schedule/zones';
import { contains, OPEN } from '@weftwatch/domain/spans';
import { addToDate } from '@weftwatch/domain/time';

import type { Context, MemberContext } from '../../db/context';
import { lockFactory, lockLooms } from '../../db/locks';
import { idsOf } from '../../db/rows';
import { markStale } from '../../db/sql/write/figureCache';
import { findMember } from '../../queries/accounts/listMembers';
import { listAssignments } from '../../queries/schedule/listAssignments';
import { checkShiftsExist } from '../../queries/schedule/listShifts';
import { runsOfDate } from '../../queries/schedule/plannedRuns';
import { publishResync } from '../notices/publish';
import { storeForOneRun, storeRepeating, type Target } from './storeAssignments';

const checkOperator = async (context: Context, userId: string) => {
  const { role, active } = await findMember(context, userId);
  if (role !== 'operator' || !active) throw fieldRefusal('not_an_operator', 'operatorId');
};

const handOver = async (context: Context, target: Target, from: Date, repeat?: boolean) => {
  const runs = await runsOfDate(context, target.date);
  if (!runs.some((run) => run.shiftId === target.shiftId && contains(run, from.getTime()))) {
    throw fieldRefusal('handover_outside_run', 'from');
  }
  await storeForOneRun(context, target, from);
  if (repeat) await storeRepeating(context, { ...target, date: addToDate(target.date, 1) });
};

export const assignLooms = async (context: MemberContext, change: Api.AssignmentChange) => {
  const { shiftId, date, operatorId, repeat, from } = change;
  const { timeZone } = context.factory;
  await lockFactory(context, context.factory.id);
  await checkShiftsExist(context, [shiftId]);
  const loomIds = idsOf(await lockLooms(context, change.loomIds));
  if (operatorId) await checkOperator(context, operatorId);
  if (date < dateAt(timeZone, context.now - MAX_WRITE_AGE))
    throw fieldRefusal('time_too_old', 'date');

  const target = { shiftId, date, loomIds, operatorId };
  if (from) await handOver(context, target, new Date(from), repeat);
  else if (repeat) await storeRepeating(context, target);
  else await storeForOneRun(context, target, null);

  const { startAt, endAt } = spanOfDates(timeZone, date, addToDate(date, 1));
  await markStale(
    context,
    loomIds.map((loomId) => ({ loomId, startAt, endAt: repeat ? OPEN : endAt })),
    shiftId,
  );
  await publishResync(context);
  return listAssignments(context, change);
};
