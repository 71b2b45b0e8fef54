import { MINUTE, SECOND } from '@weftwatch/domain/time';
import { uniq } from 'es-toolkit';

import type { Scope } from '../db/scope';
import { sql, type Connection } from '../db/sql';
import { runAt } from '../runs/storedRuns';
import type { Services } from '../services';

/** Looms that fall silent within this of each other are one outage, and share a push. */
export const OUTAGE_SPREAD = MINUTE;

/** The longest that a push waits for others: the rules need a moment to see the last of them. */
const PUSH_HOLD = OUTAGE_SPREAD + 10 * SECOND;

const queueSending = (connection: Connection, rows: { userId: string }[]) =>
  sql(
    connection,
    `SELECT graphile_worker.add_job(
       'sendPushes', json_build_object('userId', user_id), job_key => 'pushes for ' || user_id)
     FROM unnest($userIds::uuid[]) AS user_id`,
    // In one order, so that two transactions cannot deadlock on the jobs' keys.
    { userIds: uniq(rows.map(({ userId }) => userId)).sort() },
  );

/** Queues alerts for the managers, and the supervisors of this shift, who have push on. */
export const queuePushes = async (
  scope: Scope,
  alertIds: string[],
  { hold }: { hold: boolean },
) => {
  const run = await runAt(scope, scope.now);
  const queued = await sql<{ userId: string }>(
    scope,
    `INSERT INTO pending_pushes (user_id, alert_id, queued_at)
     SELECT user_id, alert_id, from_ms($now) FROM members, unnest($alertIds::uuid[]) AS alert_id
     WHERE factory_id = $factoryId AND active AND push_enabled AND push_token IS NOT NULL
       AND (role = 'manager'
            OR (role = 'supervisor' AND (shift_ids = '{}' OR $shiftId::uuid = ANY(shift_ids))))
     RETURNING user_id AS "userId"`,
    { alertIds, factoryId: scope.factory.id, shiftId: run?.shiftId ?? null, now: scope.now },
  );
  if (!hold) await queueSending(scope, queued);
};

/** Sends on the pushes that were held, that the relay refused, or whose server died. */
export const requeueWaitingPushes = async ({ db, clock }: Services) => {
  const waiting = await sql<{ userId: string }>(
    { db },
    'SELECT DISTINCT user_id AS "userId" FROM pending_pushes WHERE queued_at <= from_ms($before)',
    { before: clock.now() - PUSH_HOLD },
  );
  await queueSending({ db }, waiting);
};
