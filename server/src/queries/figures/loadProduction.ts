import type { Count } from '@weftwatch/domain/figures/records';
import { sortBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { findInBulk } from '../../db/findInBulk';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { anyOf, groupByLoom, idsOf } from '../../db/rows';
import { selectBuckets } from '../../db/sql/read/buckets';
import type { CalculatedLoom } from '../looms/listLooms';
import type { StoredRun } from '../schedule/storedRuns';

const COUNTED = [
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
] as const;

export const countOf = (
  entry: Pick<ProductionEntry, (typeof COUNTED)[number]>,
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
  const entries = await findInBulk(ProductionEntry, [...COUNTED, 'at', 'position'], {
    where: { runId: idsOf(runs), voidedAt: null, ...(loomIds && { loomId: anyOf(loomIds) }) },
    transaction,
  });
  return groupByLoom(
    sortBy(entries, [
      ({ countedAt }) => countedAt.getTime(),
      ({ at }) => at.getTime(),
      'position',
    ]).map(countOf),
  );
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
  if (loomIds.length === 0) return new Map<string, never>();
  return selectBuckets(context, idsOf(runs), loomIds, { apart });
};

/** One loom's counts or buckets in one run. */
export const inRun = <Row extends { runId: number }>(
  rows: Map<string, Row[]>,
  loom: { id: string },
  run: StoredRun,
) => rows.get(loom.id)?.filter(({ runId }) => runId === run.id) ?? [];
