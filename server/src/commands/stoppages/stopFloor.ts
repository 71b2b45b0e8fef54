import { randomUUID } from 'node:crypto';

import type * as Api from '@weftwatch/domain/contracts/types';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';
import { isOpen, OPEN } from '@weftwatch/domain/spans';
import { hasChanges } from '@weftwatch/domain/status/changes';
import { periodAt } from '@weftwatch/domain/status/history';
import {
  correctWithFloor,
  removeFloorStop,
  stopWithFloor,
} from '@weftwatch/domain/status/stoppageRules';
import { compact, partition, zip } from 'es-toolkit';

import { lockLoomsWhere } from '../../db/locks';
import { FloorStop } from '../../db/models/FloorStop';
import type { LoomRow } from '../../db/models/Loom';
import { Repair } from '../../db/models/Repair';
import { idsOf, spanOf } from '../../db/rows';
import { knownHall } from '../../queries/looms/knownHall';
import { loadMoments } from '../../queries/looms/loadMoments';
import { readFloorStop } from '../../queries/records/listFloorStops';
import { groupAlertsOf, updateAlerts } from '../alerts/updateAlerts';
import { saveChanges, type LoomChanges } from '../history/saveChanges';
import { publishLooms, publishResync } from '../notices/publish';
import { replacementBy, spanOfInput } from '../writes/voiding';
import type { WriteContext, Written } from '../writes/writes';
import { stoppageFromInput } from './startStoppage';
import { lockFloorStop, markFloorStopVoid } from './voidFloorStop';

/** A repair follows its stoppage to the one that takes its place. */
const moveRepairs = async ({ transaction }: WriteContext, updates: LoomChanges[]) => {
  const replacements = new Map(
    updates.flatMap(({ changes: { voided = [], added = [] } }) => zip(idsOf(voided), idsOf(added))),
  );
  const where = { stoppageId: compact([...replacements.keys()]) };
  for (const { stoppageId } of await Repair.findAll({ where, transaction })) {
    const replacement = replacements.get(stoppageId);
    if (replacement)
      await Repair.update({ stoppageId: replacement }, { where: { stoppageId }, transaction });
  }
};

/** Stops the looms of a hall, or of the floor, as a power cut does. It may replace an earlier one. */
export const stopFloor = async (
  context: WriteContext,
  input: Api.NewFloorStop,
): Promise<Written<Api.FloorStopResult>> => {
  const { id, reasonId } = input;
  const original = input.replaces ? await lockFloorStop(context, input.replaces) : null;
  if (original?.voidedAt) throw new Refusal('record_voided');
  const span = spanOfInput(
    context,
    input,
    original ? spanOf(original) : { startAt: context.madeAt, endAt: OPEN },
  );
  const stoppage = await stoppageFromInput(context, input, span);

  const hall = input.hall === undefined ? null : await knownHall(context, input.hall);
  const isInHall = (loom: LoomRow) => hall === null || loom.hall === hall;
  // The original may have been of another hall.
  const looms = await lockLoomsWhere(context, hall === null || original ? {} : { hall });
  if (!looms.some((loom) => isInHall(loom) && !loom.retired))
    throw fieldRefusal('not_found', 'hall');

  const moments = await loadMoments(
    context,
    sortByCode(looms),
    span.startAt,
    original?.startAt.getTime(),
  );
  const [reached, others] = partition(
    moments,
    ({ loom, history }) => isInHall(loom) && !periodAt(history, 'retired', span.startAt),
  );

  const results = reached.map(({ loom, history, moment }) => {
    const own = { ...stoppage, id: randomUUID(), floorStopId: id };
    const { changes, skipped } = original
      ? correctWithFloor(history, moment, own, { id: original.id, ...spanOf(original) })
      : stopWithFloor(history, moment, own);
    return { loom, history, at: span.startAt, changes, skipped };
  });
  const removals = others.map(({ loom, history }) => ({
    loom,
    history,
    at: span.startAt,
    changes: original ? removeFloorStop(history, original.id) : {},
  }));
  const updates = [...results, ...removals];

  if (original) await markFloorStopVoid(context, original, updates, replacementBy(context, id));
  await FloorStop.create(
    {
      id,
      factoryId: context.factory.id,
      hall,
      reasonId,
      kind: stoppage.breakdownAt === null ? 'stop' : 'breakdown',
      note: stoppage.note,
      startAt: new Date(span.startAt),
      endAt: isOpen(span) ? null : new Date(span.endAt),
    },
    { transaction: context.transaction },
  );
  await saveChanges(context, updates);
  if (original) await moveRepairs(context, updates);
  await updateAlerts(context, updates);
  await groupAlertsOf(context, id, updates);
  const loomIds = updates.filter(({ changes }) => hasChanges(changes)).map(({ loom }) => loom.id);
  await publishLooms(context, loomIds);
  await publishResync(context);

  const stopped: Api.FloorStopResult['stopped'] = [];
  const skipped: Api.FloorStopResult['skipped'] = [];
  for (const { loom, skipped: status } of results) {
    if (status) skipped.push({ loomId: loom.id, code: loom.code, status });
    else stopped.push({ loomId: loom.id, code: loom.code });
  }
  return { loomIds, record: { ...(await readFloorStop(context, id)), stopped, skipped } };
};
