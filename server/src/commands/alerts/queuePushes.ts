import { MINUTE, SECOND } from '@weftwatch/domain/time';
import { Op, Transaction } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Member } from '../../db/models/Member';
import { PendingPush } from '../../db/models/PendingPush';
import { Session } from '../../db/models/Session';
import { idsOf } from '../../db/rows';
import { insertPendingPushes } from '../../db/sql/write/inserts';
import { addPushJobs } from '../../db/sql/write/jobQueue';
import { runAt } from '../../queries/schedule/storedRuns';
import type { Services } from '../../services';

/** Looms that fall silent within this of each other are one outage, and share a push. */
export const OUTAGE_SPREAD = MINUTE;

/** The longest that a push waits for others: the rules need a moment to see the last of them. */
const PUSH_HOLD = OUTAGE_SPREAD + 10 * SECOND;

const findRecipients = async (context: Context) => {
  const run = await runAt(context, context.now);
  const members = await Member.findAll({
    ...within(context, {
      role: ['manager', 'supervisor'],
      active: true,
      pushEnabled: true,
    }),
    raw: true,
  });
  return members.filter(
    ({ role, shiftIds }) =>
      role === 'manager' || shiftIds.length === 0 || shiftIds.some((id) => id === run?.shiftId),
  );
};

/** Queues alerts for the managers, and the supervisors of this shift, who have push on. */
export const queuePushes = async (
  context: Context,
  alertIds: string[],
  { hold }: { hold: boolean },
) => {
  const userIds = (await findRecipients(context)).map(({ userId }) => userId);
  const sessions = await Session.findAll({
    where: { userId: userIds, pushToken: { [Op.ne]: null } },
    attributes: ['id'],
    // Or a sign-out at this moment would fail the write that raised the alert.
    lock: Transaction.LOCK.KEY_SHARE,
    transaction: context.transaction,
  });
  await insertPendingPushes(context, idsOf(sessions), alertIds);
  if (!hold) await addPushJobs(context, idsOf(sessions));
};

/** Sends on the pushes that were held, that the relay refused, or whose server died. */
export const requeueWaitingPushes = async ({ db, clock }: Services) => {
  const waiting = await PendingPush.findAll({
    where: { queuedAt: { [Op.lte]: new Date(clock.now() - PUSH_HOLD) } },
    attributes: ['sessionId'],
    group: ['sessionId'],
  });
  await addPushJobs(
    { db },
    waiting.map(({ sessionId }) => sessionId),
  );
};
