import { EVERY_WEEKDAY } from '@weftwatch/domain/contracts/shifts';
import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal, orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { shiftsOverlap } from '@weftwatch/domain/schedule/shifts';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Shift } from '../../db/models/Shift';
import { presentShift } from '../../queries/schedule/listShifts';
import { lockSchedule, planAgain } from './changeSchedule';
import { dropUnusedRun } from './dropUnusedRun';

const saveUnlessClashing = async (context: Context, shift: Shift) => {
  const others = shift.retired
    ? []
    : await Shift.findAll(within(context, { retired: false, id: { [Op.ne]: shift.id } }));
  if (others.some((other) => shiftsOverlap(shift, other))) throw new Refusal('shifts_overlap');
  if (others.some((other) => other.name.toLowerCase() === shift.name.toLowerCase())) {
    throw fieldRefusal('duplicate_name', 'name');
  }
  return shift.save({ transaction: context.transaction });
};

export const addShift = async (context: Context, input: Api.NewShift) => {
  await lockSchedule(context);
  const shift = Shift.build({ weekdays: EVERY_WEEKDAY, ...input, factoryId: context.factory.id });
  await saveUnlessClashing(context, shift);
  await planAgain(context);
  return presentShift(shift);
};

export const editShift = async (context: Context, id: string, change: Api.ShiftChange) => {
  await lockSchedule(context);
  const shift = orNotFound(await Shift.findOne(within(context, { id })));
  await saveUnlessClashing(context, shift.set(change));
  await dropUnusedRun(context, shift.id);
  await planAgain(context);
  return presentShift(shift);
};
