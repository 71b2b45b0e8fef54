import { describeAlert, describeAlerts, describeBrief } from '@weftwatch/domain/alerts/wording';
import type * as Api from '@weftwatch/domain/contracts/types';
import { summarise } from '@weftwatch/domain/figures/summary';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { orNotFound } from '@weftwatch/domain/refusal';
import { HOUR } from '@weftwatch/domain/time';
import { compact, partition, pick } from 'es-toolkit';
import { Transaction } from 'sequelize';

import type { Context } from '../../db/context';
import { Factory } from '../../db/models/Factory';
import { PendingPush } from '../../db/models/PendingPush';
import { StyleFigure } from '../../db/models/StyleFigure';
import { Session } from '../../db/models/Session';
import { idsOf } from '../../db/rows';
import { loadAlerts } from '../../queries/alerts/loadAlerts';
import { runById } from '../../queries/schedule/storedRuns';
import type { Services } from '../../services';
import { findMembership } from '../accounts/sessions';

const MOST_SINGLE_PUSHES = 3;
const DROPPED_AFTER = HOUR;

/** Many alerts at once make one push, and so do those of one group, however few. A brief goes alone. */
const nextTogether = ([first, ...rest]: PendingPush[]) => {
  if (!first?.alert) return compact([first]);
  const { groupId } = first.alert;
  const others = rest.filter(({ alert }) => alert);
  return [
    first,
    ...others.filter(
      ({ alert }) => others.length >= MOST_SINGLE_PUSHES || (groupId && alert?.groupId === groupId),
    ),
  ];
};

const describePushes = async (context: Context, language: Api.Language, pushes: PendingPush[]) => {
  const runId = pushes[0]?.runId;
  if (runId) {
    const run = await runById(context, runId);
    const totals = await StyleFigure.findAll({
      where: { runId },
      transaction: context.transaction,
    });
    return (
      run && {
        ...describeBrief(language, run.shiftName, summarise(totals)),
        brief: pick(run, ['date', 'shiftId']),
      }
    );
  }
  const alerts = await loadAlerts(context, { id: compact(pushes.map(({ alertId }) => alertId)) });
  const [only, another] = alerts;
  return only && !another
    ? { ...describeAlert(language, only), alertId: only.id }
    : describeAlerts(
        language,
        sortByCode(alerts.map((alert) => ({ ...alert, code: alert.loomCode }))),
      );
};

const sendTo = async (
  { db, clock, log, push }: Services,
  transaction: Transaction,
  sessionId: string,
  pushes: PendingPush[],
) => {
  const session = await Session.findByPk(sessionId, { transaction });
  const member = session && (await findMembership(transaction, session.userId));
  if (!push || !session?.pushToken || !member?.pushEnabled) return;

  const factory = orNotFound(await Factory.findByPk(member.factoryId, { raw: true, transaction }));
  const words = await describePushes(
    { db, factory, transaction, now: clock.now() },
    member.language,
    pushes,
  );
  const outcome =
    words &&
    (await push.send({
      token: session.pushToken,
      platform: session.pushPlatform ?? 'android',
      ...words,
    }));
  if (outcome === 'unregistered') {
    log.warn({ userId: member.userId }, 'The push relay refused a device for good');
    await session.update({ pushToken: null }, { transaction });
  }
};

/** One push a transaction, so that a failure neither loses it nor repeats an earlier one. */
const sendNext = (services: Services, sessionId: string) =>
  services.db.sequelize.transaction(async (transaction) => {
    // A sign-out then waits for the relay here, where it holds no lock that a new alert needs.
    await Session.findByPk(sessionId, { lock: Transaction.LOCK.KEY_SHARE, transaction });
    const pending = await PendingPush.findAll({
      where: { sessionId },
      include: { association: 'alert', attributes: ['id', 'state', 'groupId'] },
      order: ['id'],
      lock: { level: Transaction.LOCK.UPDATE, of: PendingPush },
      skipLocked: true,
      transaction,
    });
    const [outdated, current] = partition(
      pending,
      ({ alert, queuedAt }) =>
        alert?.state === 'resolved' || services.clock.now() - queuedAt.getTime() > DROPPED_AFTER,
    );
    const together = nextTogether(current);

    if (together.length > 0) await sendTo(services, transaction, sessionId, together);
    await PendingPush.destroy({ where: { id: idsOf([...outdated, ...together]) }, transaction });
    return together.length > 0;
  });

export const sendPushes = async (services: Services, sessionId: string) => {
  let hasSent = true;
  while (hasSent) hasSent = await sendNext(services, sessionId);
};
