import type { VoidRequest } from '@weftwatch/domain/contracts/corrections';
import type { Member } from '@weftwatch/domain/contracts/members';
import { removeStoppage } from '@weftwatch/domain/status/machine';

import { lockLoom } from '../db/locks';
import { loadHistories, onwards } from '../history/loadHistories';
import { saveHistories } from '../history/saveHistories';
import type { Services } from '../services';
import { floorWrite } from '../writes/floorWrite';
import { voidFields } from '../writes/trail';
import { findStoppage, readStoppage } from './presentStoppages';

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidStoppage = (services: Services, member: Member, id: string, input: VoidRequest) =>
  floorWrite(services, member, { ...input, action: 'voidStoppage' }, async (scope, at) => {
    const { transaction } = scope;
    const stoppage = await findStoppage(scope, id);
    const loom = await lockLoom(scope, stoppage.loomId);
    await stoppage.reload({ transaction });

    if (!stoppage.voidedAt) {
      const startAt = stoppage.startAt.getTime();
      const before = (await loadHistories(scope, [onwards(loom, startAt)]))(loom);
      const endAt = stoppage.endAt ?? new Date(Math.max(startAt, at));
      await stoppage.update({ ...voidFields(member, input, at), endAt }, { transaction });
      await saveHistories(scope, [{ loom, at, before, after: removeStoppage(before, id) }]);
    }
    return readStoppage(scope, id);
  });
