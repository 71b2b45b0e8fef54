import type { NewStatus, StatusChange } from '@weftwatch/domain/contracts/looms';
import type { Member } from '@weftwatch/domain/contracts/members';
import { OPEN } from '@weftwatch/domain/spans';
import { idleLoom, startLoom } from '@weftwatch/domain/status/manualMoves';
import { toIso } from '@weftwatch/domain/time';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { moveByHand } from '../history/moveByHand';
import type { Services } from '../services';
import { floorWrite } from '../writes/floorWrite';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { timeOfMove } from '../writes/timeOfMove';

/** "Idle" that arrives late must not swallow a later run in which the loom was counted. */
const nextCountedRunStart = async (scope: Scope, loomId: string, at: number) => {
  const [next] = await sql<{ startAt: number | null }>(
    scope,
    `SELECT to_ms(min(runs.start_at)) AS "startAt"
     FROM production_entries JOIN runs ON runs.id = run_id
     WHERE loom_id = $loomId AND counted_at > from_ms($at) AND runs.start_at > from_ms($at)
       AND picks > 0 AND voided_at IS NULL`,
    { loomId, at },
  );
  return next?.startAt ?? OPEN;
};

export const setStatus = (services: Services, member: Member, loomId: string, input: NewStatus) =>
  floorWrite<StatusChange>(
    services,
    member,
    { ...input, action: 'setStatus' },
    async (scope, madeAt) => {
      const { loom } = await lockOwnLoom(scope, member, loomId, madeAt);
      const at = timeOfMove(input, madeAt, loom);
      if (input.status === 'running') {
        await moveByHand(scope, [loom], at, startLoom);
      } else {
        const until = await nextCountedRunStart(scope, loomId, at);
        await moveByHand(scope, [loom], at, (history, moment) => idleLoom(history, moment, until));
      }
      return { id: input.id, loomId, status: input.status, at: toIso(at) };
    },
  );
