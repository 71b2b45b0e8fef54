// Sums of the cached figures of ended runs. Each reads the smallest table that can answer its filter.

import type { Output } from '@weftwatch/domain/efficiency';
import type { Woven } from '@weftwatch/domain/figures/records';
import type { Totals } from '@weftwatch/domain/figures/totals';
import { orNotFound } from '@weftwatch/domain/refusal';
import { compact, range } from 'es-toolkit';

import type { Connection, Context } from '../../context';
import { sql } from '../query';

export interface FigureFilter {
  endedRunIds: number[];
  operatorId: string | null;
  styleId: string | null;
  loomIds: string[] | null;
}

/** One place for each reason slot. */
type PerReason = number[];

export interface ReasonSums {
  reasonMs: PerReason;
  reasonCounts: PerReason;
}

export interface Credit {
  operatorId: string | null;
  styleId: string | null;
}

const TOTALS = `
  sum(picks) AS picks, sum(metres) AS metres, sum(capacity) AS capacity,
  sum(capacity_metres) AS "capacityMetres", sum(downtime_ms)::float8 AS "downtimeMs",
  sum(idle_ms)::float8 AS "idleMs", sum(stoppage_count)::float8 AS "stoppageCount"`;

/** Sums an array column place by place, which is several times faster than unnesting it. */
const perReason = (column: string, slotCount: number) =>
  `ARRAY[${range(1, slotCount + 1)
    .map((place) => `coalesce(sum(${column}[${place}]), 0)`)
    .join()}]`;

const matching = (
  { operatorId, styleId, loomIds }: FigureFilter,
  time = 'run_id = ANY($endedRunIds)',
) =>
  compact([
    time,
    operatorId && 'operator_id = $operatorId',
    styleId && 'style_id = $styleId',
    loomIds && 'loom_id = ANY($loomIds)',
  ]).join(' AND ');

type ReasonLosses = ReasonSums & { reasonLostPicks: PerReason };
type RunSums = Totals & { runId: number };
type StyleSums = Totals & Pick<Credit, 'styleId'>;
type OperatorSums = Totals & Pick<Credit, 'operatorId'>;

const sumsBy = (column: string, field: string, rows: string, sums = TOTALS) =>
  `(SELECT coalesce(json_agg(sums), '[]') FROM (
     SELECT ${column} AS "${field}", ${sums} FROM ${rows} GROUP BY ${column}) AS sums)`;

const reasonLosses = (slotCount: number) => `
  ${perReason('reason_ms', slotCount)} AS "reasonMs",
  ${perReason('reason_counts', slotCount)} AS "reasonCounts",
  ${perReason('reason_lost_picks', slotCount)} AS "reasonLostPicks"`;

/** What the cache keeps of one run besides its looms' rows. A run with no rows has no sums. */
export const sumRunFigures = async (connection: Connection, runId: number, slotCount: number) => {
  const rows = 'run_figures WHERE run_id = $runId';
  const withReasons = `${TOTALS}, ${reasonLosses(slotCount)}`;
  const [sums] = await sql<{
    whole: (RunSums & ReasonLosses)[];
    byStyle: (StyleSums & ReasonLosses)[];
    byOperator: OperatorSums[];
  }>(
    connection,
    `SELECT ${sumsBy('run_id', 'runId', rows, withReasons)} AS whole,
       ${sumsBy('style_id', 'styleId', rows, withReasons)} AS "byStyle",
       ${sumsBy('operator_id', 'operatorId', rows)} AS "byOperator"`,
    { runId },
  );
  return orNotFound(sums);
};

/** Where each part of a report is read. `loom_rows` serves wherever no table of sums has the filter's columns. */
const sourcesFor = (filter: FigureFilter) => {
  const { operatorId, styleId, loomIds } = filter;
  if (operatorId || loomIds)
    return { runs: 'loom_rows', styles: 'loom_rows', operators: 'loom_rows' };

  const styles = `style_figures WHERE ${matching(filter)}`;
  if (styleId) return { runs: styles, styles, operators: 'loom_rows' };
  return {
    runs: `run_totals WHERE ${matching(filter)}`,
    styles,
    operators: `operator_figures WHERE ${matching(filter)}`,
  };
};

