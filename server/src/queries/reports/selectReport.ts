import type * as Api from '@weftwatch/domain/contracts/types';
import { exportName } from '@weftwatch/domain/exportName';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { addToDate, mondayOf } from '@weftwatch/domain/time';
import { difference, groupBy } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { Shift } from '../../db/models/Shift';
import { Style } from '../../db/models/Style';
import { idsOf } from '../../db/rows';
import { findMember } from '../accounts/listMembers';
import { loadReasonSlots } from '../figures/reasonSlots';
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
  const [shift, operator, style, looms, runs, slots] = await Promise.all([
    shiftId ? Shift.findOne(within(context, { id: shiftId })).then(orNotFound) : null,
    operatorId ? findMember(context, operatorId) : null,
    styleId ? Style.findOne(within(context, { id: styleId })).then(orNotFound) : null,
    findLoomsOf(context, query),
    runsOnDates(context, from, to, shiftId),
    loadReasonSlots(context),
  ]);

  return {
    query,
    runs,
    slots,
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

/** The same selection, with whole weeks in place of their runs. Weekly sums have no operators. */
export const inWholeWeeks = ({ query, runs, selection }: SelectedReport) => {
  if (query.operatorId) return selection;

  // The run under way may end, and join its week's sums, while the report is being read.
  const mondayUnderWay = selection.currentRun && mondayOf(selection.currentRun.date);
  const weeks = Object.entries(groupBy(runs, ({ date }) => mondayOf(date))).filter(
    ([monday]) =>
      query.from <= monday && addToDate(monday, 6) <= query.to && monday !== mondayUnderWay,
  );
  return {
    ...selection,
    endedRunIds: difference(
      selection.endedRunIds,
      weeks.flatMap(([, ofWeek]) => idsOf(ofWeek)),
    ),
    shiftId: query.shiftId ?? null,
    mondays: weeks.map(([monday]) => monday),
  };
};
