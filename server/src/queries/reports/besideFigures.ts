import { roundTenth } from '@weftwatch/domain/efficiency';
import { assignedOperatorAt } from '@weftwatch/domain/operatorPeriods';
import { spanOfDates } from '@weftwatch/domain/schedule/zones';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { findInBulk } from '../../db/findInBulk';
import { QualityIssue } from '../../db/models/QualityIssue';
import { groupByLoom, idsOf } from '../../db/rows';
import { sumDefectsByType, sumPicksOutsideShifts } from '../../db/sql/read/recordSums';
import { loadAssignments, loomsAssignedTo } from '../schedule/loadAssignments';
import type { SelectedReport } from './selectReport';

// What a report shows that is not part of any run's figures.

/** The quality issues that were raised while an operator had the loom. */
const findIssueIdsOf = async (
  context: Context,
  operatorId: string,
  { query, runs }: SelectedReport,
) => {
  const issues = await findInBulk(QualityIssue, ['id', 'loomId', 'at'], {
    where: {
      loomId: await loomsAssignedTo(context, operatorId, query.from),
      date: { [Op.between]: [query.from, query.to] },
    },
  });
  const assignments = await loadAssignments(context, runs, [...groupByLoom(issues).keys()]);

  return idsOf(
    issues.filter(
      ({ loomId, at }) =>
        assignedOperatorAt(runs, assignments.get(loomId), at.getTime()) === operatorId,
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
