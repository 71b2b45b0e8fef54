import type { Output } from '@weftwatch/domain/efficiency';
import type { Totals } from '@weftwatch/domain/figures/runFigures';
import { range } from 'es-toolkit';

import type { Connection } from '../../context';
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
  sql<Totals & ReasonSums & { loomId: string; missingCounts: number }>(
    connection,
    `SELECT loom_id AS "loomId", ${TOTALS}, ${reasonSums(slotCount)},
            (count(*) FILTER (WHERE uncounted))::float8 AS "missingCounts"
     FROM run_figures WHERE ${OF_RUNS_AND_OPERATOR} AND ${OF_LOOM} GROUP BY loom_id`,
    { ...filter },
  );

/** It leaves out the runs for which a loom has no count. */
export const sumCountedOutputByLoom = (connection: Connection, filter: FigureFilter) =>
  sql<Output & { loomId: string }>(
    connection,
    `SELECT loom_id AS "loomId", sum(picks) AS picks, sum(capacity) AS capacity
     FROM run_figures WHERE ${OF_RUNS_AND_OPERATOR} AND ${OF_LOOM} AND NOT uncounted
     GROUP BY loom_id`,
    { ...filter },
  );

export const insertOperatorFigures = (connection: Connection, runId: number, slotCount: number) =>
  sql(
    connection,
    `INSERT INTO operator_figures (run_id, operator_id, picks, metres, capacity, downtime_ms, idle_ms,
                                   stoppage_count, reason_ms, reason_counts, reason_lost_picks)
     SELECT run_id, operator_id, ${TOTALS}, ${perReason('reason_ms', slotCount)},
            ${perReason('reason_counts', slotCount)}, ${perReason('reason_lost_picks', slotCount)}
     FROM run_figures WHERE run_id = $runId GROUP BY run_id, operator_id`,
    { runId },
  );
