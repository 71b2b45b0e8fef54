import { FOR_GOOD } from '@weftwatch/domain/schedule/rotation';
import { literal, Op } from 'sequelize';

import { within, type Connection, type Context } from '../../db/context';
import { OperatorFigure } from '../../db/models/OperatorFigure';
import { PayPeriod } from '../../db/models/PayPeriod';
import { RunDoubt } from '../../db/models/RunDoubt';
import { RunFigure } from '../../db/models/RunFigure';
import { RunTotal } from '../../db/models/RunTotal';
import { StaleFigure } from '../../db/models/StaleFigure';

export const forgetRuns = async ({ transaction }: Connection, runIds: number[]) => {
  const ofRuns = { where: { runId: runIds }, transaction };
  await StaleFigure.destroy(ofRuns);
  await RunFigure.destroy(ofRuns);
  await RunDoubt.destroy(ofRuns);
  await OperatorFigure.destroy(ofRuns);
  await RunTotal.destroy(ofRuns);
};

/** Closed periods that hold any of these dates may now come to other amounts. */
export const markPayChanged = (context: Context, from: string, to = FOR_GOOD) =>
  PayPeriod.update(
    { revision: literal('revision + 1') },
    within(context, { to: { [Op.gte]: from }, from: { [Op.lte]: to } }),
  );

export const markEntryStale = (
  { transaction }: Connection,
  { runId, loomId }: { runId: number; loomId: string },
) => StaleFigure.bulkCreate([{ runId, loomId }], { ignoreDuplicates: true, transaction });
