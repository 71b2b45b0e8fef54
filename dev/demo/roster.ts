import { contains, type Span } from '@weftwatch/domain/spans';

import { holdingsInRun } from '../../server/src/assignments/loadHoldings';
import { runsOverlapping } from '../../server/src/runs/storedRuns';
import type { Mill, MillLoom } from './mill';

/** The runs of a span, and who works in them. */
export const loadRoster = async (mill: Mill, span: Span) => {
  const scope = await mill.scopeAt(span.endAt);
  // A run that ends just as the span starts has its bell in the span.
  const runs = await runsOverlapping(scope, { ...span, startAt: span.startAt - 1 });
  const holdings = (await Promise.all(runs.map((run) => holdingsInRun(scope, run)))).flat();

  return {
    scope,
    runs,
    /** The loom's operator, or the supervisor if it has none. */
    whoMinds: (loom: MillLoom, at: number) => {
      const holding = holdings.find((held) => held.loomId === loom.id && contains(held, at));
      return mill.members.find(({ userId }) => userId === holding?.operatorId) ?? mill.supervisor;
    },
  };
};

export type StaffedMill = Mill & Awaited<ReturnType<typeof loadRoster>>;
