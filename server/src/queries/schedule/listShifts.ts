import type * as Api from '@weftwatch/domain/contracts/types';
import { Refusal } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { Shift } from '../../db/models/Shift';

export const listShifts = (context: Context) =>
  Shift.findAll({ ...within(context), order: ['start', 'name'] });

export const hasShifts = async (context: Context) =>
  (await Shift.count(within(context, { retired: false }))) > 0;

export const checkShiftsExist = async (context: Context, ids: string[]) => {
  const found = await Shift.count(within(context, { id: ids }));
  if (found < new Set(ids).size) throw new Refusal('not_found');
};

export const presentShift = ({
  id,
  name,
  start,
  end,
  weekdays,
  retired,
}: Api.Shift): Api.Shift => ({
  id,
  name,
  start,
  end,
  weekdays,
  retired,
});
