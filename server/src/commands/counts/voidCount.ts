import type * as Api from '@weftwatch/domain/contracts/types';
import { countDialReading } from '@weftwatch/domain/dialReadings';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import type { Context } from '../../db/context';
import { lockLooms } from '../../db/locks';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { findDialReadings } from '../../db/sql/read/searches';
import { findWokeAt } from '../../queries/looms/findWokeAt';
import { findLoom } from '../../queries/looms/listLooms';
import { loadHistory } from '../../queries/looms/loadHistories';
import { readEntry } from '../../queries/records/presentEntries';
import { fitRisesToCount } from '../figures/fitRisesToCounts';
import { markLoomRunStale } from '../figures/markStale';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { refuseUnlessMayCorrect } from '../writes/lockOwnLoom';
import { replacementBy, voidingOf, type Voiding } from '../writes/voiding';
import type { WriteContext } from '../writes/writeOnce';
import { recount } from './dialReadings';

/** The reading after a voided one counts from the one before it. */
const recountNextReading = async (context: Context, entry: ProductionEntry) => {
  const at = entry.countedAt.getTime();
  const readings = await findDialReadings(context, [entry], { startAt: at, endAt: at });
  const place = readings.findIndex(({ id }) => id === entry.id);
  const [previous, after] = [readings[place - 1] ?? null, readings[place + 1]];
  if (!after) return;
  const next = { ...after, rolledOver: after.rolledOver || entry.rolledOver };
  await recount(context, {
    ...next,
    ...countDialReading(next, previous, { multiplier: Number(entry.counterMultiplier) }),
  });
};

const removeCount = async (context: WriteContext, entry: ProductionEntry, voiding: Voiding) => {
  if (entry.reading !== null) await recountNextReading(context, entry);
  await entry.update(voiding, { transaction: context.transaction });
  await markLoomRunStale(context, entry);
  await fitRisesToCount(context, entry);

  // It may have been this count that woke the loom.
  const loom = await findLoom(context, entry.loomId);
  const wokeAt = await findWokeAt(context, loom);
  const history = await loadHistory(context, loom, context.now);
  if (wokeAt !== history.wokeAt)
    await saveChanges(context, [{ loom, history, at: context.now, changes: { wokeAt } }]);
};

const lockEntry = async (context: WriteContext, id: string, otherLoomIds: string[] = []) => {
  const { transaction } = context;
  const entry = orNotFound(await ProductionEntry.findByPk(id, { transaction }));
  // This also refuses another factory's entry.
  await lockLooms(context, [entry.loomId, ...otherLoomIds]);
  await refuseUnlessMayCorrect(context, entry, entry.at);
  return entry.reload({ transaction });
};

/** The first half of a correction. If the replacement is refused, this is rolled back with it. */
export const voidOriginal = async (
  context: WriteContext,
  id: string,
  replacement: Api.NewCount,
) => {
  const entry = await lockEntry(context, id, [replacement.loomId]);
  if (entry.voidedAt) throw new Refusal('record_voided');
  await removeCount(context, entry, replacementBy(context, replacement.id));
  return entry;
};

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidCount = async (context: WriteContext, id: string, note: string) => {
  const entry = await lockEntry(context, id);
  if (!entry.voidedAt) {
    await removeCount(context, entry, voidingOf(context, note));
    await publishLooms(context, [entry.loomId]);
  }
  return { record: await readEntry(context, id), loomIds: [entry.loomId] };
};
