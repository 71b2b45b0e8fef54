import { FOR_GOOD } from '@weftwatch/domain/schedule/rotation';
import { Op } from 'sequelize';

import { byOneWithin, type Connection, type Context } from '../../db/context';
import { PayPeriod } from '../../db/models/PayPeriod';
import { StaleFigure } from '../../db/models/StaleFigure';

/** Closed periods that hold any of these dates may now come to other amounts. */
export const markPayChanged = (context: Context, from: string, to = FOR_GOOD) =>
  PayPeriod.increment(
    'revision',
    byOneWithin(context, { to: { [Op.gte]: from }, from: { [Op.lte]: to } }),
  );

export const markLoomRunStale = (
  { transaction }: Connection,
  { runId, loomId }: { runId: number; loomId: string },
) => StaleFigure.bulkCreate([{ runId, loomId }], { ignoreDuplicates: true, transaction });
