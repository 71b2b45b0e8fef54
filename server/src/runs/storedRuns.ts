import type { RunName, ShiftRun } from '@weftwatch/domain/contracts/shifts';
import type { RunWindow } from '@weftwatch/domain/figures/runFigures';
import type { Run } from '@weftwatch/domain/schedule/runs';
import type { Span } from '@weftwatch/domain/spans';
import { toIso } from '@weftwatch/domain/time';

import type { RunRow } from '../db/models/schedule';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

export interface StoredRun extends Run, RunWindow {
  id: number;
}

const selectRuns = (scope: Scope, condition: string, values: object) =>
  sql<StoredRun>(
    scope,
    `SELECT run.id, shift_id AS "shiftId", shifts.name AS "shiftName", date::text,
            to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt",
            (SELECT coalesce(to_ms(max(end_at)), '-Infinity') FROM runs
             WHERE factory_id = run.factory_id AND end_at <= run.start_at AND NOT day_off
            ) AS "previousEndAt"
     FROM runs AS run JOIN shifts ON shifts.id = shift_id
     WHERE run.factory_id = $factoryId AND NOT day_off AND ${condition}
     ORDER BY end_at`,
    { ...values, factoryId: scope.factory.id },
  );

export const runsOverlapping = (scope: Scope, span: Span) =>
  selectRuns(scope, 'end_at > from_ms($startAt) AND start_at < from_ms($endAt)', span);

export const runAt = async (scope: Scope, at: number) =>
  (await runsOverlapping(scope, { startAt: at, endAt: at + 1 })).at(0);

/** The runs in which any of these instants fall. */
export const runsHolding = (scope: Scope, instants: number[]) =>
  selectRuns(
    scope,
    `run.id IN (
       SELECT (SELECT id FROM runs
               WHERE factory_id = $factoryId AND tstzrange(start_at, end_at) @> from_ms(ms))
       FROM unnest($instants::float8[]) AS ms)`,
    { instants },
  );

export const runById = async (scope: Scope, id: number) =>
  (await selectRuns(scope, 'run.id = $id', { id })).at(0);

export const runsOnDates = async (scope: Scope, from: string, to: string, shiftId?: string) => {
  const runs = await selectRuns(scope, 'date BETWEEN $from AND $to', { from, to });
  return runs.filter((run) => run.startAt <= scope.now && (!shiftId || run.shiftId === shiftId));
};

export const runNamed = async (scope: Scope, { shiftId, date }: RunName) =>
  (await runsOnDates(scope, date, date, shiftId)).at(0);

export const timesOf = ({ shiftId, date, startAt, endAt }: RunRow) => ({
  shiftId,
  date,
  startAt: startAt.getTime(),
  endAt: endAt.getTime(),
});

export const presentRun = (run: Run): ShiftRun => ({
  id: run.shiftId,
  name: run.shiftName,
  date: run.date,
  startAt: toIso(run.startAt),
  endAt: toIso(run.endAt),
});
