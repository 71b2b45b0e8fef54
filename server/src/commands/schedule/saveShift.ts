import { EVERY_WEEKDAY } from '@weftwatch/domain/contracts/shifts';
import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal, namingRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { shiftsOverlap } from '@weftwatch/domain/schedule/shifts';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { Shift } from '../../db/models/Shift';
import { refuseIfFull } from '../../db/refuseIfFull';
import { presentShift } from '../../queries/schedule/listShifts';
import { lockSchedule, planAgain } from './changeSchedule';
import { dropUnusedRun } from './dropUnusedRun';

/** Call it once every change is saved. A refusal rolls them all back. */
const refuseClashes = async (context: Context, shift: Shift) => {
  if (shift.retired) return;
  const others = await Shift.findAll(
    within(context, { retired: false, id: { [Op.ne]: shift.id } }),
  );
  const overlapped = others.find((other) => shiftsOverlap(shift, other));
  if (overlapped) throw namingRefusal('shifts_overlap', [shift.name, overlapped.name]);
  if (others.some((other) => other.name.toLowerCase() === shift.name.toLowerCase())) {
    throw fieldRefusal('duplicate_name', 'name');
  }
};

/** Or the next swap would move a crew to a shift that no longer runs. */
const stopRotationOf = async (context: Context, shift: Shift) => {
  const factory = await lockFactory(context, context.factory.id);
  if (factory.rotation?.shiftIds.includes(shift.id))
    await factory.update({ rotation: null }, { transaction: context.transaction });
};

export const addShift = async (context: Context, input: Api.NewShift) => {
  await lockSchedule(context);
  await refuseIfFull(context, 'shifts');
  const shift = await Shift.create(
    { weekdays: EVERY_WEEKDAY, ...input, factoryId: context.factory.id },
    { transaction: context.transaction },
  );
  await refuseClashes(context, shift);
  await planAgain(context);
  return presentShift(shift);
};

export const editShifts = async (context: Context, changes: Api.ShiftChanges['shifts']) => {
  await lockSchedule(context);
  const shifts: Shift[] = [];
  for (const { id, ...change } of changes) {
    const shift = orNotFound(await Shift.findOne(within(context, { id })));
    shifts.push(await shift.update(change, { transaction: context.transaction }));
  }
  for (const shift of shifts) {
    await refuseClashes(context, shift);
    await dropUnusedRun(context, shift.id);
    if (shift.retired) await stopRotationOf(context, shift);
  }
  await planAgain(context);
  return shifts.map(presentShift);
};

export const editShift = async (context: Context, id: string, change: Api.ShiftChange) =>
  orNotFound((await editShifts(context, [{ ...change, id }])).at(0));
