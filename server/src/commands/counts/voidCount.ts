import { countDialReading } from '@weftwatch/domain/dialReadings';
import { canSupervise, canVoidCount } from '@weftwatch/domain/permissions';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import type { Context } from '../../db/context';
import { lockLoom } from '../../db/locks';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { readEntry } from '../../queries/records/presentEntries';
import { loadOperatorPeriods } from '../../queries/schedule/loadOperatorPeriods';
import { runById } from '../../queries/schedule/storedRuns';
import { markEntryStale } from '../figures/markStale';
import { publishLooms } from '../notices/publish';
import { voidFields, type WriteContext } from '../writes/writeOnce';
import { dialReadingOf, findNeighbours, recount, refreshLastReading } from './dialReadings';

const mayVoid = async (context: WriteContext, entry: ProductionEntry) => {
  const { member, madeAt } = context;
  const run = await runById(context, entry.runId);
  if (!run) return canSupervise(member);
  const periods = await loadOperatorPeriods(context, run, [entry.loomId]);
  return canVoidCount(member, { enteredBy: entry.enteredBy, run }, periods, madeAt);
};

/** The reading after a voided one counts from the one before it. */
const recountNextReading = async (context: Context, voided: ProductionEntry) => {
  const { previous, next } = await findNeighbours(context, voided);
  if (!next) return;
  const dial = { multiplier: Number(next.counterMultiplier) };
  await recount(
    context,
    next,
    countDialReading(dialReadingOf(next), previous && dialReadingOf(previous), dial),
  );
};

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidCount = async (context: WriteContext, id: string, note: string) => {
  const { transaction } = context;
  const entry = orNotFound(await ProductionEntry.findByPk(id, { transaction }));
  // This also refuses another factory's entry.
  const loom = await lockLoom(context, entry.loomId);
  if (!(await mayVoid(context, entry))) throw new Refusal('not_your_count');

  await entry.reload({ transaction });
  if (!entry.voidedAt) {
    await entry.update(voidFields(context, note), { transaction });
    if (entry.reading !== null) {
      await recountNextReading(context, entry);
      await refreshLastReading(context, loom);
    }
    await markEntryStale(context, entry);
    await publishLooms(context, [loom.id]);
  }
  return { record: await readEntry(context, id), loomIds: [loom.id] };
};
