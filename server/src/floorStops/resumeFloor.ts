import type { Write } from '@weftwatch/domain/contracts/fields';
import type { Member } from '@weftwatch/domain/contracts/members';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { resumeLoom } from '@weftwatch/domain/status/manualMoves';

import { lock, lockLooms } from '../db/locks';
import { within } from '../db/scope';
import { moveLooms } from '../history/saveHistories';
import { announceResync } from '../live/announce';
import type { Services } from '../services';
import { floorWrite } from '../writes/floorWrite';
import { presentFloorStop } from './listFloorStops';

/** Ends the stoppages that a floor stop began, and no others. */
export const resumeFloor = (services: Services, member: Member, id: string, write: Write) =>
  floorWrite(services, member, { ...write, action: 'resumeFloor' }, async (scope, at) => {
    const { db, transaction } = scope;
    const stop = orNotFound(await db.FloorStop.findOne({ ...within(scope, { id }), lock }));
    if (at <= stop.startAt.getTime()) throw fieldRefusal('end_before_start', 'at');

    const stoppages = await db.Stoppage.findAll({
      ...within(scope, { floorStopId: id }),
      raw: true,
    });
    const stoppageIds = new Map(stoppages.map((stoppage) => [stoppage.loomId, stoppage.id]));
    const looms = await lockLooms(scope, [...stoppageIds.keys()]);
    await moveLooms(scope, looms, at, (history, loom) =>
      resumeLoom(history, orNotFound(stoppageIds.get(loom.id)), at),
    );

    await stop.update(
      { endAt: new Date(Math.min(at, stop.endAt?.getTime() ?? at)) },
      { transaction },
    );
    await announceResync(scope);
    return presentFloorStop(scope, stop);
  });
