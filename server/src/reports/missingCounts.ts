import type { MissingCount, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { MAX_MISSING_COUNTS } from '@weftwatch/domain/limits';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { groupBy } from 'es-toolkit';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { ENDED_FIGURES, type Selection } from '../figures/selectFigures';
import { selectReport } from './selectReport';

const MISSING = `${ENDED_FIGURES} JOIN looms ON looms.id = loom_id AND uncounted AND gateway_id IS NULL`;

export const countMissing = async (scope: Scope, selection: Selection) => {
  const [missing] = await sql<{ count: number }>(
    scope,
    `SELECT count(*)::float8 AS count FROM ${MISSING}`,
    selection,
  );
  return missing?.count ?? 0;
};

export const listMissingCounts = async (scope: Scope, query: ReportQuery) => {
  const { runs, selection } = await selectReport(scope, query);
  const looms = await sql<Pick<MissingCount, 'loomId' | 'code' | 'hall'> & { runId: number }>(
    scope,
    `SELECT run_id AS "runId", loom_id AS "loomId", code, hall
     FROM ${MISSING} JOIN runs ON runs.id = run_id
     ORDER BY runs.end_at DESC, code LIMIT ${MAX_MISSING_COUNTS}`,
    selection,
  );
  const loomsOf = groupBy(looms, ({ runId }) => runId);

  return runs.toReversed().flatMap(({ id, shiftId, shiftName, date }) =>
    sortByCode(loomsOf[id] ?? []).map(({ loomId, code, hall }): MissingCount => ({
      loomId,
      code,
      hall,
      shiftId,
      shiftName,
      date,
    })),
  );
};
