import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { Member } from '../../db/models/Member';
import { selectFigures } from '../figures/selectFigures';
import { checkShiftsExist } from '../schedule/listShifts';
import { runsOnDates } from '../schedule/storedRuns';

/** The runs and the figures that a report's filters choose. */
export const selectReport = async (
  context: Context,
  { from, to, shiftId, operatorId }: Api.ReportQuery,
) => {
  if (shiftId) await checkShiftsExist(context, [shiftId]);
  if (operatorId) orNotFound(await Member.findOne(within(context, { userId: operatorId })));
  const runs = await runsOnDates(context, from, to, shiftId);
  return { runs, selection: selectFigures(context, runs, { operatorId }) };
};
