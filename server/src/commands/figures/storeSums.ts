// Call these whenever `RunFigure`s have changed.

import type * as Api from '@weftwatch/domain/contracts/types';
import { addToDate, mondayOf } from '@weftwatch/domain/time';
import { uniqBy } from 'es-toolkit';

import { Op } from 'sequelize';
import { within, type Context } from '../../db/context';
import { lock } from '../../db/locks';
import { OperatorFigure } from '../../db/models/OperatorFigure';
import { Run } from '../../db/models/Run';
import { RunDoubt } from '../../db/models/RunDoubt';
import { RunFigure } from '../../db/models/RunFigure';
import { RunTotal } from '../../db/models/RunTotal';
import { StaleFigure } from '../../db/models/StaleFigure';
import { StyleFigure } from '../../db/models/StyleFigure';
import { WeekFigure } from '../../db/models/WeekFigure';
import { anyOf, idsOf } from '../../db/rows';
import { sumFiguresByLoom, sumRunFigures } from '../../db/sql/read/figureSums';
import { insertWeekFigures } from '../../db/sql/write/figureCache';
import { loadReasonSlots, type ReasonSlot } from '../../queries/figures/reasonSlots';
import { listLooms } from '../../queries/looms/listLooms';
import type { StoredRun } from '../../queries/schedule/storedRuns';
import { markPayChanged } from './markStale';

export const sumRun = async (context: Context, { id: runId, date }: StoredRun) => {
  const { transaction } = context;
  // Two servers that fill one run take turns here, so that the second sums the first's rows too.
  await Run.findByPk(runId, { lock, transaction });
  // Read after the lock, since the other server's rows may hold a newer reason.
  const slots = await loadReasonSlots(context);
  const { whole, byOperator, byStyle } = await sumRunFigures(context, runId, slots.length);

  await OperatorFigure.destroy({ where: { runId }, transaction });
  await OperatorFigure.bulkCreate(
    byOperator.map((sums) => ({ runId, ...sums })),
    { transaction, returning: false },
  );
  await StyleFigure.destroy({ where: { runId }, transaction });
  await StyleFigure.bulkCreate(
    byStyle.map((sums) => ({ runId, ...sums })),
    { transaction, returning: false },
  );
  await RunTotal.destroy({ where: { runId }, transaction });
  await RunTotal.bulkCreate(whole, { transaction, returning: false });
  await markPayChanged(context, date, date);
};

/** For some locked looms, in a run's week: the sums of its shift, and those of all shifts. */
export const sumWeek = async (
  context: Context,
  run: Api.RunName,
  loomIds: string[],
  slots: ReasonSlot[],
) => {
  const monday = mondayOf(run.date);
  const runsOfWeek = await Run.findAll({
    ...within(context, { date: { [Op.between]: [monday, addToDate(monday, 6)] } }),
    raw: true,
  });

  for (const shiftId of [run.shiftId, null]) {
    const runs = shiftId ? runsOfWeek.filter((other) => other.shiftId === shiftId) : runsOfWeek;
    const filter = { endedRunIds: idsOf(runs), loomIds, operatorId: null, styleId: null };
    const sums = await sumFiguresByLoom(context, filter, slots.length, { byBeam: true });
    await WeekFigure.destroy(within(context, { monday, shiftId, loomId: anyOf(loomIds) }));
    await insertWeekFigures(
      context,
      sums.map((ofLoom) => ({ factoryId: context.factory.id, monday, shiftId, ...ofLoom })),
    );
  }
};

/** Takes some runs out of the cache. All looms must be locked. */
export const forgetRuns = async (context: Context, runs: Run[]) => {
  const ofRuns = { where: { runId: idsOf(runs) }, transaction: context.transaction };
  await StaleFigure.destroy(ofRuns);
  await RunFigure.destroy(ofRuns);
  await RunDoubt.destroy(ofRuns);
  await OperatorFigure.destroy(ofRuns);
  await StyleFigure.destroy(ofRuns);
  await RunTotal.destroy(ofRuns);

  const loomIds = idsOf(await listLooms(context));
  const slots = await loadReasonSlots(context);
  for (const run of uniqBy(runs, ({ date, shiftId }) => `${mondayOf(date)} ${shiftId}`))
    await sumWeek(context, run, loomIds, slots);
};
