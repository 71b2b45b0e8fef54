import type { Summary } from '../contracts/reports';
import { countedEfficiencyPct, roundTenth, toMinutes } from '../efficiency';
import { sumTotals, type Totals } from './totals';

/** Sums some figures and rounds them, once, for people to read. */
export const summarise = (rows: readonly Totals[]): Summary => {
  const total = sumTotals(rows);
  return {
    efficiencyPct: countedEfficiencyPct(total),
    picks: total.picks,
    metres: roundTenth(total.metres),
    downtimeMinutes: toMinutes(total.downtimeMs),
    idleMinutes: toMinutes(total.idleMs),
    stoppageCount: total.stoppageCount,
  };
};
