import { isOpen } from '@weftwatch/domain/spans';
import { baseStatusAt, LATEST } from '@weftwatch/domain/status/history';

import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import type { Move } from '../history/saveHistories';
import { announce } from '../live/announce';
import { publishAlerts, raiseStoppageAlerts } from './raiseAlerts';

const resolveEnded = async (scope: Scope, loomIds: string[]) => {
  if (loomIds.length === 0) return;
  const resolved = await sql<{ id: string }>(
    scope,
    `UPDATE alerts SET state = 'resolved', resolved_at = from_ms($now)
     WHERE factory_id = $factoryId AND state <> 'resolved' AND loom_id = ANY($loomIds)
       AND CASE WHEN type = 'offline'
                THEN (SELECT status <> 'offline' FROM looms WHERE id = alerts.loom_id)
                ELSE (SELECT end_at IS NOT NULL FROM stoppages WHERE id = stoppage_id) END
     RETURNING id`,
    { factoryId: scope.factory.id, loomIds, now: scope.now },
  );
  await announce(scope, 'alerts', idsOf(resolved));
};

/** What follows at once from stored moves: an end resolves its alert, and a breakdown raises one. */
export const followHistories = async (scope: Scope, moves: Move[]) => {
  const loomIdsWhere = (test: (move: Move) => boolean) =>
    moves.filter(test).map(({ loom }) => loom.id);
  await resolveEnded(
    scope,
    loomIdsWhere(({ before }) => before.stoppages.some(isOpen) || before.spells.some(isOpen)),
  );

  const broken = loomIdsWhere(({ after }) => baseStatusAt(after, LATEST) === 'breakdown');
  if (broken.length > 0)
    await publishAlerts(scope, await raiseStoppageAlerts(scope, broken, -Infinity));
};

/** An alert shows its stoppage's reason and note, so it changes when they do. */
export const announceAlertOf = async (scope: Scope, stoppageId: string) => {
  const text = 'SELECT id FROM alerts WHERE stoppage_id = $stoppageId';
  await announce(scope, 'alerts', idsOf(await sql<{ id: string }>(scope, text, { stoppageId })));
};
