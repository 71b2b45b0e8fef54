import { DAY, MINUTE } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { lockFactory, lockLoomsWhere } from '../../db/locks';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import { Run } from '../../db/models/Run';
import { idsOf } from '../../db/rows';
import { markRunsStale } from '../../db/sql/write/figureCache';
import { listLooms } from '../../queries/looms/listLooms';
import { unstoredRuns } from '../../queries/schedule/plannedRuns';
import { publishResync } from '../notices/publish';
import { storeDueSwaps } from './storeDueSwaps';

// Every shift runs at least weekly, so its next run lies within this.
const LOOKAHEAD = 15 * DAY;

/** Puts new working runs to use. Picks that gateways sent for their time were outside shifts. */
export const openRuns = async (context: Context, runs: Run[]) => {
  const loomIds = idsOf(await listLooms(context));
  for (const { id, startAt, endAt } of runs) {
    await GatewayBucket.update(
      { runId: id },
      {
        where: { loomId: loomIds, runId: null, bucketAt: { [Op.gte]: startAt, [Op.lt]: endAt } },
        transaction: context.transaction,
      },
    );
  }
  await markRunsStale(context, idsOf(runs));
};

/**
 * Stores every run that has begun, however long the server was down. Calling it again does nothing.
 * It leaves the factory locked.
 */
export const storeDueRuns = async (context: Context) => {
  const { transaction, now } = context;
  const factory = await lockFactory(context, context.factory.id);
  const dueFrom = factory.nextRunAt?.getTime();
  if (dueFrom === undefined || dueFrom > now) return factory;

  // Writes read the runs under their loom's lock, so none can miss a run that appears here.
  await lockLoomsWhere(context);
  const runs = await unstoredRuns(context, { startAt: dueFrom, endAt: now + LOOKAHEAD });
  const stored = await Run.bulkCreate(
    runs
      .filter((run) => run.startAt <= now)
      .map((run) => ({
        ...run,
        factoryId: factory.id,
        storedLate: now - run.startAt > MINUTE,
        startAt: new Date(run.startAt),
        endAt: new Date(run.endAt),
      })),
    { transaction },
  );
  await openRuns(
    context,
    stored.filter((run) => !run.dayOff),
  );
  const latest = stored.findLast((run) => factory.rotation?.shiftIds.includes(run.shiftId));
  if (latest) await storeDueSwaps(context, factory, latest.date);
  await publishResync(context);

  const next = runs.find((run) => run.startAt > now);
  return factory.update(
    { runsStoredAt: new Date(now), nextRunAt: next ? new Date(next.startAt) : null },
    { transaction },
  );
};
