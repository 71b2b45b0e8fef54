import type { FloorStop } from '@weftwatch/domain/contracts/floorStops';
import { orNotFound } from '@weftwatch/domain/refusal';

import { idsOf } from '../db/byLoom';
import type { FloorStopRow } from '../db/models/records';
import { within, type Scope } from '../db/scope';
import { sql } from '../db/sql';

export const presentFloorStop = async (scope: Scope, stop: FloorStopRow): Promise<FloorStop> => {
  const { db } = scope;
  const reason = orNotFound(await db.StopReason.findOne(within(scope, { id: stop.reasonId })));
  const open = await db.Stoppage.findAll({
    ...within(scope, { floorStopId: stop.id, endAt: null }),
    attributes: ['loomId'],
    raw: true,
  });
  return {
    id: stop.id,
    hall: stop.hall,
    reasonId: reason.id,
    reasonLabel: reason.label,
    startAt: stop.startAt.toISOString(),
    endAt: stop.endAt?.toISOString() ?? null,
    openLoomIds: open.map((stoppage) => stoppage.loomId),
  };
};

/** The floor stops that still hold a loom stopped. */
export const listOpenFloorStops = async (scope: Scope) => {
  const open = await sql<{ id: string }>(
    scope,
    `SELECT id FROM floor_stops AS stop
     WHERE factory_id = $factoryId AND end_at IS NULL
       AND EXISTS (SELECT FROM stoppages WHERE floor_stop_id = stop.id AND end_at IS NULL)`,
    { factoryId: scope.factory.id },
  );
  const stops = await scope.db.FloorStop.findAll({
    ...within(scope, { id: idsOf(open) }),
    order: ['startAt'],
  });
  return Promise.all(stops.map((stop) => presentFloorStop(scope, stop)));
};
