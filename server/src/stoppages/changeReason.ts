import { randomUUID } from 'node:crypto';

import type { Member } from '@weftwatch/domain/contracts/members';
import type { StoppageChange } from '@weftwatch/domain/contracts/stoppages';
import { canSetReason } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';
import { changeStoppage } from '@weftwatch/domain/status/machine';

import { announceAlertOf } from '../alerts/followHistories';
import { moveLooms } from '../history/saveHistories';
import type { Services } from '../services';
import { findOfferedReason } from '../stopReasons/listStopReasons';
import { floorWrite } from '../writes/floorWrite';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { findStoppage, readStoppage } from './presentStoppages';

export const changeReason = (
  services: Services,
  member: Member,
  id: string,
  change: StoppageChange,
) => {
  const write = { id: change.id ?? randomUUID(), at: change.at, action: 'changeReason' };
  return floorWrite(services, member, write, async (scope, at) => {
    const { transaction } = scope;
    const { reasonId, note } = change;
    const stoppage = await findStoppage(scope, id);
    const { loom } = await lockOwnLoom(scope, member, stoppage.loomId, at);
    // Someone may have given it a reason while we waited for the lock.
    await stoppage.reload({ transaction });
    if (!canSetReason(member, stoppage)) throw new Refusal('reason_already_given');

    if (reasonId) {
      await findOfferedReason(scope, reasonId, at);
      await moveLooms(scope, [loom], stoppage.startAt.getTime(), (history) => {
        const standing = history.stoppages.find((other) => other.id === id);
        if (!standing) throw new Refusal('record_voided');
        return changeStoppage(history, standing, { reasonId });
      });
    }
    await stoppage.update({ note }, { transaction });
    await announceAlertOf(scope, id);
    return readStoppage(scope, id);
  });
};
