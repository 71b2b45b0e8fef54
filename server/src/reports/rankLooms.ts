import type { RankedLoom, Ranking, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { efficiencyPct, roundTenth, type Output } from '@weftwatch/domain/efficiency';
import type { Totals } from '@weftwatch/domain/figures/runFigures';
import { summarise } from '@weftwatch/domain/figures/summary';
import { keyBy, sortBy } from 'es-toolkit';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { loadReasonSlots } from '../figures/reasonSlots';
import { FIGURES } from '../figures/selectFigures';
import { reasonSums, reasonTotals, TOTALS, type ReasonSums } from '../figures/sums';
import { listLooms } from '../looms/listLooms';
import { selectReport } from './selectReport';

interface LoomSums extends Totals, ReasonSums {
  loomId: string;
  endedPicks: number | null;
  endedCapacity: number | null;
  missingCounts: number;
}

export const rankLooms = async (scope: Scope, query: ReportQuery): Promise<Ranking> => {
  const { targetEfficiencyPct } = scope.factory;
  const { selection } = await selectReport(scope, query);
  const slots = await loadReasonSlots(scope);
  const [looms, sums] = await Promise.all([
    listLooms(scope),
    sql<LoomSums>(
      scope,
      `SELECT loom_id AS "loomId", ${TOTALS}, ${reasonSums(slots)},
              sum(picks) FILTER (WHERE run_id = ANY($endedRunIds)) AS "endedPicks",
              sum(capacity) FILTER (WHERE run_id = ANY($endedRunIds)) AS "endedCapacity",
              (count(*) FILTER (WHERE uncounted))::float8 AS "missingCounts"
       FROM ${FIGURES} GROUP BY loom_id`,
      selection,
    ),
  ]);

  const sumsOf = keyBy(sums, ({ loomId }) => loomId);
  const isBelowTarget = (output: Output) =>
    (efficiencyPct(output) ?? Infinity) < targetEfficiencyPct;
  const ranked = looms.flatMap(({ id, code, hall, gatewayId }): RankedLoom[] => {
    const own = sumsOf[id];
    if (!own) return [];
    // A manual loom's figure sinks between counts, so a run under way cannot make it a bottleneck.
    const ended = { picks: own.endedPicks ?? 0, capacity: own.endedCapacity ?? 0 };
    return [
      {
        loomId: id,
        code,
        hall,
        ...summarise([own]),
        bottleneck: isBelowTarget(own) && (gatewayId !== null || isBelowTarget(ended)),
        topReason: reasonTotals(slots, [own]).at(0) ?? null,
        stopsPer100kPicks:
          own.picks > 0 ? roundTenth((own.stoppageCount * 100_000) / own.picks) : null,
        missingCounts: gatewayId ? 0 : own.missingCounts,
      },
    ];
  });

  return {
    targetEfficiencyPct,
    looms: sortBy(ranked, [(loom) => loom.efficiencyPct ?? Infinity]),
    reasons: reasonTotals(slots, sums),
  };
};
