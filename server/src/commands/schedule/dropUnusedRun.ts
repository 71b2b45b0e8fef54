import { workingTimeIn } from '@weftwatch/domain/status/history';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { QualityIssue } from '../../db/models/QualityIssue';
import { Run } from '../../db/models/Run';
import { selectHistories } from '../../db/sql/read/selectHistories';
import { listLooms } from '../../queries/looms/listLooms';
import { historyOf } from '../../queries/looms/loadHistories';

const isInUse = async (context: Context, run: Run) => {
  const looms = await listLooms(context);
  const elapsed = { startAt: run.startAt.getTime(), endAt: context.now };
  const histories = await selectHistories(context, elapsed, {
    loomIds: null,
    withEndedIds: [],
    withReasons: false,
  });
  const hasCapacity = looms.some(
    (loom) => workingTimeIn(historyOf(loom, histories), elapsed).length > 0,
  );
  if (hasCapacity && !run.dayOff) return true;

  const ofRun = { where: { runId: run.id }, transaction: context.transaction };
  const record =
    (await ProductionEntry.findOne(ofRun)) ??
    (await GatewayBucket.findOne(ofRun)) ??
    (await QualityIssue.findOne(within(context, { shiftId: run.shiftId, date: run.date })));
  return record !== null;
};

/** Removes a shift's run under way if no loom has worked in it, so that it follows an edit. */
export const dropUnusedRun = async (context: Context, shiftId: string) => {
  const run = await Run.findOne(
    within(context, { shiftId, endAt: { [Op.gt]: new Date(context.now) } }),
  );
  if (run && !(await isInUse(context, run)))
    await run.destroy({ transaction: context.transaction });
};
