import type * as Api from '@weftwatch/domain/contracts/types';
import { per100kPicks, summarise } from '@weftwatch/domain/figures/summary';
import { nameKey } from '@weftwatch/domain/names';
import { compact, groupBy, sortBy, sumBy } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import { groupByLoom } from '../../db/rows';
import { sumFiguresByLoom, type BeamSums } from '../../db/sql/read/figureSums';
import type { ReasonSlot } from '../figures/reasonSlots';
import { currentFigures } from '../figures/selectFigures';
import { loadStyleNames, NO_STYLE } from '../settings/listStyles';
import { inWholeWeeks, type SelectedReport } from './selectReport';

const figuresOf = (sums: BeamSums[], slots: ReasonSlot[]) => {
  const summary = summarise(sums);
  const reasons = slots.map((slot, index) => {
    const count = sumBy(sums, ({ reasonCounts }) => reasonCounts[index] ?? 0);
    return { ...slot, count, per100kPicks: per100kPicks(count, summary.picks) };
  });
  return {
    ...summary,
    looms: groupByLoom(sums).size,
    stopsPer100kPicks: per100kPicks(summary.stoppageCount, summary.picks),
    reasons: reasons.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count),
  };
};

export const compareStyles = async (
  context: Context,
  report: SelectedReport,
): Promise<Api.StyleReport> => {
  const { slots } = report;
  const [ended, current, names] = await Promise.all([
    sumFiguresByLoom(context, inWholeWeeks(report), slots.length, { byBeam: true }),
    currentFigures(context, report.selection, { slots }),
    loadStyleNames(context),
  ]);
  const sums = [...ended, ...current];
  const styles = Object.entries(groupBy(sums, ({ styleId }) => styleId ?? '')).map(([id, own]) => ({
    styleId: id || null,
    name: names.get(id) ?? NO_STYLE,
    ...figuresOf(own, slots),
  }));

  const sumsOfBeam = groupBy(sums, ({ beamId }) => beamId ?? '');
  const beams = await Beam.findAll({
    where: { id: compact(Object.keys(sumsOfBeam)), warpLot: { [Op.ne]: '' } },
    attributes: ['id', 'warpLot'],
    order: ['startAt', 'warpLot'],
    raw: true,
  });
  const warpLots = Object.values(groupBy(beams, ({ warpLot }) => nameKey(warpLot))).map(
    (ofLot) => ({
      name: ofLot[0]?.warpLot ?? '',
      ...figuresOf(
        ofLot.flatMap(({ id }) => sumsOfBeam[id] ?? []),
        slots,
      ),
    }),
  );

  return {
    styles: sortBy(styles, [({ styleId }) => styleId === null, ({ metres }) => -metres]),
    warpLots: sortBy(warpLots, [({ stopsPer100kPicks }) => -(stopsPer100kPicks ?? 0)]),
  };
};
