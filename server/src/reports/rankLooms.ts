import type { RankedLoom, Ranking, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { efficiencyPct, roundTenth, sumOutput } from '@weftwatch/domain/efficiency';
import type { Totals } from '@weftwatch/domain/figures/runFigures';
import { summarise } from '@weftwatch/domain/figures/summary';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { sortBy, sumBy } from 'es-toolkit';

import { byLoom } from '../db/byLoom';
import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { loadReasonSlots } from '../figures/reasonSlots';
import { currentFigures, ENDED_FIGURES } from '../figures/selectFigures';
import { reasonSums, reasonTotals, TOTALS, type ReasonSums } from '../figures/sums';
import { selectReport } from './selectReport';

type LoomSums = Totals & ReasonSums & { loomId: string; missingCounts: number };

export const rankLooms = async (scope: Scope, query: ReportQuery): Promise<Ranking> => {
  const { targetEfficiencyPct } = scope.factory;
  const { selection } = await selectReport(scope, query);
  const slots = await loadReasonSlots(scope);
  const [ended, current, looms] = await Promise.all([
    sql<LoomSums>(
      scope,
      `SELECT loom_id AS "loomId", ${TOTALS}, ${reasonSums(slots)},
              (count(*) FILTER (WHERE uncounted))::float8 AS "missingCounts"
       FROM ${ENDED_FIGURES} GROUP BY loom_id`,
      selection,
    ),
    currentFigures(scope, selection),
    sql<Pick<LoomFields, 'id' | 'code' | 'hall' | 'gatewayId'>>(
      scope,
      'SELECT id, code, hall, gateway_id AS "gatewayId" FROM looms WHERE factory_id = $id',
      { id: scope.factory.id },
    ),
  ]);

  const endedOf = byLoom(ended);
  const currentOf = byLoom(current);
  const isBelowTarget = (rows: Totals[]) =>
    (efficiencyPct(sumOutput(rows)) ?? Infinity) < targetEfficiencyPct;
  const ranked = sortByCode(looms).flatMap(({ id, code, hall, gatewayId }): RankedLoom[] => {
    const own = [...endedOf(id), ...currentOf(id)];
    if (own.length === 0) return [];
    const summary = summarise(own);
    const { picks, stoppageCount } = summary;
    return [
      {
        loomId: id,
        code,
        hall,
        // A manual loom's figure sinks between counts, so a run under way cannot make it one.
        bottleneck: isBelowTarget(own) && (gatewayId !== null || isBelowTarget(endedOf(id))),
        topReason: reasonTotals(slots, own, 1).at(0) ?? null,
        stopsPer100kPicks: picks > 0 ? roundTenth((stoppageCount * 100_000) / picks) : null,
        missingCounts: gatewayId ? 0 : sumBy(endedOf(id), (sums) => sums.missingCounts),
        ...summary,
      },
    ];
  });

  return {
    targetEfficiencyPct,
    looms: sortBy(ranked, [(loom) => loom.efficiencyPct ?? Infinity]),
    reasons: reasonTotals(slots, [...ended, ...current]),
  };
};
