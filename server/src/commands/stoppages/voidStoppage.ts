import { isOpen } from '@weftwatch/domain/spans';

import { lockLoom } from '../../db/locks';
import { loadHistory } from '../../queries/looms/loadHistories';
import { findStoppage, readStoppage } from '../../queries/records/presentStoppages';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { voidFields, type WriteContext } from '../writes/writeOnce';

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidStoppage = async (context: WriteContext, id: string, note: string) => {
  const { madeAt, transaction } = context;
  const stoppage = await findStoppage(context, id);
  const loom = await lockLoom(context, stoppage.loomId);
  const history = await loadHistory(context, loom, stoppage.startAt.getTime());

  const standing = history.stoppages.find((other) => other.id === id);
  if (standing) {
    const updates = [{ loom, history, at: madeAt, changes: { voided: [standing] } }];
    const endAt = new Date(isOpen(standing) ? Math.max(standing.startAt, madeAt) : standing.endAt);
    await stoppage.update({ ...voidFields(context, note), endAt }, { transaction });
    await saveChanges(context, updates);
    await updateAlerts(context, updates);
    await publishLooms(context, [loom.id]);
  }
  return { record: await readStoppage(context, id), loomIds: [loom.id] };
};
