import type * as Api from '@weftwatch/domain/contracts/types';

import { within, type Context } from '../../db/context';
import { DayOff } from '../../db/models/DayOff';

export const listDaysOff = (context: Context) =>
  DayOff.findAll({ ...within(context), order: [['date', 'DESC']] });

export const presentDayOff = ({ id, date, label }: Api.DayOff): Api.DayOff => ({ id, date, label });