/** One statement, so that its parts agree with each other while the cache is being filled. */
export const sumFigures = async (
  connection: Connection,
  filter: FigureFilter,
  slotCount: number,
) => {
  const { runs, styles, operators } = sourcesFor(filter);
  const [sums] = await sql<{
    byRun: RunSums[];
    byStyle: StyleSums[];
    byOperator: OperatorSums[];
    reasons: ReasonLosses;
  }>(
    connection,
    `WITH loom_rows AS (SELECT * FROM run_figures WHERE ${matching(filter)})
     SELECT ${sumsBy('run_id', 'runId', runs)} AS "byRun",
       ${sumsBy('style_id', 'styleId', styles)} AS "byStyle",
       ${sumsBy('operator_id', 'operatorId', operators)} AS "byOperator",
       (SELECT to_json(sums) FROM (SELECT ${reasonLosses(slotCount)} FROM ${runs}) AS sums) AS reasons`,
    { ...filter },
  );
  return orNotFound(sums);
};

/** What each operator wove of each style. */
export const sumWork = (connection: Connection, filter: FigureFilter) =>
  sql<Woven & Credit>(
    connection,
    `SELECT operator_id AS "operatorId", style_id AS "styleId", sum(picks) AS picks, sum(metres) AS metres
     FROM run_figures WHERE ${matching(filter)} GROUP BY operator_id, style_id`,
    { ...filter },
  );

/** The same for each run. With `operatorId` as `null`, the work that no operator has. */
export const sumWorkByRun = (
  connection: Connection,
  runIds: number[],
  { operatorId }: { operatorId?: string | null },
) =>
  sql<Woven & Credit & { runId: number }>(
    connection,
    `SELECT run_id AS "runId", operator_id AS "operatorId", style_id AS "styleId",
       sum(picks) AS picks, sum(metres) AS metres
     FROM run_figures
     WHERE run_id = ANY($runIds)
       AND ($ofAll OR operator_id = $operatorId OR (operator_id IS NULL AND $operatorId::uuid IS NULL))
     GROUP BY run_id, operator_id, style_id`,
    { runIds, ofAll: operatorId === undefined, operatorId: operatorId ?? null },
  );

/** Whole weeks, which are read in place of their runs: of one shift, or with `null` of all. */
interface Weeks {
  mondays: string[];
  shiftId: string | null;
}

export interface BeamSums extends Totals, ReasonSums {
  loomId: string;
  beamId: string | null;
  styleId: string | null;
}

/** For each loom and style, and with `byBeam` for each beam too. */
export const sumFiguresByLoom = (
  context: Context,
  filter: FigureFilter & Partial<Weeks>,
  slotCount: number,
  { byBeam = false } = {},
) => {
  const columns = `loom_id, ${byBeam ? '' : 'NULL::uuid AS'} beam_id, style_id, picks, metres, capacity,
    capacity_metres, downtime_ms, idle_ms, stoppage_count, missing_capacity, reason_ms, reason_counts`;

  const ofShift = filter.shiftId ? 'shift_id = $shiftId' : 'shift_id IS NULL';
  const ofWeeks = matching(
    filter,
    `factory_id = $factoryId AND ${ofShift} AND monday = ANY($mondays)`,
  );
  const sources = compact([
    `SELECT ${columns} FROM run_figures WHERE ${matching(filter)}`,
    filter.mondays?.length && `SELECT ${columns} FROM week_figures WHERE ${ofWeeks}`,
  ]);
  return sql<BeamSums & { missingCapacity: number }>(
    context,
    `SELECT loom_id AS "loomId", beam_id AS "beamId", style_id AS "styleId", ${TOTALS},
       sum(missing_capacity) AS "missingCapacity",
       to_json(${perReason('reason_ms', slotCount)}) AS "reasonMs",
       to_json(${perReason('reason_counts', slotCount)}) AS "reasonCounts"
     FROM (${sources.join(' UNION ALL ')}) AS figures GROUP BY loom_id, beam_id, style_id`,
    { ...filter, factoryId: context.factory.id },
  );
};

/** It leaves out the time that nobody counted. */
export const sumCountedOutputByLoom = (connection: Connection, filter: FigureFilter) =>
  sql<Output & { loomId: string }>(
    connection,
    `SELECT loom_id AS "loomId", sum(picks) AS picks, sum(capacity - gap_capacity) AS capacity
     FROM run_figures WHERE ${matching(filter)} GROUP BY loom_id`,
    { ...filter },
  );
