import { dateAt } from '@weftwatch/domain/schedule/zones';
import { partition } from 'es-toolkit';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { lockFactory, lockLoomsWhere } from '../../db/locks';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { Run } from '../../db/models/Run';
import { idsOf } from '../../db/rows';
import { markRunsStale } from '../../db/sql/write/figureCache';
import { forgetRuns } from '../figures/storeSums';
import { publishResync } from '../notices/publish';
import { undoFutureSwaps } from './undoFutureSwaps';

/**
 * Undoes what a clock that jumped ahead did to the runs. They are stored again as they begin.
 * A run that was stored at its bell, or was counted, stays: it may be today's clock that is wrong.
 */
export const dropFutureRuns = async (context: Context) => {
  const { transaction, now } = context;
  const factory = await lockFactory(context, context.factory.id);
  await lockLoomsWhere(context);
  const unended = await Run.findAll({
    ...within(context, { endAt: { [Op.gt]: new Date(now) } }),
    order: ['startAt'],
  });
  await forgetRuns(context, unended);

  const counted = await ProductionEntry.findAll({
    where: { runId: idsOf(unended) },
    attributes: ['runId'],
    group: ['runId'],
    transaction,
  });
  const [dropped, kept] = partition(
    unended,
    (run) =>
      run.storedLate &&
      run.startAt.getTime() > now &&
      !counted.some(({ runId }) => runId === run.id),
  );
  await GatewayBucket.update({ runId: null }, { where: { runId: idsOf(dropped) }, transaction });
  await Run.destroy(within(context, { id: idsOf(dropped) }));
  await Run.update({ briefPushedAt: null }, within(context, { id: idsOf(kept) }));
  await markRunsStale(context, idsOf(kept.filter(({ dayOff }) => !dayOff)));

  const keptUntil = Math.max(now, ...kept.map(({ startAt }) => startAt.getTime()));
  await undoFutureSwaps(context, factory, dateAt(factory.timeZone, keptUntil));
  await factory.update(
    { runsStoredAt: new Date(now), nextRunAt: dropped[0]?.startAt ?? factory.nextRunAt },
    { transaction },
  );
  await publishResync(context);
};
