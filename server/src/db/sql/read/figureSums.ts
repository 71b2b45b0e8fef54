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
type PerReason = (number | null)[];

export interface ReasonSums {
  reasonMs: PerReason;
  reasonCounts: PerReason;
}

export interface Credit {
  operatorId: string | null;
  styleId: string | null;
}

export const TOTALS = `
  sum(picks) AS picks, sum(metres) AS metres, sum(capacity) AS capacity,
  sum(capacity_metres) AS "capacityMetres", sum(downtime_ms)::float8 AS "downtimeMs",
  sum(idle_ms)::float8 AS "idleMs", sum(stoppage_count)::float8 AS "stoppageCount"`;

/** Sums an array column place by place, which is several times faster than unnesting it. */
export const perReason = (column: string, slotCount: number) =>
  `ARRAY[${range(1, slotCount + 1)
    .map((place) => `sum(${column}[${place}])`)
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

const rowsWithStyles = (filter: FigureFilter) =>
  `${filter.operatorId || filter.loomIds ? 'run_figures' : 'style_figures'} WHERE ${matching(filter)}`;

const rowsWithOperators = (filter: FigureFilter) =>
  `${filter.styleId || filter.loomIds ? 'run_figures' : 'operator_figures'} WHERE ${matching(filter)}`;

interface ReportSums {
  byRun: (Totals & { runId: number })[];
  byStyle: (Totals & Pick<Credit, 'styleId'> & ReasonSums & { reasonLostPicks: PerReason })[];
  byOperator: (Totals & Pick<Credit, 'operatorId'>)[];
}

const sumsBy = (column: string, field: string, rows: string, sums = TOTALS) =>
  `(SELECT coalesce(json_agg(sums), '[]') FROM (
     SELECT ${column} AS "${field}", ${sums} FROM ${rows} GROUP BY ${column}) AS sums)`;

/** One statement, so that its parts agree with each other while the cache is being filled. */
export const sumFigures = async (
  connection: Connection,
  filter: FigureFilter,
  slotCount: number,
) => {
  const withReasons = `${TOTALS}, ${perReason('reason_ms', slotCount)} AS "reasonMs",
    ${perReason('reason_counts', slotCount)} AS "reasonCounts",
    ${perReason('reason_lost_picks', slotCount)} AS "reasonLostPicks"`;
  const [sums] = await sql<ReportSums>(
    connection,
    `SELECT ${sumsBy('run_id', 'runId', rowsWithStyles(filter))} AS "byRun",
       ${sumsBy('style_id', 'styleId', rowsWithStyles(filter), withReasons)} AS "byStyle",
       ${sumsBy('operator_id', 'operatorId', rowsWithOperators(filter))} AS "byOperator"`,
    { ...filter },
  );
  return orNotFound(sums);
};

export const sumFiguresByRun = (connection: Connection, filter: FigureFilter) =>
  sql<Totals & { runId: number }>(
    connection,
    `SELECT run_id AS "runId", ${TOTALS} FROM ${rowsWithStyles(filter)} GROUP BY run_id`,
    { ...filter },
  );

/** What each operator wove of each style. */
export const sumWork = (connection: Connection, filter: FigureFilter) =>
  sql<Woven & Credit>(
    connection,
    `SELECT operator_id AS "operatorId", style_id AS "styleId", sum(picks) AS picks, sum(metres) AS metres
     FROM run_figures WHERE ${matching(filter)} GROUP BY operator_id, style_id`,
    { ...filter },
  );

export interface BeamSums extends Totals, ReasonSums {
  loomId: string;
  beamId: string | null;
  styleId: string | null;
}

/** For each loom and style, and with `byBeam` for each beam too. `mondays` add whole weeks to the filter's runs. */
export const sumFiguresByLoom = (
  context: Context,
  filter: FigureFilter & { mondays?: string[] },
  slotCount: number,
  { byBeam = false } = {},
) => {
  const columns = `loom_id, ${byBeam ? '' : 'NULL::uuid AS'} beam_id, style_id, picks, metres, capacity,
    capacity_metres, downtime_ms, idle_ms, stoppage_count, missing_capacity, reason_ms, reason_counts`;

  const ofWeeks = matching(filter, 'factory_id = $factoryId AND monday = ANY($mondays)');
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
