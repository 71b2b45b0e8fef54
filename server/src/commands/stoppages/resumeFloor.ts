import { fieldRefusal } from '@weftwatch/domain/refusal';
import { resumeWithFloor } from '@weftwatch/domain/status/stoppageRules';

import type { Context } from '../../db/context';
import { lockLooms } from '../../db/locks';
import { FloorStop } from '../../db/models/FloorStop';
import { idsOf, spanOf } from '../../db/rows';
import { loadHistories } from '../../queries/looms/loadHistories';
import { readFloorStop } from '../../queries/records/listFloorStops';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms, publishResync } from '../notices/publish';
import type { WriteContext } from '../writes/writes';
import { lockFloorStop, loomIdsOfFloorStop } from './voidFloorStop';

/** A write that waited on a phone may name a floor stop that has been corrected since. */
const lockLatestVersion = async (context: Context, id: string): Promise<FloorStop> => {
  const stop = await lockFloorStop(context, id);
  return stop.replacedBy ? lockLatestVersion(context, stop.replacedBy) : stop;
};

/** Ends the stoppages that a floor stop began, and no others. */
export const resumeFloor = async (context: WriteContext, namedId: string) => {
  const { madeAt: at, transaction } = context;
  const stop = await lockLatestVersion(context, namedId);
  if (at <= stop.startAt.getTime()) throw fieldRefusal('end_before_start', 'at');

  const looms = await lockLooms(context, await loomIdsOfFloorStop(context, stop.id));
  const updates = (await loadHistories(context, looms, stop.startAt.getTime())).map(
    ({ loom, history }) => ({
      loom,
      history,
      at,
      changes: resumeWithFloor(history, loom, stop.id, at),
    }),
  );

  await stop.update({ endAt: new Date(Math.min(at, spanOf(stop).endAt)) }, { transaction });
  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, idsOf(looms));
  await publishResync(context);
  return { record: await readFloorStop(context, namedId), loomIds: idsOf(looms) };
};
