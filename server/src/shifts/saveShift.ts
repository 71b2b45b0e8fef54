import type { Member } from '@weftwatch/domain/contracts/members';
import { EVERY_WEEKDAY, type NewShift, type ShiftChange } from '@weftwatch/domain/contracts/shifts';
import { fieldRefusal, orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { shiftsOverlap } from '@weftwatch/domain/schedule/shifts';
import { Op } from 'sequelize';

import type { ShiftRow } from '../db/models/schedule';
import { within, type Scope } from '../db/scope';
import { changeSchedule } from '../runs/changeSchedule';
import type { Services } from '../services';
import { dropUnusedRun } from './dropUnusedRun';

const saveUnlessClashing = async (scope: Scope, shift: ShiftRow) => {
  const others = shift.retired
    ? []
    : await scope.db.Shift.findAll(within(scope, { retired: false, id: { [Op.ne]: shift.id } }));
  if (others.some((other) => shiftsOverlap(shift, other))) throw new Refusal('shifts_overlap');
  if (others.some((other) => other.name.toLowerCase() === shift.name.toLowerCase())) {
    throw fieldRefusal('duplicate_name', 'name');
  }
  return shift.save({ transaction: scope.transaction });
};

export const addShift = (services: Services, member: Member, input: NewShift) =>
  changeSchedule(services, member, (scope) =>
    saveUnlessClashing(
      scope,
      scope.db.Shift.build({ weekdays: EVERY_WEEKDAY, ...input, factoryId: member.factoryId }),
    ),
  );

export const editShift = (services: Services, member: Member, id: string, change: ShiftChange) =>
  changeSchedule(services, member, async (scope) => {
    const shift = orNotFound(await scope.db.Shift.findOne(within(scope, { id })));
    await saveUnlessClashing(scope, shift.set(change));
    await dropUnusedRun(scope, shift.id);
    return shift;
  });
