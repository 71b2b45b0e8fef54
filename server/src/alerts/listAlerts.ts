import { describeAlert } from '@weftwatch/domain/alerts/wording';
import type { Alert, AlertsQuery } from '@weftwatch/domain/contracts/alerts';
import type { Actor } from '@weftwatch/domain/permissions';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { visibleLoomIds } from '../assignments/visibleLooms';
import { idsOf } from '../db/byLoom';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import type { Scope } from '../db/scope';
import { sql, type Connection } from '../db/sql';

interface AlertRow extends Omit<Alert, 'message' | 'createdAt' | 'ackAt' | 'resolvedAt'> {
  createdAt: Date;
  ackAt: Date | null;
  resolvedAt: Date | null;
}

/** Newest first. */
export const loadAlerts = async (connection: Connection, factoryId: string, ids: string[]) => {
  const rows = await sql<AlertRow>(
    connection,
    `SELECT alert.id, alert.position::float8, type, state, alert.loom_id AS "loomId",
            looms.code AS "loomCode", alert.created_at AS "createdAt",
            coalesce(reason.label, defect.label) AS cause,
            coalesce(stoppage.note, issue.note, '') AS note, issue.metres,
            ack_by AS "ackBy", acker.name AS "ackByName", ack_at AS "ackAt",
            resolver.name AS "resolvedByName", resolved_at AS "resolvedAt"
     FROM alerts AS alert
     JOIN looms ON looms.id = alert.loom_id
     LEFT JOIN stoppages AS stoppage ON stoppage.id = stoppage_id
     LEFT JOIN stop_reasons AS reason ON reason.id = stoppage.reason_id
     LEFT JOIN quality_issues AS issue ON issue.id = quality_issue_id
     LEFT JOIN defect_types AS defect ON defect.id = issue.defect_type_id
     LEFT JOIN members AS acker ON (acker.factory_id, acker.user_id) = ($factoryId, ack_by)
     LEFT JOIN members AS resolver ON (resolver.factory_id, resolver.user_id) = ($factoryId, resolved_by)
     WHERE alert.factory_id = $factoryId AND alert.id = ANY($ids)
     ORDER BY alert.position DESC`,
    { factoryId, ids },
  );
  return rows.map((row): Alert => {
    const { title, body } = describeAlert('en', row);
    return {
      ...row,
      message: `${title}: ${body}`,
      createdAt: row.createdAt.toISOString(),
      ackAt: row.ackAt?.toISOString() ?? null,
      resolvedAt: row.resolvedAt?.toISOString() ?? null,
    };
  });
};

export const findAlert = async (scope: Scope, member: Actor, id: string) => {
  const alert = orNotFound((await loadAlerts(scope, scope.factory.id, [id])).at(0));
  const loomIds = await visibleLoomIds(scope, member);
  if (loomIds && !loomIds.includes(alert.loomId)) throw new Refusal('not_your_loom');
  return alert;
};

/** Without a state, the open and the acknowledged ones. */
export const listAlerts = async (scope: Scope, member: Actor, { state, cursor }: AlertsQuery) => {
  const factoryId = scope.factory.id;
  const found = await sql<{ id: string }>(
    scope,
    `SELECT id FROM alerts
     WHERE factory_id = $factoryId AND position < $before
       AND ${state ? 'state = $state' : `state <> 'resolved'`}
       AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))
     ORDER BY position DESC LIMIT $limit`,
    {
      factoryId,
      state,
      before: readCursor(cursor).value,
      loomIds: await visibleLoomIds(scope, member),
      limit: PAGE_LIMIT,
    },
  );
  return toPage(await loadAlerts(scope, factoryId, idsOf(found)), (alert) => alert.position);
};
