import { compact } from 'es-toolkit';
import { Op, type CreationAttributes } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Alert } from '../../db/models/Alert';
import { Stoppage } from '../../db/models/Stoppage';
import { idsOf } from '../../db/rows';
import { publish } from '../notices/publish';
import { queuePushes } from './queuePushes';

/** Tells phones about alerts that were just raised, or that became breakdowns. */
export const publishAlerts = async (
  context: Context,
  ids: string[],
  { holdPushes = false } = {},
) => {
  if (ids.length === 0) return;
  await queuePushes(context, ids, { hold: holdPushes });
  await publish(context, 'alerts', ids);
};

const alertTypeOf = (stoppage: Stoppage) => (stoppage.breakdownAt ? 'breakdown' : 'stoppage');

/**
 * The open stoppages that need an alert, or whose alert must become a breakdown's.
 * Those that began by `startedBy` have lasted long enough. With `null`, none has.
 */
export const findStoppagesDue = async (
  context: Context,
  startedBy: number | null,
  loomIds?: string[],
) => {
  const conditions = compact([
    startedBy !== null && { startAt: { [Op.lte]: new Date(startedBy) } },
    context.factory.breakdownImmediate && { breakdownAt: { [Op.ne]: null } },
  ]);
  const stoppages = await Stoppage.findAll({
    ...within(context, { endAt: null, [Op.or]: conditions, ...(loomIds && { loomId: loomIds }) }),
    attributes: ['id', 'loomId', 'breakdownAt'],
    include: { association: 'alert', attributes: ['id', 'type'] },
  });
  return stoppages.filter(
    ({ alert, breakdownAt }) => !alert || (breakdownAt && alert.type !== 'breakdown'),
  );
};

type AlertCause = Omit<CreationAttributes<Alert>, 'factoryId' | 'createdAt'>;

export const createAlerts = async (
  { factory, now, transaction }: Context,
  causes: AlertCause[],
) => {
  const alerts = causes.map((cause) => ({
    ...cause,
    factoryId: factory.id,
    createdAt: new Date(now),
  }));
  return idsOf(await Alert.bulkCreate(alerts, { transaction, returning: false }));
};

/** Their looms must be locked. */
export const raiseStoppageAlerts = async (context: Context, due: Stoppage[]) => {
  const upgradedIds = due.flatMap(({ alert }) => alert?.id ?? []);
  if (upgradedIds.length > 0) {
    // A breakdown is news, even to someone who has dealt with the stop.
    const reopened = {
      state: 'open',
      ackBy: null,
      ackAt: null,
      resolvedBy: null,
      resolvedAt: null,
    } as const;
    await Alert.update({ type: 'breakdown', ...reopened }, within(context, { id: upgradedIds }));
  }
  const raisedIds = await createAlerts(
    context,
    due
      .filter(({ alert }) => !alert)
      .map((stoppage) => ({
        loomId: stoppage.loomId,
        type: alertTypeOf(stoppage),
        stoppageId: stoppage.id,
      })),
  );
  return [...upgradedIds, ...raisedIds];
};
