import type { Member } from '@weftwatch/domain/contracts/members';
import type { NewStoppage } from '@weftwatch/domain/contracts/stoppages';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { OPEN } from '@weftwatch/domain/spans';
import { stopLoom } from '@weftwatch/domain/status/manualMoves';

import type { Scope } from '../db/scope';
import { moveByHand } from '../history/moveByHand';
import type { Services } from '../services';
import { findOfferedReason } from '../stopReasons/listStopReasons';
import { checkWriteTime, floorWrite } from '../writes/floorWrite';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { timeOfMove } from '../writes/timeOfMove';
import { readStoppage } from './presentStoppages';

type Entered = Omit<NewStoppage, 'kind'> & Partial<Pick<NewStoppage, 'kind'>>;

/** Checks what a person entered, and makes it the status machine's form of a stoppage. */
export const enteredStoppage = async (scope: Scope, member: Member, input: Entered, at: number) => {
  const reason = await findOfferedReason(scope, input.reasonId, at);
  const endAt = input.endAt ? Date.parse(input.endAt) : OPEN;
  if (endAt <= at) throw fieldRefusal('end_before_start', 'endAt');
  if (input.endAt) checkWriteTime(scope, member, endAt, 'endAt');
  return {
    id: input.id,
    startAt: at,
    endAt,
    breakdownAt: (input.kind ?? reason.kind) === 'breakdown' ? at : null,
    reasonId: reason.id,
    entry: { enteredBy: member.userId, note: input.note ?? '' },
  };
};

export const startStoppage = (
  services: Services,
  member: Member,
  loomId: string,
  input: NewStoppage,
) =>
  floorWrite(services, member, { ...input, action: 'startStoppage' }, async (scope, madeAt) => {
    const { loom } = await lockOwnLoom(scope, member, loomId, madeAt);
    const at = timeOfMove(input, madeAt, loom);
    const stoppage = await enteredStoppage(scope, member, input, at);
    await moveByHand(scope, [loom], at, (history, moment) => stopLoom(history, moment, stoppage));
    return readStoppage(scope, input.id);
  });
