import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_MISSING_COUNTS } from '@weftwatch/domain/limits';

import type { Context } from '../../db/context';
import { RunDoubt } from '../../db/models/RunDoubt';
import { anyOf, included } from '../../db/rows';
import { loadRunDoubts } from '../figures/findDoubts';
import type { Selection } from '../figures/selectFigures';
import { storedRunOf } from '../schedule/storedRuns';
import type { SelectedReport } from './selectReport';

const missingIn = ({ endedRunIds, operatorId, styleId, loomIds }: Selection) => ({
  runId: anyOf(endedRunIds),
  kind: 'missing_count',
  ...(operatorId && { operatorId }),
  ...(styleId && { styleId }),
  ...(loomIds && { loomId: anyOf(loomIds) }),
});

export const countMissing = (selection: Selection) =>
  RunDoubt.count({ where: missingIn(selection) });

export const countMissingByLoom = async (selection: Selection) => {
  const counts = await RunDoubt.count({
    where: missingIn(selection),
    attributes: ['loomId'],
    group: ['loomId'],
  });
  return new Map(counts.map(({ loomId, count }) => [loomId, count]));
};

export const listMissingCounts = async (context: Context, { selection }: SelectedReport) => {
  const doubts = await loadRunDoubts(missingIn(selection), { limit: MAX_MISSING_COUNTS });
  return doubts.map((doubt): Api.MissingCount => {
    const { code, hall } = included(doubt.loom);
    const { shiftId, shiftName, date } = storedRunOf(included(doubt.run));
    return { loomId: doubt.loomId, code, hall, shiftId, shiftName, date };
  });
};
