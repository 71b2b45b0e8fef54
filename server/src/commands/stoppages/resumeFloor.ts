import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { resumeLoom } from '@weftwatch/domain/status/stoppageRules';
import { compact } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { lockLooms } from '../../db/locks';
import { FloorStop } from '../../db/models/FloorStop';
import { Stoppage } from '../../db/models/Stoppage';
import { idsOf, spanOf } from '../../db/rows';
import { loadHistories } from '../../queries/looms/loadHistories';
import { readFloorStop } from '../../queries/records/listFloorStops';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms, publishResync } from '../notices/publish';
import type { WriteContext } from '../writes/writeOnce';
import { lockFloorStop } from './voidFloorStop';

/** A write that waited on a phone may name a floor stop that has been corrected since. */
const lockLatestVersion = async (context: Context, id: string): Promise<FloorStop> => {
  const stop = await lockFloorStop(context, id);
  if (!stop.voidedAt) return stop;
  const voided = await Stoppage.findAll({
    ...within(context, { floorStopId: id }),
    attributes: ['replacedBy'],
    group: ['replacedBy'],
    raw: true,
  });
  const replacement = await FloorStop.findOne(
    within(context, { id: compact(voided.map(({ replacedBy }) => replacedBy)) }),
  );
  return replacement ? lockLatestVersion(context, replacement.id) : stop;
};

/** Ends the stoppages that a floor stop began, and no others. */
export const resumeFloor = async (context: WriteContext, namedId: string) => {
  const { madeAt: at, transaction } = context;
  const stop = await lockLatestVersion(context, namedId);
  if (at <= stop.startAt.getTime()) throw fieldRefusal('end_before_start', 'at');

  const stoppages = await Stoppage.findAll({
    ...within(context, { floorStopId: stop.id, voidedAt: null }),
    raw: true,
  });
  const stoppageByLoom = new Map(stoppages.map((stoppage) => [stoppage.loomId, stoppage]));
  const looms = await lockLooms(context, [...stoppageByLoom.keys()]);
  const updates = (await loadHistories(context, looms, stop.startAt.getTime())).map(
    ({ loom, history }) => {
      const stoppage = orNotFound(stoppageByLoom.get(loom.id));
      // Looms are restarted one by one, and a gateway that reported the stop will report that too.
      const isLeftToGateway =
        stoppage.enteredBy === null && loom.gatewayId !== null && loom.status !== 'offline';
      return {
        loom,
        history,
        at,
        changes: isLeftToGateway ? {} : resumeLoom(history, stoppage.id, at),
      };
    },
  );

  await stop.update({ endAt: new Date(Math.min(at, spanOf(stop).endAt)) }, { transaction });
  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, idsOf(looms));
  await publishResync(context);
  return { record: await readFloorStop(context, namedId), loomIds: idsOf(looms) };
};
