import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { DayOff } from '../../db/models/DayOff';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { Run } from '../../db/models/Run';
import { idsOf } from '../../db/rows';
import { markRunsStale } from '../../db/sql/write/figureCache';
import { presentDayOff } from '../../queries/schedule/listDaysOff';
import { markPayChanged } from '../figures/markStale';
import { forgetRuns } from '../figures/storeSums';
import { lockSchedule, planAgain } from './changeSchedule';
import { openRuns } from './storeDueRuns';

const flagRuns = async (context: Context, date: string, dayOff: boolean) => {
  const [, runs] = await Run.update({ dayOff }, { ...within(context, { date }), returning: true });

  // A stoppage counts in the first run that it overlaps, which may now be another.
  const next = await Run.findOne({
    ...within(context, { date: { [Op.gt]: date }, dayOff: false }),
    order: ['startAt'],
  });
  if (next) await markRunsStale(context, [next.id]);
  return runs;
};

const hasCounts = async ({ transaction }: Context, runIds: number[]) => {
  const some = { [Op.gt]: 0 };
  const where = {
    runId: runIds,
    voidedAt: null,
    [Op.or]: [{ picks: some }, { metres: some }, { runMinutes: some }],
  };
  return (await ProductionEntry.findOne({ where, transaction })) !== null;
};

export const markDayOff = async (context: Context, { date, label }: Api.NewDayOff) => {
  await lockSchedule(context);
  const runs = await flagRuns(context, date, true);
  const runIds = idsOf(runs);
  if (await hasCounts(context, runIds)) throw fieldRefusal('day_has_counts', 'date');
  // A gateway's picks become "Outside shifts". `openRuns` brings them back if this is undone.
  await GatewayBucket.update(
    { runId: null },
    { where: { runId: runIds }, transaction: context.transaction },
  );
  await forgetRuns(context, runs);
  await markPayChanged(context, date, date);

  const [dayOff] = await DayOff.findOrBuild(within(context, { date }));
  await dayOff.set({ label }).save({ transaction: context.transaction });
  await planAgain(context);
  return presentDayOff(dayOff);
};

export const undoDayOff = async (context: Context, id: string) => {
  await lockSchedule(context);
  const dayOff = orNotFound(await DayOff.findOne(within(context, { id })));
  await dayOff.destroy({ transaction: context.transaction });
  await openRuns(context, await flagRuns(context, dayOff.date, false));
  await planAgain(context);
};
