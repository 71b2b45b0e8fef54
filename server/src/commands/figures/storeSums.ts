// Call these whenever `RunFigure`s have changed.

import { mondayOf } from '@weftwatch/domain/time';
import { uniqBy } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { lock } from '../../db/locks';
import { OperatorFigure } from '../../db/models/OperatorFigure';
import { Run } from '../../db/models/Run';
import { RunDoubt } from '../../db/models/RunDoubt';
import { RunFigure } from '../../db/models/RunFigure';
import { StaleFigure } from '../../db/models/StaleFigure';
import { StyleFigure } from '../../db/models/StyleFigure';
import { WeekFigure } from '../../db/models/WeekFigure';
import { idsOf } from '../../db/rows';
import { insertRunSums, insertWeekSums } from '../../db/sql/write/figureCache';
import { loadReasonSlots } from '../../queries/figures/reasonSlots';
import { listLooms } from '../../queries/looms/listLooms';
import type { StoredRun } from '../../queries/schedule/storedRuns';
import { markPayChanged } from './markStale';

export const sumRun = async (context: Context, { id: runId, date }: StoredRun) => {
  const { transaction } = context;
  // Two servers that fill one run take turns here, so that the second sums the first's rows too.
  await Run.findByPk(runId, { lock, transaction });
  await OperatorFigure.destroy({ where: { runId }, transaction });
  await StyleFigure.destroy({ where: { runId }, transaction });
  await insertRunSums(context, runId, (await loadReasonSlots(context)).length);
  await markPayChanged(context, date, date);
};

/** For some locked looms, in the week that holds a date. */
export const sumWeek = async (context: Context, date: string, loomIds: string[]) => {
  const monday = mondayOf(date);
  await WeekFigure.destroy(within(context, { monday, loomId: loomIds }));
  await insertWeekSums(context, monday, loomIds, (await loadReasonSlots(context)).length);
};

/** Takes some runs out of the cache. All looms must be locked. */
export const forgetRuns = async (context: Context, runs: Run[]) => {
  const ofRuns = { where: { runId: idsOf(runs) }, transaction: context.transaction };
  await StaleFigure.destroy(ofRuns);
  await RunFigure.destroy(ofRuns);
  await RunDoubt.destroy(ofRuns);
  await OperatorFigure.destroy(ofRuns);
  await StyleFigure.destroy(ofRuns);

  const loomIds = idsOf(await listLooms(context));
  for (const { date } of uniqBy(runs, (run) => mondayOf(run.date)))
    await sumWeek(context, date, loomIds);
};
