import { alertStates } from '@weftwatch/domain/contracts/alerts';
import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { within, type MemberContext } from '../../db/context';
import { lock } from '../../db/locks';
import { Alert } from '../../db/models/Alert';
import { findAlert } from '../../queries/alerts/listAlerts';
import { publish } from '../notices/publish';

/** Acknowledges or resolves an alert. Doing either twice keeps the first person's name. */
export const moveAlert = async (context: MemberContext, id: string, state: Api.Alert['state']) => {
  const { member, transaction } = context;
  const alert = orNotFound(await Alert.findOne({ ...within(context, { id }), lock }));
  const steps = alertStates.indexOf(state) - alertStates.indexOf(alert.state);
  if (steps < 0) throw new Refusal('alert_moved_on');

  if (steps > 0) {
    const at = new Date(context.now);
    const signature =
      state === 'acknowledged'
        ? { ackBy: member.userId, ackAt: at }
        : { resolvedBy: member.userId, resolvedAt: at };
    await alert.update({ state, ...signature }, { transaction });
    await publish(context, 'alerts', [id]);
  }
  return findAlert(context, id);
};
