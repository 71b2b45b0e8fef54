import type { GroupOutput } from '../efficiency';

export interface Totals extends GroupOutput {
  metres: number;
  /** The capacity in metres, without what is not counted yet. */
  capacityMetres: number;
  downtimeMs: number;
  idleMs: number;
  stoppageCount: number;
}

const noTotals = (): Required<Totals> => ({
  picks: 0,
  metres: 0,
  capacity: 0,
  capacityMetres: 0,
  uncountedCapacity: 0,
  downtimeMs: 0,
  idleMs: 0,
  stoppageCount: 0,
});

export const sumTotals = (rows: readonly Totals[]) => {
  const total = noTotals();
  for (const row of rows) {
    total.picks += row.picks;
    total.metres += row.metres;
    total.capacity += row.capacity;
    total.capacityMetres += row.capacityMetres;
    total.uncountedCapacity += row.uncountedCapacity ?? 0;
    total.downtimeMs += row.downtimeMs;
    total.idleMs += row.idleMs;
    total.stoppageCount += row.stoppageCount;
  }
  return total;
};
