import { planRuns, type Run } from '@weftwatch/domain/schedule/runs';
import { spanOfDates } from '@weftwatch/domain/schedule/zones';
import type { Span } from '@weftwatch/domain/spans';
import { addToDate, DAY } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import { within, type Scope } from '../db/scope';
import { runsOverlapping, timesOf } from './storedRuns';

/** The runs of a window that are not stored, those on days off included. */
export const unstoredRuns = async (scope: Scope, window: Span) => {
  const { db, factory } = scope;
  const shifts = await db.Shift.findAll({ ...within(scope, { retired: false }), raw: true });
  const recent = await db.Run.findAll(
    within(scope, { endAt: { [Op.gt]: new Date(window.startAt - 3 * DAY) } }),
  );
  const runs = planRuns(factory.timeZone, shifts, window, recent.map(timesOf));
  const [first] = runs;
  if (!first) return [];

  const daysOff = await db.DayOff.findAll(within(scope, { date: { [Op.gte]: first.date } }));
  return runs.map((run) => ({ dayOff: daysOff.some(({ date }) => date === run.date), ...run }));
};

/** The working runs that overlap a window: the stored ones, then those still to come. */
export const runsAround = async (
  scope: Scope,
  window: Span,
): Promise<(Run & { id?: number })[]> => {
  const stored = await runsOverlapping(scope, window);
  const nextRunAt = scope.factory.nextRunAt?.getTime() ?? Infinity;
  if (window.endAt <= nextRunAt) return stored;

  const coming = await unstoredRuns(scope, {
    startAt: Math.max(window.startAt, scope.now),
    endAt: window.endAt,
  });
  return [...stored, ...coming.filter((run) => !run.dayOff)];
};

export const runsOfDate = async (scope: Scope, date: string) => {
  const window = spanOfDates(scope.factory.timeZone, date, addToDate(date, 1));
  return (await runsAround(scope, window)).filter((run) => run.date === date);
};
