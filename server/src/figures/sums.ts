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
  `to_json(ARRAY[${slots.map((_, index) => `sum(${column}[${index + 1}])`).join()}])`;

export const reasonSums = (slots: readonly ReasonSlot[]) => `
  ${sumPerReason('reason_ms', slots)} AS "reasonMs",
  ${sumPerReason('reason_counts', slots)} AS "reasonCounts"`;

/** The downtime of each reason that has any, the longest first. */
export const reasonTotals = <Slot extends ReasonSlot>(
  slots: readonly Slot[],
  groups: readonly ReasonSums[],
) =>
  slots
    .map((slot, index) => ({
      slot,
      downtimeMs: sumBy(groups, (group) => group.reasonMs[index] ?? 0),
      count: sumBy(groups, (group) => group.reasonCounts[index] ?? 0),
    }))
    .filter(({ downtimeMs, count }) => downtimeMs > 0 || count > 0)
    .sort((a, b) => b.downtimeMs - a.downtimeMs)
    .map(({ slot, downtimeMs, count }) => ({ ...slot, minutes: toMinutes(downtimeMs), count }));
