import { randomUUID } from 'node:crypto';

import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';
import { nextSwapAfter } from '@weftwatch/domain/schedule/rotation';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate } from '@weftwatch/domain/time';

import { within, type Context } from '../../db/context';
import { Run } from '../../db/models/Run';
import { Shift } from '../../db/models/Shift';
import { checkShiftsExist } from '../../queries/schedule/listShifts';
import { publishResync } from '../notices/publish';
import { storeDueRuns } from '../schedule/storeDueRuns';

/** A swap on a date whose runs have begun is skipped. */
export const setRotation = async (context: Context, input: Api.NewRotation) => {
  const { transaction, now } = context;
  const factory = await storeDueRuns(context);
  await checkShiftsExist(context, input.shiftIds);
  if (await Shift.findOne(within(context, { id: input.shiftIds, retired: true })))
    throw fieldRefusal('choice_retired', 'shiftIds');

  const today = dateAt(factory.timeZone, now);
  const hasBegun = await Run.findOne(within(context, { shiftId: input.shiftIds, date: today }));
  const rotation = {
    ...input,
    id: randomUUID(),
    nextDate: nextSwapAfter(input, hasBegun ? today : addToDate(today, -1)),
  };
  await factory.update({ rotation }, { transaction });
  await publishResync(context);
  return rotation;
};

/** Each crew stays on the shift that it has now. */
export const stopRotation = async (context: Context, id: string) => {
  const factory = await storeDueRuns(context);
  if (factory.rotation?.id !== id) throw new Refusal('not_found');
  await factory.update({ rotation: null }, { transaction: context.transaction });
  await publishResync(context);
};
