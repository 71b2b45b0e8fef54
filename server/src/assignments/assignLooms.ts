import type { AssignmentChange } from '@weftwatch/domain/contracts/assignments';
import type { Member } from '@weftwatch/domain/contracts/members';
import { MAX_WRITE_AGE } from '@weftwatch/domain/limits';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { dateAt, spanOfDates } from '@weftwatch/domain/schedule/zones';
import { contains, OPEN } from '@weftwatch/domain/spans';
import { addToDate } from '@weftwatch/domain/time';

import { idsOf } from '../db/byLoom';
import { lockLooms } from '../db/locks';
import { within, type Scope } from '../db/scope';
import { changeSettings } from '../factory/changeSettings';
import { markStale } from '../figures/markStale';
import { runsOfDate } from '../runs/plannedRuns';
import type { Services } from '../services';
import { checkShiftsExist } from '../shifts/listShifts';
import { listAssignments } from './listAssignments';
import { storeForOneRun, storeRepeating, type Target } from './storeAssignments';

const checkOperator = async (scope: Scope, userId: string) => {
  const { role, active } = orNotFound(await scope.db.Member.findOne(within(scope, { userId })));
  if (role !== 'operator' || !active) throw fieldRefusal('not_an_operator', 'operatorId');
};

const handOver = async (scope: Scope, target: Target, from: Date, repeat?: boolean) => {
  const runs = await runsOfDate(scope, target.date);
  if (!runs.some((run) => run.shiftId === target.shiftId && contains(run, from.getTime()))) {
    throw fieldRefusal('handover_outside_run', 'from');
  }
  await storeForOneRun(scope, target, from);
  if (repeat) await storeRepeating(scope, { ...target, date: addToDate(target.date, 1) });
};

export const assignLooms = (services: Services, member: Member, change: AssignmentChange) =>
  changeSettings(services, member, async (scope) => {
    const { shiftId, date, operatorId, repeat, from } = change;
    const { timeZone } = scope.factory;
    await checkShiftsExist(scope, [shiftId]);
    const loomIds = idsOf(await lockLooms(scope, change.loomIds));
    if (operatorId) await checkOperator(scope, operatorId);
    if (date < dateAt(timeZone, scope.now - MAX_WRITE_AGE))
      throw fieldRefusal('time_too_old', 'date');

    const target = { shiftId, date, loomIds, operatorId };
    if (from) await handOver(scope, target, new Date(from), repeat);
    else if (repeat) await storeRepeating(scope, target);
    else await storeForOneRun(scope, target, null);

    const { startAt, endAt } = spanOfDates(timeZone, date, addToDate(date, 1));
    await markStale(
      scope,
      loomIds.map((loomId) => ({ loomId, startAt, endAt: repeat ? OPEN : endAt })),
    );
    return listAssignments(scope, member, change);
  });
