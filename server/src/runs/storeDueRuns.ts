import { DAY } from '@weftwatch/domain/time';

import { idsOf } from '../db/byLoom';
import { lockFactory, lockLoomsWhere } from '../db/locks';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { markRunsStale } from '../figures/markStale';
import { announceResync } from '../live/announce';
import { unstoredRuns } from './plannedRuns';

// Every shift runs at least weekly, so its next run lies within this.
const LOOKAHEAD = 15 * DAY;

/** Puts new working runs to use. Picks that gateways sent for their time were outside shifts. */
export const openRuns = async (scope: Scope, runIds: number[]) => {
  await sql(
    scope,
    `UPDATE gateway_buckets AS bucket SET run_id = runs.id
     FROM runs JOIN looms USING (factory_id)
     WHERE runs.id = ANY($runIds) AND bucket.loom_id = looms.id AND bucket.run_id IS NULL
       AND bucket_at >= runs.start_at AND bucket_at < runs.end_at`,
    { runIds },
  );
  await markRunsStale(scope, runIds);
};

/**
 * Stores every run that has begun, however long the server was down. Calling it again does nothing.
 * It leaves the factory locked.
 */
export const storeDueRuns = async (scope: Scope) => {
  const { db, transaction, now } = scope;
  const factory = await lockFactory(scope, scope.factory.id);
  const dueFrom = factory.nextRunAt?.getTime() ?? Infinity;
  if (dueFrom > now) return factory;

  // Writes read the runs under their loom's lock, so none can miss a run that appears here.
  await lockLoomsWhere(scope);
  const runs = await unstoredRuns(scope, { startAt: dueFrom, endAt: now + LOOKAHEAD });
  const stored = await db.Run.bulkCreate(
    runs
      .filter((run) => run.startAt <= now)
      .map((run) => ({
        ...run,
        factoryId: factory.id,
        startAt: new Date(run.startAt),
        endAt: new Date(run.endAt),
      })),
    { transaction },
  );
  await openRuns(scope, idsOf(stored.filter((run) => !run.dayOff)));
  await announceResync(scope);

  const next = runs.find((run) => run.startAt > now);
  return factory.update({ nextRunAt: next ? new Date(next.startAt) : null }, { transaction });
};
