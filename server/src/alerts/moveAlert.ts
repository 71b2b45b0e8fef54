import { alertStates, type Alert } from '@weftwatch/domain/contracts/alerts';
import type { Member } from '@weftwatch/domain/contracts/members';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { lock } from '../db/locks';
import { within } from '../db/scope';
import { announce } from '../live/announce';
import { inFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { findAlert } from './listAlerts';

/** Acknowledges or resolves an alert. Doing either twice keeps the first person's name. */
export const moveAlert = (services: Services, member: Member, id: string, state: Alert['state']) =>
  inFactory(services, member, async (scope) => {
    const { db, transaction } = scope;
    const alert = orNotFound(await db.Alert.findOne({ ...within(scope, { id }), lock }));
    const steps = alertStates.indexOf(state) - alertStates.indexOf(alert.state);
    if (steps < 0) throw new Refusal('alert_moved_on');

    if (steps > 0) {
      const at = new Date(scope.now);
      const signature =
        state === 'acknowledged'
          ? { ackBy: member.userId, ackAt: at }
          : { resolvedBy: member.userId, resolvedAt: at };
      await alert.update({ state, ...signature }, { transaction });
      await announce(scope, 'alerts', [id]);
    }
    return findAlert(scope, member, id);
  });
