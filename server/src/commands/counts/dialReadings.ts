import type { DialReading } from '@weftwatch/domain/dialReadings';
import { literal, Op, type WhereOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { markEntryStale } from '../figures/markStale';

// On a loom that is counted by its dial, each entry's picks depend on the reading before it.

/** After a change to how looms are counted, their next reading is a baseline. */
export const startNewSeries = (context: Context, loomIds: string[]) =>
  Loom.update(
    { counterSeries: literal('counter_series + 1'), lastReading: null },
    within(context, { id: loomIds }),
  );

type Series = Pick<ProductionEntry, 'loomId' | 'counterSeries'>;

const firstInSeries = (
  { transaction }: Context,
  { loomId, counterSeries }: Series,
  direction: 'ASC' | 'DESC',
  where: WhereOptions = {},
) =>
  ProductionEntry.findOne({
    where: { loomId, counterSeries, voidedAt: null, ...where },
    order: [
      ['countedAt', direction],
      ['position', direction],
    ],
    transaction,
  });

/** The standing readings around one. A new one has no position yet, and follows any of its instant. */
export const findNeighbours = async (
  context: Context,
  reading: Series & { countedAt: Date; position?: string },
) => {
  const { countedAt, position = Number.MAX_SAFE_INTEGER } = reading;
  const onSide = (beyond: symbol) => ({
    [Op.or]: [
      { countedAt: { [beyond]: countedAt } },
      { countedAt, position: { [beyond]: position } },
    ],
  });
  return {
    previous: await firstInSeries(context, reading, 'DESC', onSide(Op.lt)),
    next: await firstInSeries(context, reading, 'ASC', onSide(Op.gt)),
  };
};

export const dialReadingOf = (entry: ProductionEntry): DialReading => ({
  reading: Number(entry.reading),
  at: entry.countedAt.getTime(),
});

/** Stores what a reading counts now that the one before it has changed. */
export const recount = async (
  context: Context,
  entry: ProductionEntry,
  { picks, baseline }: { picks: number; baseline: boolean },
) => {
  await entry.update(
    { picks, baseline, metres: picks / entry.picksPerMetre },
    { transaction: context.transaction },
  );
  await markEntryStale(context, entry);
};

export const refreshLastReading = async (context: Context, { id, counterSeries }: LoomRow) => {
  const last = await firstInSeries(context, { loomId: id, counterSeries }, 'DESC');
  await Loom.update({ lastReading: last?.reading ?? null }, within(context, { id }));
};
