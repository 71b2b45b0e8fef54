import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { QualityIssue } from '../../db/models/QualityIssue';
import { Run } from '../../db/models/Run';
import { Stoppage } from '../../db/models/Stoppage';

const hasRecords = async (context: Context, { id: runId, shiftId, date, startAt }: Run) => {
  const ofRun = { where: { runId }, transaction: context.transaction };
  const sinceStart = { [Op.or]: [{ endAt: null }, { endAt: { [Op.gt]: startAt } }] };
  const record =
    (await ProductionEntry.findOne(ofRun)) ??
    (await GatewayBucket.findOne(ofRun)) ??
    (await QualityIssue.findOne(within(context, { shiftId, date }))) ??
    (await Stoppage.findOne(within(context, sinceStart)));
  return record !== null;
};

/** Removes a shift's run under way if nothing is recorded in it, so that it follows an edit. */
export const dropUnusedRun = async (context: Context, shiftId: string) => {
  const run = await Run.findOne(
    within(context, { shiftId, endAt: { [Op.gt]: new Date(context.now) } }),
  );
  if (run && !(await hasRecords(context, run)))
    await run.destroy({ transaction: context.transaction });
};
