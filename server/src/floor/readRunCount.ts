import type { RunCount } from '@weftwatch/domain/contracts/floor';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { orNotFound } from '@weftwatch/domain/refusal';

import type { Scope } from '../db/scope';
import { loadHistories } from '../history/loadHistories';
import { findLoom } from '../looms/listLooms';
import { loadRates } from '../looms/loadRates';
import { runNamed } from '../runs/storedRuns';
import { loadOutputs, presentRunCount } from './loadOutputs';

/** What a loom has on record in any run, so that a count for it can be checked before saving. */
export const readRunCount = async (
  scope: Scope,
  loomId: string,
  name: RunName,
): Promise<RunCount> => {
  const loom = await findLoom(scope, loomId);
  const run = orNotFound(await runNamed(scope, name));
  const historyOf = await loadHistories(scope, [{ ...run, loomId }]);
  const ratesOf = await loadRates(scope, [loom], run.startAt);
  const outputOf = await loadOutputs(scope, run, [loomId]);
  return presentRunCount(outputOf(loomId, historyOf(loom), ratesOf(loom)));
};
