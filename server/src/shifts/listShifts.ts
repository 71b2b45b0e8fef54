import type { Shift } from '@weftwatch/domain/contracts/shifts';
import { Refusal } from '@weftwatch/domain/refusal';

import { within, type Scope } from '../db/scope';

export const listShifts = (scope: Scope) =>
  scope.db.Shift.findAll({ ...within(scope), order: ['start', 'name'] });

export const hasShifts = async (scope: Scope) =>
  (await scope.db.Shift.count(within(scope, { retired: false }))) > 0;

export const checkShiftsExist = async (scope: Scope, ids: string[]) => {
  const found = await scope.db.Shift.count(within(scope, { id: ids }));
  if (found < new Set(ids).size) throw new Refusal('not_found');
};

export const presentShift = ({ id, name, start, end, weekdays, retired }: Shift): Shift => ({
  id,
  name,
  start,
  end,
  weekdays,
  retired,
});
