import type * as Api from '@weftwatch/domain/contracts/types';
import type { ScheduledRun } from '@weftwatch/domain/schedule/runs';
import type { Span } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';
import { pick } from 'es-toolkit';
import { Op, type Attributes, type FindOptions, type WhereOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Run } from '../../db/models/Run';
import { included, overlapping, spanOf } from '../../db/rows';
import { selectRunsOverlapping } from '../../db/sql/read/searches';

export interface StoredRun extends ScheduledRun {
  id: number;
}

export const timesOf = (run: Attributes<Run>) => ({
  shiftId: run.shiftId,
  date: run.date,
  ...spanOf(run),
});

/** The run must have been read with its shift. */
export const storedRunOf = (run: Run): StoredRun => ({
  id: run.id,
  shiftName: included(run.shift).name,
  ...timesOf(run),
});

/** The working runs that meet a condition, in time order. */
const findRuns = async (context: Context, where: WhereOptions<Run>, options?: FindOptions<Run>) => {
  const runs = await Run.findAll({
    ...within(context, { ...where, dayOff: false }),
    attributes: ['id', 'shiftId', 'date', 'startAt', 'endAt'],
    include: { association: 'shift', attributes: ['name'] },
    order: ['endAt'],
    raw: true,
    nest: true,
    ...options,
  });
  return runs.map(storedRunOf);
};

export const runsOverlapping = (context: Context, span: Span): Promise<StoredRun[]> =>
  selectRunsOverlapping(context, span);

/** The runs in which any of these instants fall. */
export const runsContaining = (context: Context, instants: number[]) =>
  findRuns(context, { [Op.or]: instants.map((at) => overlapping({ startAt: at, endAt: at + 1 })) });

export const runAt = async (context: Context, at: number) =>
  (await runsOverlapping(context, { startAt: at, endAt: at + 1 })).at(0);

export const runById = async (context: Context, id: number) =>
  (await findRuns(context, { id })).at(0);

export const runsOnDates = (context: Context, from: string, to: string, shiftId?: string) =>
  findRuns(context, {
    date: { [Op.between]: [from, to] },
    startAt: { [Op.lte]: new Date(context.now) },
    ...(shiftId && { shiftId }),
  });

export const runNamed = async (context: Context, { shiftId, date }: Api.RunName) =>
  (await runsOnDates(context, date, date, shiftId)).at(0);

export const lastRunEndedBy = async (context: Context, at: number) =>
  (
    await findRuns(
      context,
      { endAt: { [Op.lte]: new Date(at) } },
      { order: [['endAt', 'DESC']], limit: 1 },
    )
  ).at(0);

/** The run before a time, and the run after it if that has begun. */
export const runsBeside = async (context: Context, { startAt, endAt }: Span) => ({
  previous: await lastRunEndedBy(context, startAt),
  next: (
    await findRuns(
      context,
      { startAt: { [Op.between]: [new Date(endAt), new Date(context.now)] } },
      { limit: 1 },
    )
  ).at(0),
});

export const nameOfRun = (run?: ScheduledRun): Api.RunName | null =>
  run ? pick(run, ['shiftId', 'date']) : null;

/** When the working run before this one ended. */
export const previousRunEnd = async (context: Context, run: Span) => {
  const endAt = await Run.max<Date | null, Run>(
    'endAt',
    within(context, { endAt: { [Op.lte]: new Date(run.startAt) }, dayOff: false }),
  );
  return endAt?.getTime() ?? null;
};

export const presentRun = (run: ScheduledRun): Api.ShiftRun => ({
  id: run.shiftId,
  name: run.shiftName,
  date: run.date,
  startAt: toIso(run.startAt),
  endAt: toIso(run.endAt),
});
