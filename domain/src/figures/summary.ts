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
    lostMetres: roundTenth(Math.max(0, total.capacityMetres - total.metres)),
    downtimeMinutes: toMinutes(total.downtimeMs),
    idleMinutes: toMinutes(total.idleMs),
    stoppageCount: total.stoppageCount,
  };
};

export const per100kPicks = (stops: number, picks: number) =>
  picks > 0 ? roundTenth((stops * 100_000) / picks) : null;
