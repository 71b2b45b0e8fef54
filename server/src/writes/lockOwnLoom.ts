import type { Member } from '@weftwatch/domain/contracts/members';
import { canWriteToLoom } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';

import { holdingsOfLoom } from '../assignments/loadHoldings';
import { lockLoom } from '../db/locks';
import type { Scope } from '../db/scope';
import { runAt } from '../runs/storedRuns';

/** A phone's clock may run ahead, into a run that has not begun. */
export const notAhead = (scope: Scope, at: number) => Math.min(at, scope.now);

/** Locks a loom for a write. An operator must have had it when they made the write. */
export const lockOwnLoom = async (scope: Scope, member: Member, loomId: string, madeAt: number) => {
  const loom = await lockLoom(scope, loomId);
  const at = notAhead(scope, madeAt);
  const run = await runAt(scope, at);
  const holdings = run ? await holdingsOfLoom(scope, run, loomId) : [];
  if (!canWriteToLoom(member, holdings, at)) throw new Refusal('not_your_loom');
  return { loom, run, holdings };
};
