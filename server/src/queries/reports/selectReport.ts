import type * as Api from '@weftwatch/domain/contracts/types';
import { exportName } from '@weftwatch/domain/exportName';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate, DAY, mondayOf } from '@weftwatch/domain/time';
import { intersection, partition, uniq } from 'es-toolkit';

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

/** The same selection, with whole past weeks in place of their runs. Weekly sums have no operators. */
export const inWholeWeeks = (context: Context, { query, runs, selection }: SelectedReport) => {
  if (query.operatorId) return selection;

  // A run of yesterday may still be under way.
  const yesterday = dateAt(context.factory.timeZone, context.now - DAY);
  const [inWeeks, others] = partition(runs, ({ date }) => {
    const monday = mondayOf(date);
    const sunday = addToDate(monday, 6);
    return query.from <= monday && sunday <= query.to && sunday < yesterday;
  });
  return {
    ...selection,
    endedRunIds: intersection(selection.endedRunIds, idsOf(others)),
    shiftId: query.shiftId ?? null,
    mondays: uniq(inWeeks.map(({ date }) => mondayOf(date))),
  };
};
