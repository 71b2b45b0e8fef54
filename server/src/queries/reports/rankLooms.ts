import type * as Api from '@weftwatch/domain/contracts/types';
import { countedEfficiencyPct, sumOutput } from '@weftwatch/domain/efficiency';
import { per100kPicks, summarise } from '@weftwatch/domain/figures/summary';
import type { Totals } from '@weftwatch/domain/figures/totals';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { sortBy, sumBy, union, uniq } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { findInBulk } from '../../db/findInBulk';
import { Loom } from '../../db/models/Loom';
import { anyOf, groupByLoom } from '../../db/rows';
import { sumFiguresByLoom } from '../../db/sql/read/figureSums';
import { reasonTotals } from '../figures/reasonTotals';
import { currentFigures } from '../figures/selectFigures';
import { loadStyleNames } from '../settings/listStyles';
import { countMissingByLoom } from './missingCounts';
import { inWholeWeeks, type SelectedReport } from './selectReport';

export const rankLooms = async (context: Context, report: SelectedReport): Promise<Api.Ranking> => {
  const { selection, slots } = report;
  const { targetEfficiencyPct } = context.factory;

  const [ended, current, missingByLoom, styleNames] = await Promise.all([
    sumFiguresByLoom(context, inWholeWeeks(report), slots.length),
    currentFigures(context, selection, { slots }),
    countMissingByLoom(selection),
    loadStyleNames(context),
  ]);

  const endedByLoom = groupByLoom(ended);
  const currentByLoom = groupByLoom(current);
  const loomIds = union([...endedByLoom.keys()], [...currentByLoom.keys()]);
  const looms = await findInBulk(
    Loom,
    ['id', 'code', 'hall'],
    within(context, { id: anyOf(loomIds) }),
  );

  const isBelowTarget = (rows: Totals[], missingCapacity: number) => {
    const total = sumOutput(rows);
    // Missing counts alone never make a bottleneck.
    const percent = countedEfficiencyPct({
      ...total,
      uncountedCapacity: total.uncountedCapacity + missingCapacity,
    });
    return percent !== null && percent < targetEfficiencyPct;
  };
  const ranked = sortByCode(looms).map(({ id, code, hall }): Api.RankedLoom => {
    const inEndedRuns = endedByLoom.get(id) ?? [];
    const own = [...inEndedRuns, ...(currentByLoom.get(id) ?? [])];
    const summary = summarise(own);
    const { picks, stoppageCount } = summary;
    const missingCapacity = sumBy(inEndedRuns, (sums) => sums.missingCapacity);
    return {
      loomId: id,
      code,
      hall,
      bottleneck: isBelowTarget(own, missingCapacity),
      topReason: reasonTotals(slots, own, 1).at(0) ?? null,
      stopsPer100kPicks: per100kPicks(stoppageCount, picks),
      styles: uniq(own.flatMap(({ styleId }) => styleNames.get(styleId) ?? [])).sort(),
      missingCounts: missingByLoom.get(id) ?? 0,
      ...summary,
    };
  });

  return {
    targetEfficiencyPct,
    looms: sortBy(ranked, [(loom) => loom.efficiencyPct === null, 'efficiencyPct']),
    reasons: reasonTotals(slots, [...ended, ...current]),
  };
};
