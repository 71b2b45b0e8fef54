import { orNotFound } from '@weftwatch/domain/refusal';
import { removeFloorStop } from '@weftwatch/domain/status/stoppageRules';
import { pick } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { lock, lockLooms } from '../../db/locks';
import { FloorStop } from '../../db/models/FloorStop';
import { Stoppage } from '../../db/models/Stoppage';
import type { Voiding } from '../../db/models/voidingAttributes';
import { idsOf } from '../../db/rows';
import { markStoppagesVoid } from '../../db/sql/write/storeHistories';
import { loadHistories } from '../../queries/looms/loadHistories';
import { readFloorStop } from '../../queries/records/listFloorStops';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges, type LoomChanges } from '../history/saveChanges';
import { publishLooms, publishResync } from '../notices/publish';
import { voidingOf } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';

export const lockFloorStop = async (context: Context, id: string) =>
  orNotFound(await FloorStop.findOne({ ...within(context, { id }), lock }));

export const loomIdsOfFloorStop = async (context: Context, floorStopId: string) => {
  const stoppages = await Stoppage.findAll({
    ...within(context, { floorStopId, voidedAt: null }),
    attributes: ['loomId'],
    raw: true,
  });
  return stoppages.map(({ loomId }) => loomId);
};

export const markFloorStopVoid = async (
  context: Context,
  stop: FloorStop,
  updates: LoomChanges[],
  voiding: Voiding,
) => {
  if (!stop.voidedAt)
    await stop.update(pick(voiding, ['voidedAt', 'replacedBy']), {
      transaction: context.transaction,
    });
  await markStoppagesVoid(
    context,
    updates.flatMap(({ changes }) => idsOf(changes.voided ?? [])),
    voiding,
  );
};

/** Takes a floor stop back from every loom. */
export const voidFloorStop = async (context: WriteContext, id: string, note: string) => {
  const stop = await lockFloorStop(context, id);
  const loomIds = await loomIdsOfFloorStop(context, id);
  const looms = await lockLooms(context, loomIds);

  const updates = (await loadHistories(context, looms, stop.startAt.getTime())).map(
    ({ loom, history }) => ({
      loom,
      history,
      at: context.madeAt,
      changes: removeFloorStop(history, id),
    }),
  );

  await markFloorStopVoid(context, stop, updates, voidingOf(context, note));
  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, loomIds);
  await publishResync(context);
  return { record: await readFloorStop(context, id), loomIds };
};
