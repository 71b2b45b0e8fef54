import { randomUUID } from 'node:crypto';

import type * as Api from '@weftwatch/domain/contracts/types';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { baseStatusAt } from '@weftwatch/domain/status/history';
import { stopLoom } from '@weftwatch/domain/status/rules';
import { partition } from 'es-toolkit';

import { lockLoomsWhere } from '../../db/locks';
import { FloorStop } from '../../db/models/FloorStop';
import { knownHall } from '../../queries/looms/knownHall';
import { loadMoments } from '../../queries/looms/loadMoments';
import { readFloorStop } from '../../queries/records/listFloorStops';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms, publishResync } from '../notices/publish';
import type { WriteContext, Written } from '../writes/writeOnce';
import { checkStoppage } from './startStoppage';

/** Stops every running loom of a hall, or of the floor, as a power cut does. */
export const stopFloor = async (
  context: WriteContext,
  input: Api.NewFloorStop,
): Promise<Written<Api.FloorStopResult>> => {
  const { madeAt: at, factory, transaction } = context;
  const { id, reasonId } = input;
  const hall = input.hall === undefined ? null : await knownHall(context, input.hall);
  const looms = await lockLoomsWhere(context, { retired: false, ...(hall !== null && { hall }) });
  if (looms.length === 0) throw fieldRefusal('not_found', 'hall');
  const stoppage = await checkStoppage(context, input, at);

  const [running, others] = partition(
    await loadMoments(context, sortByCode(looms), at),
    ({ history }) => baseStatusAt(history, at) === 'running',
  );
  const updates = running.map(({ loom, history, moment }) => ({
    loom,
    history,
    at,
    changes: stopLoom(history, moment, { ...stoppage, id: randomUUID(), floorStopId: id }),
  }));

  const endAt = input.endAt ? new Date(input.endAt) : null;
  await FloorStop.create(
    { id, factoryId: factory.id, hall, reasonId, startAt: new Date(at), endAt },
    { transaction },
  );
  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  const loomIds = running.map(({ loom }) => loom.id);
  await publishLooms(context, loomIds);
  await publishResync(context);

  return {
    loomIds,
    record: {
      ...(await readFloorStop(context, id)),
      stopped: running.map(({ loom }) => ({ loomId: loom.id, code: loom.code })),
      skipped: others.map(({ loom, history }) => ({
        loomId: loom.id,
        code: loom.code,
        status: baseStatusAt(history, at) === 'idle' ? 'idle' : 'stopped',
      })),
    },
  };
};
