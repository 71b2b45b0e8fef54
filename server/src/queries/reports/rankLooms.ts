import type * as Api from '@weftwatch/domain/contracts/types';
import { countedEfficiencyPct, sumOutput } from '@weftwatch/domain/efficiency';
import { per100kPicks, summarise } from '@weftwatch/domain/figures/summary';
import type { Totals } from '@weftwatch/domain/figures/totals';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { sortBy, sumBy, uniq } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { findInBulk } from '../../db/findInBulk';
import { Loom } from '../../db/models/Loom';
import { groupByLoom } from '../../db/rows';
import { sumFiguresByLoom } from '../../db/sql/read/figureSums';
import { reasonTotals } from '../figures/reasonTotals';
import { currentFigures } from '../figures/selectFigures';
import { loadStyleNames } from '../settings/listStyles';
import { countMissingByLoom } from './missingCounts';
import { inWholeWeeks, type SelectedReport } from './selectReport';

export const rankLooms = async (context: Context, report: SelectedReport): Promise<Api.Ranking> => {
  const { selection, slots } = report;
  const { targetEfficiencyPct } = context.factory;

  const [ended, current, missingByLoom, styleNames, looms] = await Promise.all([
    sumFiguresByLoom(context, inWholeWeeks(context, report), slots.length),
    currentFigures(context, selection),
    countMissingByLoom(selection),
    loadStyleNames(context),
    findInBulk(Loom, ['id', 'code', 'hall'], within(context)),
  ]);

  const endedByLoom = groupByLoom(ended);
  const currentByLoom = groupByLoom(current);
  const isBelowTarget = (rows: Totals[], missingCapacity: number) => {
    const total = sumOutput(rows);
    // Missing counts alone never make a bottleneck.
    const percent = countedEfficiencyPct({
      ...total,
      uncountedCapacity: total.uncountedCapacity + missingCapacity,
    });
    return percent !== null && percent < targetEfficiencyPct;
  };
  const ranked = sortByCode(looms).flatMap(({ id, code, hall }): Api.RankedLoom[] => {
    const inEndedRuns = endedByLoom.get(id) ?? [];
    const own = [...inEndedRuns, ...(currentByLoom.get(id) ?? [])];
    if (own.length === 0) return [];
    const summary = summarise(own);
    const { picks, stoppageCount } = summary;
    const missingCapacity = sumBy(inEndedRuns, (sums) => sums.missingCapacity);
    return [
      {
        loomId: id,
        code,
        hall,
        bottleneck: isBelowTarget(own, missingCapacity),
        topReason: reasonTotals(slots, own, 1).at(0) ?? null,
        stopsPer100kPicks: per100kPicks(stoppageCount, picks),
        styles: uniq(own.flatMap(({ styleId }) => styleNames.get(styleId) ?? [])).sort(),
        missingCounts: missingByLoom.get(id) ?? 0,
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
