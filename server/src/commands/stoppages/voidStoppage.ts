import { removeStoppage } from '@weftwatch/domain/status/stoppageRules';
import { col, fn } from 'sequelize';

import { within, type Context } from '../../db/context';
import { lockLoom } from '../../db/locks';
import { Stoppage } from '../../db/models/Stoppage';
import { idsOf } from '../../db/rows';
import { findWokeAt } from '../../queries/looms/findWokeAt';
import { loadHistory } from '../../queries/looms/loadHistories';
import { findStoppage, readStoppage } from '../../queries/records/presentStoppages';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { voidingOf, type Voiding } from '../writes/voiding';
import type { WriteContext } from '../writes/writeOnce';

/** An open one is given an end, since a loom may have only one without. */
export const markStoppagesVoid = (
  context: Context,
  stoppages: readonly { id: string }[],
  voiding: Voiding,
) =>
  Stoppage.update(
    {
      ...voiding,
      endAt: fn('coalesce', col('end_at'), fn('greatest', col('start_at'), voiding.voidedAt)),
    },
    within(context, { id: idsOf(stoppages) }),
  );

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidStoppage = async (context: WriteContext, id: string, note: string) => {
  const stoppage = await findStoppage(context, id);
  const loom = await lockLoom(context, stoppage.loomId);
  const history = await loadHistory(context, loom, stoppage.startAt.getTime());

  const standing = history.stoppages.find((other) => other.id === id);
  if (standing) {
    await markStoppagesVoid(context, [standing], voidingOf(context, note));
    const changes = {
      ...removeStoppage(history, standing),
      wokeAt: await findWokeAt(context, loom),
    };
    const updates = [{ loom, history, at: context.madeAt, changes }];
    await saveChanges(context, updates);
    await updateAlerts(context, updates);
    await publishLooms(context, [loom.id]);
  }
  return { record: await readStoppage(context, id), loomIds: [loom.id] };
};
