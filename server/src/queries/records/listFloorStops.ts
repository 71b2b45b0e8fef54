import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';
import type { WhereOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import { FloorStop } from '../../db/models/FloorStop';
import { included } from '../../db/rows';

const findFloorStops = async (context: Context, where: WhereOptions<FloorStop>) => {
  const stops = await FloorStop.findAll({
    ...within(context, where),
    include: [
      'reason',
      { association: 'stoppages', where: { endAt: null }, attributes: ['loomId'], required: false },
    ],
    order: ['startAt'],
  });
  return stops.map((stop): Api.FloorStop => ({
    id: stop.id,
    hall: stop.hall,
    reasonId: stop.reasonId,
    reasonLabel: included(stop.reason).label,
    startAt: stop.startAt.toISOString(),
    endAt: stop.endAt?.toISOString() ?? null,
    kind: stop.kind,
    note: stop.note,
    voided: stop.voidedAt !== null,
    openLoomIds: included(stop.stoppages).map((stoppage) => stoppage.loomId),
  }));
};

export const readFloorStop = async (context: Context, id: string) =>
  orNotFound((await findFloorStops(context, { id })).at(0));

/** The floor stops that still keep a loom stopped. */
export const listOpenFloorStops = async (context: Context) =>
  (await findFloorStops(context, { endAt: null, voidedAt: null })).filter(
    (stop) => stop.openLoomIds.length > 0,
  );
