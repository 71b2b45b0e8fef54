import { randomUUID } from 'node:crypto';

import type { FloorStopResult, NewFloorStop } from '@weftwatch/domain/contracts/floorStops';
import type { Member } from '@weftwatch/domain/contracts/members';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { baseStatusAt } from '@weftwatch/domain/status/history';
import { stopLoom } from '@weftwatch/domain/status/manualMoves';

import { lockLoomsWhere } from '../db/locks';
import { moveByHand } from '../history/moveByHand';
import { announceResync } from '../live/announce';
import { knownHall } from '../looms/knownHall';
import type { Services } from '../services';
import { enteredStoppage } from '../stoppages/startStoppage';
import { floorWrite } from '../writes/floorWrite';
import { presentFloorStop } from './listFloorStops';

/** Stops every running loom of a hall, or of the floor, as a power cut does. */
export const stopFloor = (services: Services, member: Member, input: NewFloorStop) =>
  floorWrite<FloorStopResult>(
    services,
    member,
    { ...input, action: 'stopFloor' },
    async (scope, at) => {
      const hall = input.hall === undefined ? null : await knownHall(scope, input.hall);
      const looms = await lockLoomsWhere(scope, { retired: false, ...(hall !== null && { hall }) });
      if (looms.length === 0) throw fieldRefusal('not_found', 'hall');

      const template = await enteredStoppage(scope, member, input, at);
      const stop = await scope.db.FloorStop.create(
        {
          id: input.id,
          factoryId: member.factoryId,
          hall,
          reasonId: input.reasonId,
          startAt: new Date(at),
          endAt: input.endAt ? new Date(input.endAt) : null,
        },
        { transaction: scope.transaction },
      );

      const entry = { ...template.entry, floorStopId: stop.id };
      const stopped: FloorStopResult['stopped'] = [];
      const skipped: FloorStopResult['skipped'] = [];
      await moveByHand(scope, sortByCode(looms), at, (history, moment, { id: loomId, code }) => {
        const status = baseStatusAt(history, at);
        if (status !== 'running') {
          skipped.push({ loomId, code, status: status === 'idle' ? 'idle' : 'stopped' });
          return history;
        }
        stopped.push({ loomId, code });
        return stopLoom(history, moment, { ...template, id: randomUUID(), entry });
      });

      await announceResync(scope);
      return { ...(await presentFloorStop(scope, stop)), stopped, skipped };
    },
  );
