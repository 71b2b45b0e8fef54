import { isAlertDue, type OpenStoppage } from '@weftwatch/domain/alerts/due';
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

const openStoppageOf = ({
  startAt,
  receivedAt,
  breakdownAt,
  enteredBy,
  reason,
  loom,
}: Stoppage): OpenStoppage => {
  const { heardAt, readingAt } = loom?.gatewayState ?? {};
  return {
    startAt: startAt.getTime(),
    receivedAt: receivedAt.getTime(),
    isBreakdown: breakdownAt !== null,
    stopMinutes: reason?.stopMinutes ?? null,
    heardAt: (heardAt ?? receivedAt).getTime(),
    readingLag: !enteredBy && heardAt && readingAt ? heardAt.getTime() - readingAt.getTime() : null,
  };
};

/** The open stoppages that need an alert, or whose alert must become a breakdown's. */
export const findStoppagesDue = async (
  context: Context,
  workingSince: number | null,
  loomIds?: string[],
) => {
  const { factory, now } = context;
  const stoppages = await Stoppage.findAll({
    ...within(context, {
      endAt: null,
      [Op.or]: [
        { '$alert.id$': null },
        { '$alert.type$': 'stoppage', breakdownAt: { [Op.ne]: null } },
      ],
      ...(loomIds && { loomId: loomIds }),
    }),
    attributes: [
      'id',
      'loomId',
      'startAt',
      'receivedAt',
      'breakdownAt',
      'enteredBy',
      'floorStopId',
    ],
    include: [
      { association: 'alert', attributes: ['id'] },
      { association: 'reason', attributes: ['stopMinutes'] },
      { association: 'repair', attributes: ['takenBy', 'takenAt'] },
      {
        association: 'loom',
        attributes: [],
        include: [{ association: 'gatewayState', attributes: ['heardAt', 'readingAt'] }],
      },
    ],
    raw: true,
    nest: true,
  });
  return stoppages.filter((stoppage) =>
    isAlertDue(openStoppageOf(stoppage), factory, { now, workingSince }),
  );
};

type AlertCause = Omit<CreationAttributes<Alert>, 'factoryId' | 'createdAt'> & { createdAt?: Date };

export const createAlerts = async (
  { factory, now, transaction }: Context,
  causes: AlertCause[],
) => {
  const alerts = causes.map((cause) => ({
    factoryId: factory.id,
    createdAt: new Date(now),
    ...cause,
  }));
  return idsOf(await Alert.bulkCreate(alerts, { transaction, returning: false }));
};

/** A fitter may take a breakdown before its alert is due. */
const acknowledgementOf = ({ repair }: Stoppage) =>
  repair?.takenAt
    ? ({ state: 'acknowledged', ackBy: repair.takenBy, ackAt: repair.takenAt } as const)
    : {};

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
    await Alert.update(
      { type: 'breakdown', groupId: null, ...reopened },
      within(context, { id: upgradedIds }),
    );
  }
  const raisedIds = await createAlerts(
    context,
    due
      .filter(({ alert }) => !alert?.id)
      .map((stoppage) => ({
        loomId: stoppage.loomId,
        type: alertTypeOf(stoppage),
        stoppageId: stoppage.id,
        groupId: stoppage.floorStopId,
        ...acknowledgementOf(stoppage),
      })),
  );
  return [...upgradedIds, ...raisedIds];
};
