import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { announce } from '../live/announce';
import { queuePushes } from '../push/queuePushes';

/** Tells phones about alerts that were just raised or upgraded. */
export const publishAlerts = async (scope: Scope, ids: string[], { holdPushes = false } = {}) => {
  if (ids.length === 0) return;
  await queuePushes(scope, ids, { hold: holdPushes });
  await announce(scope, 'alerts', ids);
};

const TYPE = `CASE WHEN breakdown_at IS NULL THEN 'stoppage' ELSE 'breakdown' END`;

/** Open stoppages that are owed an alert, or its upgrade. `$dueBy` is the latest start that is. */
export const DUE_STOPPAGES = `
  SELECT stoppages.id, loom_id, ${TYPE} AS type FROM stoppages
  WHERE factory_id = $factoryId AND end_at IS NULL
    AND (start_at <= from_ms($dueBy) OR (breakdown_at IS NOT NULL AND $breakdownImmediate))
    AND NOT EXISTS (SELECT FROM alerts WHERE stoppage_id = stoppages.id AND type = ${TYPE})`;

export const dueStoppageValues = ({ factory }: Scope, dueBy: number) => ({
  factoryId: factory.id,
  breakdownImmediate: factory.breakdownImmediate,
  dueBy,
});

export const raiseStoppageAlerts = async (scope: Scope, lockedIds: string[], dueBy: number) =>
  idsOf(
    await sql<{ id: string }>(
      scope,
      `INSERT INTO alerts (factory_id, loom_id, type, stoppage_id, created_at)
       SELECT $factoryId, loom_id, type, id, from_ms($now) FROM (${DUE_STOPPAGES}) AS due
       WHERE loom_id = ANY($lockedIds)
       ON CONFLICT (stoppage_id) DO UPDATE SET type = excluded.type
       RETURNING id`,
      { ...dueStoppageValues(scope, dueBy), lockedIds, now: scope.now },
    ),
  );

/** For offline looms that were last heard at `dueBy` or before. */
export const raiseOfflineAlerts = async (scope: Scope, lockedIds: string[], dueBy: number) =>
  idsOf(
    await sql<{ id: string }>(
      scope,
      `INSERT INTO alerts (factory_id, loom_id, type, offline_since, created_at)
       SELECT factory_id, id, 'offline', status_since, from_ms($now)
       FROM looms JOIN loom_signals ON loom_id = id
       WHERE id = ANY($lockedIds) AND status = 'offline' AND heard_at <= from_ms($dueBy)
       ON CONFLICT DO NOTHING
       RETURNING id`,
      { lockedIds, dueBy, now: scope.now },
    ),
  );
