import { toMinutes } from '@weftwatch/domain/efficiency';
import { sumBy } from 'es-toolkit';

import type { ReasonSlot } from './reasonSlots';

/** Sums rows of `figures` into the domain's `Totals`. */
export const TOTALS = `
  sum(picks) AS picks, sum(metres) AS metres, sum(capacity) AS capacity,
  sum(downtime_ms)::float8 AS "downtimeMs", sum(idle_ms)::float8 AS "idleMs",
  sum(stoppage_count)::float8 AS "stoppageCount"`;

export type PerReason = (number | null)[];

export interface ReasonSums {
  reasonMs: PerReason;
  reasonCounts: PerReason;
}

/** Sums an array column place by place, which is several times faster than unnesting it. */
export const sumPerReason = (column: string, slots: readonly ReasonSlot[]) =>
  `ARRAY[${slots.map((_, index) => `sum(${column}[${index + 1}])`).join()}]`;

export const reasonSums = (slots: readonly ReasonSlot[]) => `
  to_json(${sumPerReason('reason_ms', slots)}) AS "reasonMs",
  to_json(${sumPerReason('reason_counts', slots)}) AS "reasonCounts"`;

/** Each reason's downtime, the longest first. Unused reasons are left out. */
export const reasonTotals = <Slot extends ReasonSlot>(
  slots: readonly Slot[],
  groups: readonly ReasonSums[],
  most = Infinity,
) =>
  slots
    .map((slot, index) => ({
      slot,
      downtimeMs: sumBy(groups, (group) => group.reasonMs[index] ?? 0),
      count: sumBy(groups, (group) => group.reasonCounts[index] ?? 0),
    }))
    .filter(({ downtimeMs, count }) => downtimeMs > 0 || count > 0)
    .sort((a, b) => b.downtimeMs - a.downtimeMs)
    .slice(0, most)
    .map(({ slot, downtimeMs, count }) => ({ minutes: toMinutes(downtimeMs), count, ...slot }));
