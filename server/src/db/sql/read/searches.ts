import type { Connection, Context } from '../../context';
import { PAGE_LIMIT, type Position } from '../../paging';
import { sql } from '../query';

/** The factories in which a stoppage or a silence has lasted long enough for the timed rules. */
export const findFactoriesWithRulesDue = (connection: Connection, now: number) =>
  sql<{ id: string }>(
    connection,
    `SELECT factories.id FROM stoppages JOIN factories ON factories.id = factory_id
     WHERE end_at IS NULL
       AND (breakdown_at IS NOT NULL OR start_at <= from_ms($now) - stop_minutes * interval '1 minute')
       AND NOT EXISTS (
         SELECT FROM alerts
         WHERE stoppage_id = stoppages.id AND (type = 'breakdown' OR breakdown_at IS NULL))
     UNION
     SELECT factories.id
     FROM looms JOIN gateway_states ON loom_id = looms.id JOIN factories ON factories.id = factory_id
     WHERE gateway_id IS NOT NULL AND NOT retired
       AND heard_at <= from_ms($now) - offline_minutes * interval '1 minute'
       AND NOT EXISTS (
         SELECT FROM alerts
         WHERE loom_id = looms.id AND offline_since = status_since AND status = 'offline')`,
    { now },
  );

/** A page of the stoppages that need a reason, longest first. `value` is the length of each. */
export const findLongestWithoutReason = (
  context: Context,
  loomIds: string[] | null,
  after: Position,
) =>
  sql<Position>(
    context,
    // Open ones still grow, so they are ranked apart from the ended ones, which have an index.
    `WITH unexplained AS NOT MATERIALIZED (
       SELECT * FROM stoppages
       WHERE factory_id = $factoryId AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))
         AND reason_id IS NULL AND voided_at IS NULL)
     SELECT id, round(date_part('epoch', length) * 1000) AS value FROM (
       (SELECT id, end_at - start_at AS length FROM unexplained
        WHERE (end_at - start_at, id) < ($value * interval '1 millisecond', $id)
        ORDER BY end_at - start_at DESC, id DESC LIMIT $limit)
       UNION ALL
       SELECT id, from_ms($now) - start_at FROM unexplained WHERE end_at IS NULL
     ) AS ranked
     WHERE (length, id) < ($value * interval '1 millisecond', $id)
     ORDER BY length DESC, id DESC LIMIT $limit`,
    { ...after, factoryId: context.factory.id, loomIds, now: context.now, limit: PAGE_LIMIT },
  );
