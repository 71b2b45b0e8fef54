import { pick } from 'es-toolkit';

import { byOneWithin, type Context } from '../../db/context';
import { Loom } from '../../db/models/Loom';
import { PastCounting } from '../../db/models/PastCounting';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import type { StoredDialReading } from '../../db/sql/read/searches';
import { listLooms } from '../../queries/looms/listLooms';
import { markLoomRunStale } from '../figures/markStale';

// On a loom that is counted by its dial, each entry's picks depend on the reading before it.

/** Call it before a change to how some locked looms are counted. Their next reading is a baseline. */
export const startNewSeries = async (context: Context, loomIds: string[]) => {
  const past = (await listLooms(context, { id: loomIds })).map((loom) => ({
    ...pick(loom, ['counterSeries', 'counterMultiplier', 'gatewayId']),
    loomId: loom.id,
    endAt: new Date(context.now),
  }));
  await PastCounting.bulkCreate(past, { transaction: context.transaction, returning: false });
  await Loom.increment('counterSeries', byOneWithin(context, { id: loomIds }));
};

/** Stores what a reading counts now that the one before it has changed. */
export const recount = async (
  context: Context,
  next: StoredDialReading & { picks: number; baseline: boolean },
) => {
  const { id, picks, baseline, rolledOver } = next;
  await ProductionEntry.update(
    { picks, baseline, rolledOver },
    { where: { id }, transaction: context.transaction },
  );
  await markLoomRunStale(context, next);
};
