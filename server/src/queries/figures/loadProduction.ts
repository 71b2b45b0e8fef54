import type { Count } from '@weftwatch/domain/figures/records';
import type { Attributes } from 'sequelize';

import type { Context } from '../../db/context';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { groupByLoom, idsOf } from '../../db/rows';
import { selectBuckets, sumBuckets } from '../../db/sql/read/recordSums';
import type { CalculatedLoom } from '../looms/listLooms';
import type { StoredRun } from '../schedule/storedRuns';

export const countOf = (
  entry: Attributes<ProductionEntry>,
): Count & { loomId: string; runId: number } => ({
  id: entry.id,
  loomId: entry.loomId,
  runId: entry.runId,
  at: entry.countedAt.getTime(),
  operatorId: entry.operatorId,
  picks: entry.picks,
  metres: entry.metres,
  baseline: entry.baseline,
  runMinutes: entry.runMinutes,
  stops: entry.stops,
  picksPerMin: entry.picksPerMin,
  coversFrom: entry.coversFrom?.getTime() ?? null,
});

/** The standing counts of some runs, oldest first: of some looms, or with `null` of all. */
export const loadCounts = async (
  { transaction }: Context,
  runs: readonly StoredRun[],
  loomIds: string[] | null,
) => {
  const entries = await ProductionEntry.findAll({
    where: { runId: idsOf(runs), voidedAt: null, ...(loomIds && { loomId: loomIds }) },
    attributes: [
      'id',
      'loomId',
      'runId',
      'countedAt',
      'operatorId',
      'picks',
      'metres',
      'baseline',
      'runMinutes',
      'stops',
      'picksPerMin',
      'coversFrom',
    ],
    order: ['countedAt', 'at', 'position'],
    raw: true,
    transaction,
  });
  return groupByLoom(entries.map(countOf));
};

/** Linking a loom starts a new series, so a manual one in its first has never had a gateway. */
const mayHaveBuckets = ({ gatewayId, counterSeries }: CalculatedLoom) =>
  gatewayId !== null || counterSeries > 0;

/** By loom, its buckets: each apart, or else summed into one for each run. */
export const loadBuckets = async (
  context: Context,
  runs: readonly StoredRun[],
  looms: readonly CalculatedLoom[],
  { apart }: { apart: boolean },
) => {
  const loomIds = idsOf(looms.filter(mayHaveBuckets));
  const select = apart ? selectBuckets : sumBuckets;
  return groupByLoom(loomIds.length === 0 ? [] : await select(context, idsOf(runs), loomIds));
};

/** One loom's counts or buckets in one run. */
export const inRun = <Row extends { runId: number }>(
  rows: Map<string, Row[]>,
  loom: { id: string },
  run: StoredRun,
) => rows.get(loom.id)?.filter(({ runId }) => runId === run.id) ?? [];
