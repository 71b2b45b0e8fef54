import type { Output } from '@weftwatch/domain/efficiency';
import type { Totals } from '@weftwatch/domain/figures/totals';
import { range } from 'es-toolkit';
import type { Attributes } from 'sequelize';

import type { Connection } from '../../context';
import type { OperatorFigure } from '../../models/OperatorFigure';
import { sql } from '../query';

// Sums of the cached figures of ended runs.

export interface FigureFilter {
  endedRunIds: number[];
  operatorId: string | null;
  loomId: string | null;
}

/** One place for each reason slot. */
type PerReason = (number | null)[];

export interface ReasonSums {
  reasonMs: PerReason;
  reasonCounts: PerReason;
}

const TOTALS = `
  sum(picks) AS picks, sum(metres) AS metres, sum(capacity) AS capacity,
  sum(downtime_ms)::float8 AS "downtimeMs", sum(idle_ms)::float8 AS "idleMs",
  sum(stoppage_count)::float8 AS "stoppageCount"`;

const OF_RUNS_AND_OPERATOR = `
  run_id = ANY($endedRunIds) AND ($operatorId::uuid IS NULL OR operator_id = $operatorId)`;

const OF_LOOM = '($loomId::uuid IS NULL OR loom_id = $loomId)';

/** Sums an array column place by place, which is several times faster than unnesting it. */
const perReason = (column: string, slotCount: number) =>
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
     FROM operator_figures WHERE ${OF_RUNS_AND_OPERATOR} GROUP BY run_id`,
    { ...filter },
  );

export const sumFiguresByOperator = (connection: Connection, filter: FigureFilter) =>
  sql<Totals & { operatorId: string | null }>(
    connection,
    `SELECT operator_id AS "operatorId", ${TOTALS}
     FROM operator_figures WHERE ${OF_RUNS_AND_OPERATOR} GROUP BY operator_id`,
    { ...filter },
  );

export const sumFiguresByLoom = (connection: Connection, filter: FigureFilter, slotCount: number) =>
  sql<Totals & ReasonSums & { loomId: string; missingCapacity: number }>(
    connection,
    `SELECT loom_id AS "loomId", ${TOTALS}, ${reasonSums(slotCount)},
            sum(missing_capacity) AS "missingCapacity"
     FROM run_figures WHERE ${OF_RUNS_AND_OPERATOR} AND ${OF_LOOM} GROUP BY loom_id`,
    { ...filter },
  );

/** It leaves out the time whose count is missing. */
export const sumCountedOutputByLoom = (connection: Connection, filter: FigureFilter) =>
  sql<Output & { loomId: string }>(
    connection,
    `SELECT loom_id AS "loomId", sum(picks) AS picks, sum(capacity - missing_capacity) AS capacity
     FROM run_figures WHERE ${OF_RUNS_AND_OPERATOR} AND ${OF_LOOM}
     GROUP BY loom_id`,
    { ...filter },
  );

/** A run's rows summed for each operator, in the form that `OperatorFigure` stores. */
export const sumRunByOperator = (connection: Connection, runId: number, slotCount: number) =>
  sql<Attributes<OperatorFigure>>(
    connection,
    `SELECT run_id AS "runId", operator_id AS "operatorId", ${TOTALS}, ${reasonSums(slotCount)},
            to_json(${perReason('reason_lost_picks', slotCount)}) AS "reasonLostPicks"
     FROM run_figures WHERE run_id = $runId GROUP BY run_id, operator_id`,
    { runId },
  );
