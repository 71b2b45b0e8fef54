import type * as Api from '@weftwatch/domain/contracts/types';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { DayOff } from '../../db/models/DayOff';

export const listDaysOff = async (context: Context, dates?: Api.Dates) => {
  const daysOff = await DayOff.findAll({
    ...within(context, dates && { date: { [Op.between]: [dates.from, dates.to] } }),
    order: [['date', 'DESC']],
  });
  return daysOff.map(presentDayOff);
};

export const presentDayOff = ({ id, date, label }: Api.DayOff): Api.DayOff => ({ id, date, label });
