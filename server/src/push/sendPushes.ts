import { describeAlert, describeAlerts } from '@weftwatch/domain/alerts/wording';
import type { Alert } from '@weftwatch/domain/contracts/alerts';
import type { Language } from '@weftwatch/domain/contracts/members';
import { sortByCode } from '@weftwatch/domain/loomCodes';

import { loadAlerts } from '../alerts/listAlerts';
import { idsOf } from '../db/byLoom';
import { sql, type Connection } from '../db/sql';
import type { Services } from '../services';

const MOST_SINGLE_PUSHES = 3;

interface Pending {
  id: string;
  alertId: string;
  floorStopId: string | null;
}

/** Many alerts at once make one push, and so do those of one power cut, however few. */
const nextTogether = ([first, ...others]: Pending[]) => {
  if (!first) return [];
  if (others.length >= MOST_SINGLE_PUSHES) return [first, ...others];
  return [
    first,
    ...others.filter(({ floorStopId }) => floorStopId && floorStopId === first.floorStopId),
  ];
};

const word = (language: Language, alerts: Alert[]) => {
  const [only, another] = alerts;
  return only && !another
    ? { ...describeAlert(language, only), alertId: only.id }
    : describeAlerts(
        language,
        sortByCode(alerts.map((alert) => ({ ...alert, code: alert.loomCode }))),
      );
};

const sendTo = async (
  { push }: Services,
  connection: Connection,
  userId: string,
  alertIds: string[],
) => {
  const { db, transaction } = connection;
  const where = { userId, active: true, pushEnabled: true };
  const member = await db.Member.findOne({ where, transaction });
  if (!push || !member?.pushToken) return;
  const alerts = await loadAlerts(connection, member.factoryId, alertIds);
  if (alerts.length === 0) return;

  const { pushToken: token, pushPlatform, language } = member;
  const outcome = await push.send({
    token,
    platform: pushPlatform ?? 'android',
    ...word(language, alerts),
  });
  if (outcome === 'unregistered') {
    await db.Member.update({ pushToken: null }, { where: { pushToken: token }, transaction });
  }
};

/** One push a transaction, so that a failure neither loses it nor repeats an earlier one. */
const sendNext = (services: Services, userId: string) =>
  services.db.sequelize.transaction(async (transaction) => {
    const connection = { db: services.db, transaction };
    const together = nextTogether(
      await sql<Pending>(
        connection,
        `SELECT pending.id, alert_id AS "alertId", floor_stop_id AS "floorStopId"
         FROM pending_pushes AS pending
         JOIN alerts ON alerts.id = alert_id LEFT JOIN stoppages ON stoppages.id = stoppage_id
         WHERE user_id = $userId ORDER BY pending.id FOR UPDATE OF pending SKIP LOCKED`,
        { userId },
      ),
    );
    if (together.length === 0) return false;

    await sendTo(
      services,
      connection,
      userId,
      together.map(({ alertId }) => alertId),
    );
    await sql(connection, 'DELETE FROM pending_pushes WHERE id = ANY($ids)', {
      ids: idsOf(together),
    });
    return true;
  });

export const sendPushes = async (services: Services, userId: string) => {
  let hasSent = true;
  while (hasSent) hasSent = await sendNext(services, userId);
};
