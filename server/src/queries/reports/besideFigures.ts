import { roundTenth } from '@weftwatch/domain/efficiency';
import { spanOfDates } from '@weftwatch/domain/schedule/zones';

import type { Context } from '../../db/context';
import { sumDefectsByType, sumPicksOutsideShifts } from '../../db/sql/read/recordSums';
import type { SelectedReport } from './selectReport';

// What a report shows that is not part of any run's figures.

export const defectsByType = async (context: Context, { query, selection }: SelectedReport) =>
  (await sumDefectsByType(context, query, selection)).map((defect) => ({
    ...defect,
    metres: roundTenth(defect.metres),
  }));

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
