import type * as Api from '@weftwatch/domain/contracts/types';
import { toMinutes } from '@weftwatch/domain/efficiency';
import { assignedOperatorAt } from '@weftwatch/domain/operatorPeriods';
import { dateAt, spanOfDates } from '@weftwatch/domain/schedule/zones';
import { setupAt } from '@weftwatch/domain/setups';
import { covers, isOpen, spanAt } from '@weftwatch/domain/spans';
import { ownTimeOf } from '@weftwatch/domain/status/history';
import { addToDate } from '@weftwatch/domain/time';
import { sumBy } from 'es-toolkit';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Stoppage } from '../../db/models/Stoppage';
import { groupByLoom, idsOf, spanOf } from '../../db/rows';
import { listLooms } from '../looms/listLooms';
import { loadSetups } from '../looms/loadSetups';
import { loadAssignments } from '../schedule/loadAssignments';
import { runsOverlapping } from '../schedule/storedRuns';
import type { SelectedReport } from './selectReport';

interface Breakdown {
  loomId: string;
  at: number;
  takenAt?: number;
  endAt?: number;
}

const meanMinutes = (lengths: number[]) =>
  lengths.length > 0
    ? toMinutes(sumBy(lengths, (length) => Math.max(0, length)) / lengths.length)
    : null;

const figuresOf = (breakdowns: Breakdown[]): Api.RepairFigures => ({
  breakdowns: breakdowns.length,
  minutesToCome: meanMinutes(
    breakdowns.flatMap(({ at, takenAt }) => (takenAt ? takenAt - at : [])),
  ),
  minutesToRepair: meanMinutes(
    breakdowns.flatMap(({ at, takenAt = at, endAt }) => (endAt ? endAt - takenAt : [])),
  ),
});

/** One that lies inside a longer one is the same breakdown, and whoever came to it came to that. */
const breakdownsOf = (ofLoom: Stoppage[]): Breakdown[] => {
  const all = ofLoom.map(({ id, loomId, reasonId, breakdownAt, repair, ...times }) => ({
    id,
    loomId,
    reasonId,
    breakdownAt: Number(breakdownAt),
    takenAt: repair?.takenAt?.getTime(),
    ...spanOf(times),
  }));
  const outermostIds = idsOf(ownTimeOf(all));
  return all
    .filter(({ id }) => outermostIds.includes(id))
    .map((one) => ({
      loomId: one.loomId,
      at: one.breakdownAt,
      takenAt: one.takenAt ?? all.find((inner) => inner.takenAt && covers(one, inner))?.takenAt,
      endAt: isOpen(one) ? undefined : one.endAt,
    }));
};

/** A breakdown belongs to the run, the operator and the style of its start. Between runs, to its date. */
export const readRepairs = async (
  context: Context,
  { query, selection }: SelectedReport,
): Promise<Api.RepairReport> => {
  const { from, to, shiftId, operatorId, styleId } = query;
  const { timeZone } = context.factory;
  const span = spanOfDates(timeZone, from, addToDate(to, 1));
  const stoppages = await Stoppage.findAll({
    ...within(context, {
      breakdownAt: { [Op.between]: [new Date(span.startAt), new Date(span.endAt)] },
      voidedAt: null,
      ...(selection.loomIds && { loomId: selection.loomIds }),
    }),
    attributes: ['id', 'loomId', 'reasonId', 'breakdownAt', 'startAt', 'endAt'],
    include: { association: 'repair', attributes: ['takenAt'] },
    raw: true,
    nest: true,
  });
  const looms = await listLooms(context, { id: [...groupByLoom(stoppages).keys()] });
  const runs = await runsOverlapping(context, span);
  const assignments = await loadAssignments(context, operatorId ? runs : [], idsOf(looms));
  const timelines = await loadSetups(context, styleId ? idsOf(looms) : []);

  const isSelected = ({ loomId, at }: Breakdown) => {
    const run = spanAt(runs, at);
    const date = run?.date ?? dateAt(timeZone, at);
    const setups = timelines.get(loomId);
    if (shiftId && run?.shiftId !== shiftId) return false;
    if (operatorId && assignedOperatorAt(runs, assignments.get(loomId), at) !== operatorId)
      return false;
    if (styleId && (!setups || setupAt(setups, at).styleId !== styleId)) return false;
    return from <= date && date <= to;
  };

  const breakdowns = [...groupByLoom(stoppages).values()].flatMap(breakdownsOf).filter(isSelected);
  const byLoom = groupByLoom(breakdowns);
  const rows = looms.map(({ id, code }) => ({
    loomId: id,
    code,
    ...figuresOf(byLoom.get(id) ?? []),
  }));
  return {
    ...figuresOf(breakdowns),
    looms: rows.filter((row) => row.breakdowns > 0).sort((a, b) => b.breakdowns - a.breakdowns),
  };
};
