import type { Context, MemberContext } from '../../context';
import type { Write } from '../../models/Write';
import { sql } from '../query';

/** One for each device and alert, which after a power cut can be tens of thousands. */
export const insertPendingPushes = (context: Context, sessionIds: string[], alertIds: string[]) =>
  sql(
    context,
    `INSERT INTO pending_pushes (session_id, alert_id, queued_at)
     SELECT session_id, alert_id, from_ms($now)
     FROM unnest($sessionIds::uuid[]) AS session_id, unnest($alertIds::uuid[]) AS alert_id`,
    { sessionIds, alertIds, now: context.now },
  );

/** Whether the id was free. While another transaction has it, this waits to see how that one ends. */
export const claimWriteId = async (
  context: MemberContext,
  { id, action, subjectId }: Pick<Write, 'action' | 'subjectId'> & { id: string },
) => {
  const claimed = await sql(
    context,
    `INSERT INTO writes (id, factory_id, action, subject_id, entered_by, received_at)
     VALUES ($id, $factoryId, $action, $subjectId, $userId, from_ms($now))
     ON CONFLICT DO NOTHING RETURNING id`,
    {
      id,
      action,
      subjectId,
      factoryId: context.factory.id,
      userId: context.member.userId,
      now: context.now,
    },
  );
  return claimed.length > 0;
};
