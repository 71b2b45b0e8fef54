import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import type { Context } from '../../db/context';
import { findLoom } from '../looms/listLooms';
import { runNamed } from '../schedule/storedRuns';
import { loadLoomFacts, loadRunProduction, outputOf, presentRunCount } from './loadOutputs';

/** What a loom has on record in any run, so that a count for it can be checked before saving. */
export const readRunCount = async (
  context: Context,
  loomId: string,
  name: Api.RunName,
): Promise<Api.RunCount> => {
  const loom = await findLoom(context, loomId);
  const run = orNotFound(await runNamed(context, name));
  const [facts] = await loadLoomFacts(context, [loom], run.startAt);
  const production = await loadRunProduction(context, run, [loomId]);
  return presentRunCount(outputOf(orNotFound(facts), production, context.now));
};
