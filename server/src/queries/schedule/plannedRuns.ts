import { planRuns, type ScheduledRun } from '@weftwatch/domain/schedule/runs';
import { spanOfDates } from '@weftwatch/domain/schedule/zones';
import type { Span } from '@weftwatch/domain/spans';
import { addToDate, DAY } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { DayOff } from '../../db/models/DayOff';
import { Run } from '../../db/models/Run';
import { Shift } from '../../db/models/Shift';
import { runsOverlapping, timesOf } from './storedRuns';

/** The runs of a window that are not stored, those on days off included. */
export const unstoredRuns = async (context: Context, window: Span) => {
  const { factory } = context;
  const shifts = await Shift.findAll({ ...within(context, { retired: false }), raw: true });
  const recent = await Run.findAll(
    within(context, { endAt: { [Op.gt]: new Date(window.startAt - 3 * DAY) } }),
  );
  const runs = planRuns(factory.timeZone, shifts, window, recent.map(timesOf));
  const [first] = runs;
  if (!first) return [];

  const daysOff = await DayOff.findAll(within(context, { date: { [Op.gte]: first.date } }));
  return runs.map((run) => ({ dayOff: daysOff.some(({ date }) => date === run.date), ...run }));
};

/** The working runs that overlap a window: the stored ones, then those still to come. */
export const runsAround = async (
  context: Context,
  window: Span,
): Promise<(ScheduledRun & { id?: number })[]> => {
  const stored = await runsOverlapping(context, window);
  const { nextRunAt } = context.factory;
  if (!nextRunAt || window.endAt <= nextRunAt.getTime()) return stored;

  const coming = await unstoredRuns(context, {
    startAt: Math.max(window.startAt, context.now),
    endAt: window.endAt,
  });
  return [...stored, ...coming.filter((run) => !run.dayOff)];
};

export const runsOfDate = async (context: Context, date: string) => {
  const window = spanOfDates(context.factory.timeZone, date, addToDate(date, 1));
  return (await runsAround(context, window)).filter((run) => run.date === date);
};
