import type * as Api from '@weftwatch/domain/contracts/types';
import { exportName } from '@weftwatch/domain/exportName';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { Shift } from '../../db/models/Shift';
import { Style } from '../../db/models/Style';
import { idsOf } from '../../db/rows';
import { findMember } from '../accounts/listMembers';
import { selectFigures } from '../figures/selectFigures';
import { knownHall } from '../looms/knownHall';
import { listLooms } from '../looms/listLooms';
import { runsOnDates } from '../schedule/storedRuns';

const findLoomsOf = async (context: Context, { hall, loomId }: Api.ReportQuery) => {
  if (hall === undefined && !loomId) return undefined;
  const looms = await listLooms(context, {
    ...(hall !== undefined && { hall: await knownHall(context, hall) }),
    ...(loomId && { id: loomId }),
  });
  if (looms.length === 0) throw fieldRefusal('not_found', loomId ? 'loomId' : 'hall');
  return looms;
};

/** The runs and the figures that a report's filters choose, and a name for its files. */
export const selectReport = async (context: Context, query: Api.ReportQuery) => {
  const { from, to, shiftId, operatorId, styleId } = query;
  const shift = shiftId ? orNotFound(await Shift.findOne(within(context, { id: shiftId }))) : null;
  const operator = operatorId ? await findMember(context, operatorId) : null;
  const style = styleId ? orNotFound(await Style.findOne(within(context, { id: styleId }))) : null;
  const looms = await findLoomsOf(context, query);
  const runs = await runsOnDates(context, from, to, shiftId);

  return {
    query,
    runs,
    selection: selectFigures(context, runs, {
      operatorId,
      styleId,
      loomIds: looms && idsOf(looms),
    }),
    fileName: exportName(
      query,
      shift?.name,
      operator?.shownName,
      style?.name,
      query.loomId ? looms?.[0]?.code : query.hall,
    ),
  };
};

export type SelectedReport = Awaited<ReturnType<typeof selectReport>>;
