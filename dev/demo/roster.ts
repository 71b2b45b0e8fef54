import { contains, type Span } from '@weftwatch/domain/spans';

import { loadOperatorPeriods } from '../../server/src/queries/schedule/loadOperatorPeriods';
import { runsOverlapping } from '../../server/src/queries/schedule/storedRuns';
import type { Mill, MillLoom } from './mill';

/** The runs of a span, and who works in them. */
export const loadRoster = async (mill: Mill, span: Span) => {
  const context = await mill.contextAt(span.endAt);
  // A run that ends just as the span starts has its bell in the span.
  const runs = await runsOverlapping(context, { ...span, startAt: span.startAt - 1 });
  const operatorPeriods = (
    await Promise.all(runs.map((run) => loadOperatorPeriods(context, run)))
  ).flat();

  return {
    context,
    runs,
    /** The loom's operator, or the supervisor if it has none. */
    whoMinds: (loom: MillLoom, at: number) => {
      const period = operatorPeriods.find((held) => held.loomId === loom.id && contains(held, at));
      return mill.members.find(({ userId }) => userId === period?.operatorId) ?? mill.supervisor;
    },
  };
};

export type StaffedMill = Mill & Awaited<ReturnType<typeof loadRoster>>;
