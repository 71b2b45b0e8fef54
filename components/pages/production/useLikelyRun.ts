import { sortBy, uniq } from 'es-toolkit';

import type { FloorRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';

import { hasClosingCount } from './countBasis';

/** The run that a count is most likely for: the one that just ended, while any loom lacks its closing count. */
export const useLikelyRun = (looms: LoomView[]) => {
  const { countIn, runsToCount } = useAccess();
  const runs = sortBy(uniq(looms.flatMap(runsToCount)), ['startAt']);

  const awaitsClosingCount = (loom: LoomView, run: FloorRun) => {
    const count = runsToCount(loom).includes(run) && countIn(loom, run);
    return count && count.capacity > 0 && !hasClosingCount(run, count);
  };

  return {
    runs,
    likely: runs.find((run) => looms.some((loom) => awaitsClosingCount(loom, run))) ?? runs.at(-1),
  };
};
