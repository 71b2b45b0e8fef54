import type * as Api from '@weftwatch/domain/contracts/types';
import { efficiencyPct, roundTenth, sumOutput } from '@weftwatch/domain/efficiency';
import type { Totals } from '@weftwatch/domain/figures/runFigures';
import { summarise } from '@weftwatch/domain/figures/summary';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { sortBy, sumBy } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { Loom } from '../../db/models/Loom';
import { groupByLoom } from '../../db/rows';
import { sumFiguresByLoom } from '../../db/sql/read/figureSums';
import { loadReasonSlots } from '../figures/reasonSlots';
import { reasonTotals } from '../figures/reasonTotals';
import { currentFigures } from '../figures/selectFigures';
import { selectReport } from './selectReport';

export const rankLooms = async (context: Context, query: Api.ReportQuery): Promise<Api.Ranking> => {
  const { targetEfficiencyPct } = context.factory;
  const { selection } = await selectReport(context, query);
  const slots = await loadReasonSlots(context);
  const [ended, current, looms] = await Promise.all([
    sumFiguresByLoom(context, selection, slots.length),
    currentFigures(context, selection),
    Loom.findAll({
      ...within(context),
      attributes: ['id', 'code', 'hall', 'gatewayId'],
      raw: true,
    }),
  ]);

  const endedByLoom = groupByLoom(ended);
  const currentByLoom = groupByLoom(current);
  const isBelowTarget = (rows: Totals[]) => {
    const percent = efficiencyPct(sumOutput(rows));
    return percent !== null && percent < targetEfficiencyPct;
  };
  const ranked = sortByCode(looms).flatMap(({ id, code, hall, gatewayId }): Api.RankedLoom[] => {
    const inEndedRuns = endedByLoom.get(id) ?? [];
    const own = [...inEndedRuns, ...(currentByLoom.get(id) ?? [])];
    if (own.length === 0) return [];
    const summary = summarise(own);
    const { picks, stoppageCount } = summary;
    return [
      {
        loomId: id,
        code,
        hall,
        // A manual loom's figure sinks between counts, so a run under way cannot make it one.
        bottleneck: isBelowTarget(own) && (gatewayId !== null || isBelowTarget(inEndedRuns)),
        topReason: reasonTotals(slots, own, 1).at(0) ?? null,
        stopsPer100kPicks: picks > 0 ? roundTenth((stoppageCount * 100_000) / picks) : null,
        missingCounts: gatewayId ? 0 : sumBy(inEndedRuns, (sums) => sums.missingCounts),
        ...summary,
      },
    ];
  });

  return {
    targetEfficiencyPct,
    looms: sortBy(ranked, [(loom) => loom.efficiencyPct === null, 'efficiencyPct']),
    reasons: reasonTotals(slots, [...ended, ...current]),
  };
};
