import type { Context } from '../../db/context';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { groupByLoom } from '../../db/rows';
import { sumBuckets } from '../../db/sql/read/recordSums';

/** The standing counts of a run, oldest first: of some looms, or with `null` of all. */
export const loadCounts = async (
  { transaction }: Context,
  runId: number,
  loomIds: string[] | null,
) => {
  const entries = await ProductionEntry.findAll({
    where: { runId, voidedAt: null, baseline: false, ...(loomIds && { loomId: loomIds }) },
    attributes: ['id', 'loomId', 'countedAt', 'operatorId', 'picks', 'metres'],
    order: ['countedAt'],
    raw: true,
    transaction,
  });
  return groupByLoom(
    entries.map(({ id, loomId, countedAt, operatorId, picks, metres }) => ({
      id,
      loomId,
      at: countedAt.getTime(),
      operatorId,
      picks,
      metres,
    })),
  );
};

export const loadBuckets = async (
  context: Context,
  runId: number,
  loomIds: string[] | null,
  apartIds: string[] = [],
) => groupByLoom(await sumBuckets(context, runId, loomIds, apartIds));
