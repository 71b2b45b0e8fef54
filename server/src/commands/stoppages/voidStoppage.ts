import { removeStoppage } from '@weftwatch/domain/status/stoppageRules';

import { lockLoom } from '../../db/locks';
import { markStoppagesVoid } from '../../db/sql/write/storeHistories';
import { findWokeAtWithout } from '../../queries/looms/findWokeAt';
import { loadHistory } from '../../queries/looms/loadHistories';
import { findStoppage, readStoppage } from '../../queries/records/presentStoppages';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { voidingOf } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidStoppage = async (context: WriteContext, id: string, note: string) => {
  const stoppage = await findStoppage(context, id);
  const loom = await lockLoom(context, stoppage.loomId);
  const history = await loadHistory(context, loom, stoppage.startAt.getTime());

  const standing = history.stoppages.find((other) => other.id === id);
  if (standing) {
    const changes = {
      ...removeStoppage(history, standing),
      wokeAt: await findWokeAtWithout(context, loom, [id]),
    };
    const updates = [{ loom, history, at: context.madeAt, changes }];
    await markStoppagesVoid(context, [id], voidingOf(context, note));
    await saveChanges(context, updates);
    await updateAlerts(context, updates);
    await publishLooms(context, [loom.id]);
  }
  return { record: await readStoppage(context, id), loomIds: [loom.id] };
};
