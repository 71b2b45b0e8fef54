import type { Count } from '@weftwatch/domain/figures/records';
import type { Attributes } from 'sequelize';

import type { Context } from '../../db/context';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { groupByLoom, idsOf } from '../../db/rows';
import { sumBuckets } from '../../db/sql/read/recordSums';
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
    attributes: { exclude: ['at', 'receivedAt', 'enteredBy'] },
    order: ['countedAt', 'at', 'position'],
    raw: true,
    transaction,
  });
  return groupByLoom(entries.map(countOf));
};

export const loadBuckets = async (
  context: Context,
  runs: readonly StoredRun[],
  loomIds: string[] | null,
  apartIds: string[],
) =>
  groupByLoom(runs.length === 0 ? [] : await sumBuckets(context, idsOf(runs), loomIds, apartIds));

/** One loom's counts or buckets in one run. */
export const inRun = <Row extends { runId: number }>(
  rows: Map<string, Row[]>,
  loom: { id: string },
  run: StoredRun,
) => rows.get(loom.id)?.filter(({ runId }) => runId === run.id) ?? [];
