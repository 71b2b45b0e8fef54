import { contains, type Span } from '@weftwatch/domain/spans';
import { operatorAt } from '@weftwatch/domain/holdings';
import { sortBy } from 'es-toolkit';

import { holdingsOfLoom } from '../../server/src/assignments/loadHoldings';
import { runAt } from '../../server/src/runs/storedRuns';
import { unlessRefused, type Mill, type MillLoom } from './mill';

/** Something that a person in the mill does at a certain moment. */
export interface Chore {
  at: number;
  perform(at: number): Promise<unknown>;
}

/** Does those that fall in the span, in time order. */
export const doChores = async (span: Span, chores: Chore[]) => {
  for (const { at, perform } of sortBy(chores, ['at'])) {
    if (contains(span, at)) await unlessRefused(perform(at));
  }
};

/** The loom's operator, or the supervisor if it has none. */
export const whoMinds = async (mill: Mill, loom: MillLoom, at: number) => {
  const scope = await mill.scopeAt(at);
  const run = await runAt(scope, at);
  const operatorId = run && operatorAt(run, await holdingsOfLoom(scope, run, loom.id), at);
  return mill.members.find(({ userId }) => userId === operatorId) ?? mill.supervisor;
};
