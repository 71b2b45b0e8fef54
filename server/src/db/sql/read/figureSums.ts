import type { Output } from '@weftwatch/domain/efficiency';
import type { Totals } from '@weftwatch/domain/figures/totals';
import { compact, range } from 'es-toolkit';

import type { Connection } from '../../context';
import { sql } from '../query';

// Sums of the cached figures of ended runs. Each reads the smallest table that can answer its filter.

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

export const TOTALS = `
  sum(picks) AS picks, sum(metres) AS metres, sum(capacity) AS capacity,
  sum(capacity_metres) AS "capacityMetres", sum(downtime_ms)::float8 AS "downtimeMs",
  sum(idle_ms)::float8 AS "idleMs", sum(stoppage_count)::float8 AS "stoppageCount"`;

const matching = ({ operatorId, styleId, loomIds }: FigureFilter) =>
  compact([
    'run_id = ANY($endedRunIds)',
    operatorId && 'operator_id = $operatorId',
    styleId && 'style_id = $styleId',
    loomIds && 'loom_id = ANY($loomIds)',
  ]).join(' AND ');

/** Sums an array column place by place, which is several times faster than unnesting it. */
export const perReason = (column: string, slotCount: number) =>
  `ARRAY[${range(1, slotCount + 1)
    .map((place) => `sum(${column}[${place}])`)
    .join()}]`;

const reasonSums = (slotCount: number) => `
  to_json(${perReason('reason_ms', slotCount)}) AS "reasonMs",
  to_json(${perReason('reason_counts', slotCount)}) AS "reasonCounts"`;

export const sumFiguresByRun = (connection: Connection, filter: FigureFilter, slotCount: number) =>
  sql<Totals & ReasonSums & { runId: number; reasonLostPicks: PerReason }>(
    connection,
    `SELECT run_id AS "runId", ${TOTALS}, ${reasonSums(slotCount)},
       to_json(${perReason('reason_lost_picks', slotCount)}) AS "reasonLostPicks"
     FROM ${(filter.operatorId ?? filter.styleId ?? filter.loomIds) ? 'run_figures' : 'run_totals'}
     WHERE ${matching(filter)} GROUP BY run_id`,
    { ...filter },
  );

export interface Credit {
  operatorId: string | null;
  styleId: string | null;
}

export const sumFiguresByOperatorAndStyle = (connection: Connection, filter: FigureFilter) =>
  sql<Totals & Credit>(
    connection,
    `SELECT operator_id AS "operatorId", style_id AS "styleId", ${TOTALS}
     FROM ${filter.loomIds ? 'run_figures' : 'operator_figures'}
     WHERE ${matching(filter)} GROUP BY operator_id, style_id`,
    { ...filter },
  );

export const sumFiguresByLoomAndStyle = (
  connection: Connection,
  filter: FigureFilter,
  slotCount: number,
) =>
  sql<Totals & ReasonSums & { loomId: string; styleId: string | null; missingCapacity: number }>(
    connection,
    `SELECT loom_id AS "loomId", style_id AS "styleId", ${TOTALS}, ${reasonSums(slotCount)},
       sum(missing_capacity) AS "missingCapacity"
     FROM run_figures WHERE ${matching(filter)} GROUP BY loom_id, style_id`,
    { ...filter },
  );

export interface BeamSums extends Totals, Pick<ReasonSums, 'reasonCounts'> {
  loomId: string;
  beamId: string | null;
  styleId: string | null;
}

export const sumFiguresByBeamAndStyle = (
  connection: Connection,
  filter: FigureFilter,
  slotCount: number,
) =>
  sql<BeamSums>(
    connection,
    `SELECT loom_id AS "loomId", beam_id AS "beamId", style_id AS "styleId", ${TOTALS},
       to_json(${perReason('reason_counts', slotCount)}) AS "reasonCounts"
     FROM run_figures WHERE ${matching(filter)} GROUP BY loom_id, beam_id, style_id`,
    { ...filter },
  );

/** It leaves out the time that nobody counted. */
export const sumCountedOutputByLoom = (connection: Connection, filter: FigureFilter) =>
  sql<Output & { loomId: string }>(
    connection,
    `SELECT loom_id AS "loomId", sum(picks) AS picks, sum(capacity - gap_capacity) AS capacity
     FROM run_figures WHERE ${matching(filter)} GROUP BY loom_id`,
    { ...filter },
  );
