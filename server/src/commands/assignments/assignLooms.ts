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
import {
  addForOneRun,
  clearRun,
  keepRunOperators,
  storeRepeating,
  type Target,
} from './storeAssignments';

const checkOperator = async (context: Context, userId: string) => {
  const { role, active } = await findMember(context, userId);
  if (role !== 'operator' || !active) throw fieldRefusal('not_an_operator', 'operatorId');
};

/** A repeating assignment may also begin after its run has ended. */
const findHandoverRun = async (
  context: Context,
  { shiftId, date, repeat }: Api.AssignmentChange,
  from: number,
) => {
  const run = (await runsOfDate(context, date)).find((one) => one.shiftId === shiftId);
  if (!run || from < run.startAt || (from >= run.endAt && !repeat))
    throw fieldRefusal('handover_outside_run', 'from');
  return run;
};

const store = async (context: Context, target: Target, change: Api.AssignmentChange) => {
  const from = change.from ? new Date(change.from) : null;
  const run = from && (await findHandoverRun(context, change, from.getTime()));
  if (run && change.repeat) await keepRunOperators(context, target);
  await clearRun(context, target, from);
  if (change.repeat) await storeRepeating(context, target);
  if (run ? contains(run, Number(from)) : !change.repeat) await addForOneRun(context, target, from);
};

export const assignLooms = async (context: MemberContext, change: Api.AssignmentChange) => {
  const { shiftId, date, operatorId, repeat } = change;
  const { timeZone } = context.factory;
  await lockFactory(context, context.factory.id);
  await checkShiftsExist(context, [shiftId]);
  const loomIds = idsOf(await lockLooms(context, change.loomIds));
  if (operatorId) await checkOperator(context, operatorId);
  if (date < dateAt(timeZone, context.now - MAX_WRITE_AGE))
    throw fieldRefusal('time_too_old', 'date');

  await store(context, { shiftId, date, loomIds, operatorId }, change);

  const { startAt, endAt } = spanOfDates(timeZone, date, addToDate(date, 1));
  await markStale(
    context,
    loomIds.map((loomId) => ({ loomId, startAt, endAt: repeat ? OPEN : endAt })),
    shiftId,
  );
  await publishResync(context);
  return listAssignments(context, change);
};
