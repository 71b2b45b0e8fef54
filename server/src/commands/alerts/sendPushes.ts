import { describeAlert, describeAlerts } from '@weftwatch/domain/alerts/wording';
import type * as Api from '@weftwatch/domain/contracts/types';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { Transaction } from 'sequelize';

import type { Connection } from '../../db/context';
import { PendingPush } from '../../db/models/PendingPush';
import { Session } from '../../db/models/Session';
import { idsOf } from '../../db/rows';
import { loadAlerts } from '../../queries/alerts/listAlerts';
import type { Services } from '../../services';
import { findMembership } from '../accounts/sessions';

const MOST_SINGLE_PUSHES = 3;

const floorStopIdOf = ({ alert }: PendingPush) => alert?.stoppage?.floorStopId;

/** Many alerts at once make one push, and so do those of one power cut, however few. */
const nextTogether = ([first, ...others]: PendingPush[]) => {
  if (!first) return [];
  if (others.length >= MOST_SINGLE_PUSHES) return [first, ...others];
  const floorStopId = floorStopIdOf(first);
  return [first, ...others.filter((other) => floorStopId && floorStopIdOf(other) === floorStopId)];
};

const word = (language: Api.Language, alerts: Api.Alert[]) => {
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
  sessionId: string,
  alertIds: string[],
) => {
  const { transaction } = connection;
  const session = await Session.findByPk(sessionId, { transaction });
  const member = session && (await findMembership(transaction, session.userId));
  if (!push || !session?.pushToken || !member?.pushEnabled) return;
  const alerts = await loadAlerts(connection, member.factoryId, { id: alertIds });
  if (alerts.length === 0) return;

  const { pushToken: token, pushPlatform } = session;
  const outcome = await push.send({
    token,
    platform: pushPlatform ?? 'android',
    ...word(member.language, alerts),
  });
  if (outcome === 'unregistered') {
    await Session.update({ pushToken: null }, { where: { pushToken: token }, transaction });
  }
};

/** One push a transaction, so that a failure neither loses it nor repeats an earlier one. */
const sendNext = (services: Services, sessionId: string) =>
  services.db.sequelize.transaction(async (transaction) => {
    const connection = { db: services.db, transaction };
    const together = nextTogether(
      await PendingPush.findAll({
        where: { sessionId },
        include: { association: 'alert', include: ['stoppage'] },
        order: ['id'],
        lock: { level: Transaction.LOCK.UPDATE, of: PendingPush },
        skipLocked: true,
        transaction,
      }),
    );
    if (together.length === 0) return false;

    await sendTo(
      services,
      connection,
      sessionId,
      together.map(({ alertId }) => alertId),
    );
    await PendingPush.destroy({ where: { id: idsOf(together) }, transaction });
    return true;
  });

export const sendPushes = async (services: Services, sessionId: string) => {
  let hasSent = true;
  while (hasSent) hasSent = await sendNext(services, sessionId);
};
