import { roundTenth } from '@weftwatch/domain/efficiency';
import { assignedOperatorAt } from '@weftwatch/domain/operatorPeriods';
import { spanOfDates } from '@weftwatch/domain/schedule/zones';

import type { Context } from '../../db/context';
import { idsOf } from '../../db/rows';
import { sumDefectsByType, sumPicksOutsideShifts } from '../../db/sql/read/recordSums';
import { findIssuesOnLoomsOf } from '../../db/sql/read/searches';
import type { SelectedReport } from './selectReport';

// What a report shows that is not part of any run's figures.

/** The quality issues that were raised while an operator had the loom. */
const findIssueIdsOf = async (
  context: Context,
  operatorId: string,
  { query, runs }: SelectedReport,
) => {
  const issues = await findIssuesOnLoomsOf(context, operatorId, query);
  return idsOf(
    issues.filter(
      ({ at, assignments }) => assignedOperatorAt(runs, assignments, at) === operatorId,
    ),
  );
};

export const defectsByType = async (context: Context, report: SelectedReport) => {
  const { query, selection } = report;
  const issueIds = query.operatorId
    ? await findIssueIdsOf(context, query.operatorId, report)
    : null;
  const defects = await sumDefectsByType(context, query, selection, issueIds);
  return defects.map((defect) => ({ ...defect, metres: roundTenth(defect.metres) }));
};

/** They belong to no shift, operator or style, so a report on any of those has none. */
export const picksOutsideShifts = async (
  context: Context,
  { query, selection }: SelectedReport,
) => {
  if (query.shiftId || query.operatorId || query.styleId) return 0;
  const { startAt, endAt } = spanOfDates(context.factory.timeZone, query.from, query.to);
  return sumPicksOutsideShifts(
    context,
    { startAt, endAt: Math.min(endAt, context.now + 1) },
    selection.loomIds,
  );
};
