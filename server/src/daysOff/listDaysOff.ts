import type { DayOff } from '@weftwatch/domain/contracts/shifts';

import { within, type Scope } from '../db/scope';

export const listDaysOff = (scope: Scope) =>
  scope.db.DayOff.findAll({ ...within(scope), order: [['date', 'DESC']] });

export const presentDayOff = ({ id, date, label }: DayOff): DayOff => ({ id, date, label });
