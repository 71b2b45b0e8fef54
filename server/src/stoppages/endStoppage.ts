import type { Write } from '@weftwatch/domain/contracts/fields';
import type { Member } from '@weftwatch/domain/contracts/members';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { resumeLoom } from '@weftwatch/domain/status/manualMoves';

import { moveLooms } from '../history/saveHistories';
import type { Services } from '../services';
import { floorWrite } from '../writes/floorWrite';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { findStoppage, readStoppage } from './presentStoppages';

export const endStoppage = (services: Services, member: Member, id: string, write: Write) =>
  floorWrite(services, member, { ...write, action: 'endStoppage' }, async (scope, at) => {
    const stoppage = await findStoppage(scope, id);
    const { loom } = await lockOwnLoom(scope, member, stoppage.loomId, at);
    if (at <= stoppage.startAt.getTime()) throw fieldRefusal('end_before_start', 'at');
    await moveLooms(scope, [loom], at, (history) => resumeLoom(history, id, at));
    return readStoppage(scope, id);
  });
