import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_MISSING_COUNTS } from '@weftwatch/domain/limits';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { groupBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { RunFigure } from '../../db/models/RunFigure';
import { included } from '../../db/rows';
import type { Selection } from '../figures/selectFigures';
import { selectReport } from './selectReport';

const missingIn = ({ endedRunIds, operatorId }: Selection) => ({
  runId: endedRunIds,
  uncounted: true,
  ...(operatorId && { operatorId }),
});

const MANUAL_LOOM = { association: 'loom', where: { gatewayId: null } };

export const countMissing = (selection: Selection) =>
  RunFigure.count({ where: missingIn(selection), include: [MANUAL_LOOM], col: 'loom_id' });

export const listMissingCounts = async (context: Context, query: Api.ReportQuery) => {
  const { runs, selection } = await selectReport(context, query);
  const missing = await RunFigure.findAll({
    where: missingIn(selection),
    attributes: ['runId'],
    include: [
      { ...MANUAL_LOOM, attributes: ['id', 'code', 'hall'] },
      { association: 'run', attributes: [] },
    ],
    order: [
      ['run', 'endAt', 'DESC'],
      ['loom', 'code', 'ASC'],
    ],
    limit: MAX_MISSING_COUNTS,
    raw: true,
    nest: true,
  });
  const missingByRun = groupBy(missing, ({ runId }) => runId);

  return runs.toReversed().flatMap(({ id: runId, shiftId, shiftName, date }) => {
    const looms = (missingByRun[runId] ?? []).map(({ loom }) => included(loom));
    return sortByCode(looms).map(({ id, code, hall }): Api.MissingCount => ({
      loomId: id,
      code,
      hall,
      shiftId,
      shiftName,
      date,
    }));
  });
};
