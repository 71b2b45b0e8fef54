import { alertStates } from '@weftwatch/domain/contracts/alerts';
import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { within, type MemberContext } from '../../db/context';
import { Alert } from '../../db/models/Alert';
import { idsOf } from '../../db/rows';
import { loadAlerts } from '../../queries/alerts/loadAlerts';
import { publish } from '../notices/publish';

/** Moves on those that are behind a state. The others keep the name of whoever moved them. */
export const moveAlerts = async (
  context: MemberContext,
  where: object,
  state: Api.Alert['state'],
) => {
  const [by, at] = [context.member.userId, new Date(context.now)];
  const signature =
    state === 'acknowledged' ? { ackBy: by, ackAt: at } : { resolvedBy: by, resolvedAt: at };
  const [, moved] = await Alert.update(
    { state, escalateAt: null, ...signature },
    {
      ...within(context, { ...where, state: alertStates.slice(0, alertStates.indexOf(state)) }),
      returning: ['id'],
    },
  );
  await publish(context, 'alerts', idsOf(moved));
};

export const moveAlert = async (context: MemberContext, id: string, state: Api.Alert['state']) => {
  await moveAlerts(context, { id }, state);
  const alert = orNotFound((await loadAlerts(context, { id })).at(0));
  if (alert.state !== state) throw new Refusal('alert_moved_on');
  return alert;
};

export const moveAlertGroup = async (
  context: MemberContext,
  groupId: string,
  state: Api.Alert['state'],
) => {
  await moveAlerts(context, { groupId }, state);
  const alerts = await loadAlerts(context, { groupId });
  if (alerts.length === 0) throw new Refusal('not_found');
  return alerts;
};
