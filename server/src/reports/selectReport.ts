import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import { orNotFound } from '@weftwatch/domain/refusal';

import { within, type Scope } from '../db/scope';
import { selectFigures } from '../figures/selectFigures';
import { runsOnDates } from '../runs/storedRuns';
import { checkShiftsExist } from '../shifts/listShifts';

/** The runs and the figures that a report's filters choose. */
export const selectReport = async (
  scope: Scope,
  { from, to, shiftId, operatorId }: ReportQuery,
) => {
  if (shiftId) await checkShiftsExist(scope, [shiftId]);
  if (operatorId) orNotFound(await scope.db.Member.findOne(within(scope, { userId: operatorId })));
  const runs = await runsOnDates(scope, from, to, shiftId);
  return { runs, selection: await selectFigures(scope, runs, { operatorId }) };
};
