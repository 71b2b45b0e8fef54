import type * as Api from '@weftwatch/domain/contracts/types';
import { roundTenth } from '@weftwatch/domain/efficiency';
import { spanOfDates } from '@weftwatch/domain/schedule/zones';

import type { Context } from '../../db/context';
import { sumDefectsByType, sumPicksOutsideShifts } from '../../db/sql/read/recordSums';

// What a report shows that is not part of any run's figures.

export const defectsByType = async (context: Context, query: Api.ReportQuery) =>
  (await sumDefectsByType(context, query)).map((defect) => ({
    ...defect,
    metres: roundTenth(defect.metres),
  }));

/** They belong to no shift and no operator, so a report on either has none. */
export const picksOutsideShifts = async (context: Context, query: Api.ReportQuery) => {
  if (query.shiftId || query.operatorId) return 0;
  const { startAt, endAt } = spanOfDates(context.factory.timeZone, query.from, query.to);
  return sumPicksOutsideShifts(context, { startAt, endAt: Math.min(endAt, context.now + 1) });
};
