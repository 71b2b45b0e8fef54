import { toMinutes } from '@weftwatch/domain/efficiency';
import { sumBy } from 'es-toolkit';

import type { ReasonSums } from '../../db/sql/read/figureSums';
import type { ReasonSlot } from './reasonSlots';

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
