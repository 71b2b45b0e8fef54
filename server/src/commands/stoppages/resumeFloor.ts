import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { resumeLoom } from '@weftwatch/domain/status/rules';

import { within } from '../../db/context';
import { lock, lockLooms } from '../../db/locks';
import { FloorStop } from '../../db/models/FloorStop';
import { Stoppage } from '../../db/models/Stoppage';
import { idsOf, spanOf } from '../../db/rows';
import { loadHistories } from '../../queries/looms/loadHistories';
import { readFloorStop } from '../../queries/records/listFloorStops';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms, publishResync } from '../notices/publish';
import type { WriteContext } from '../writes/writeOnce';

/** Ends the stoppages that a floor stop began, and no others. */
export const resumeFloor = async (context: WriteContext, id: string) => {
  const { madeAt: at, transaction } = context;
  const stop = orNotFound(await FloorStop.findOne({ ...within(context, { id }), lock }));
  if (at <= stop.startAt.getTime()) throw fieldRefusal('end_before_start', 'at');

  const stoppages = await Stoppage.findAll({ ...within(context, { floorStopId: id }), raw: true });
  const stoppageIds = new Map(stoppages.map((stoppage) => [stoppage.loomId, stoppage.id]));
  const looms = await lockLooms(context, [...stoppageIds.keys()]);
  const updates = (await loadHistories(context, looms, at)).map(({ loom, history }) => ({
    loom,
    history,
    at,
    changes: resumeLoom(history, orNotFound(stoppageIds.get(loom.id)), at),
  }));

  await stop.update({ endAt: new Date(Math.min(at, spanOf(stop).endAt)) }, { transaction });
  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, idsOf(looms));
  await publishResync(context);
  return { record: await readFloorStop(context, id), loomIds: idsOf(looms) };
};
