import type * as Api from '@weftwatch/domain/contracts/types';
import { removeDialReading } from '@weftwatch/domain/dialReadings';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import type { Context } from '../../db/context';
import { lockLooms } from '../../db/locks';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import type { Voiding } from '../../db/models/voidingAttributes';
import { idsOf } from '../../db/rows';
import { findDialReadings } from '../../db/sql/read/searches';
import { findWokeAtWithout } from '../../queries/looms/findWokeAt';
import { findLoom } from '../../queries/looms/listLooms';
import { loadHistory } from '../../queries/looms/loadHistories';
import { readEntry } from '../../queries/records/presentEntries';
import { fitRisesToCount } from '../figures/fitRisesToCounts';
import { markLoomRunStale } from '../figures/markStale';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { refuseUnlessMayCorrect } from '../writes/lockOwnLoom';
import { replacementBy, voidingOf } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';
import { recount } from './dialReadings';
import { updatePanelSpeed } from './updatePanelSpeed';

const decideNextReading = async (context: Context, entry: ProductionEntry) => {
  const { id, reading, counterMultiplier: multiplier } = entry;
  if (reading === null || multiplier === null) return null;
  const at = entry.countedAt.getTime();
  const readings = await findDialReadings(context, [entry], { startAt: at, endAt: at });
  return removeDialReading(id, readings, { multiplier });
};

const removeCount = async (context: WriteContext, entry: ProductionEntry, voiding: Voiding) => {
  const loom = await findLoom(context, entry.loomId);
  const history = await loadHistory(context, loom, context.now);

  const next = await decideNextReading(context, entry);
  // The loom may have been woken by this count, or by a reading that now becomes the baseline.
  const wokeAt = await findWokeAtWithout(
    context,
    loom,
    idsOf(next?.baseline ? [entry, next] : [entry]),
  );

  await entry.update(voiding, { transaction: context.transaction });
  if (next) await recount(context, next);
  if (entry.picksPerMin) await updatePanelSpeed(context, loom.id);
  if (wokeAt !== history.wokeAt)
    await saveChanges(context, [{ loom, history, at: context.now, changes: { wokeAt } }]);
  await markLoomRunStale(context, entry);
  await fitRisesToCount(context, entry);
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
