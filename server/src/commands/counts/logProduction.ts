import type * as Api from '@weftwatch/domain/contracts/types';
import { mostPicksIn } from '@weftwatch/domain/counts';
import { dialStepOf, placeDialReading } from '@weftwatch/domain/dialReadings';
import { picksFromMetres } from '@weftwatch/domain/efficiency';
import { rateAt } from '@weftwatch/domain/figures/records';
import { canCountRun, canSupervise } from '@weftwatch/domain/permissions';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';
import { lengthOf } from '@weftwatch/domain/spans';
import { NEVER } from '@weftwatch/domain/status/history';
import { countLoom, refuseIfRetired } from '@weftwatch/domain/status/rules';
import { wake } from '@weftwatch/domain/status/steps';
import { clamp } from 'es-toolkit';

import type { Context } from '../../db/context';
import { lockLoom } from '../../db/locks';
import type { LoomRow } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { loadHistory } from '../../queries/looms/loadHistories';
import { loadPastRates, ratesOf } from '../../queries/looms/loadRates';
import { readEntry } from '../../queries/records/presentEntries';
import { checkShiftsExist } from '../../queries/schedule/listShifts';
import { loadOperatorPeriods } from '../../queries/schedule/loadOperatorPeriods';
import { runAt, runById, runNamed, type StoredRun } from '../../queries/schedule/storedRuns';
import { markEntryStale } from '../figures/markStale';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { madeAtOrNow } from '../writes/lockOwnLoom';
import { checkWriteTime, type WriteContext } from '../writes/writeOnce';
import { dialReadingOf, findNeighbours, recount, refreshLastReading } from './dialReadings';
import { standInForGateway } from './standInForGateway';

/** A count belongs to the run that contains its time, unless it names another. */
const findCountedRun = async (context: Context, { shiftId, date }: Api.NewCount, at: number) => {
  if (shiftId) await checkShiftsExist(context, [shiftId]);
  const run =
    shiftId && date ? await runNamed(context, { shiftId, date }) : await runAt(context, at);
  if (!run) throw new Refusal('no_shift_running');
  return run;
};

interface Setting {
  loom: LoomRow;
  run: StoredRun;
  countedAt: number;
  picksPerMetre: number;
}

const decideAmount = (input: Api.NewCount, { run, picksPerMetre }: Setting) => {
  if (input.reading !== undefined) throw new Refusal('reading_not_taken');
  const picks = input.picks ?? picksFromMetres(Number(input.metres), picksPerMetre);
  if (picks > mostPicksIn(lengthOf(run))) {
    throw fieldRefusal('count_too_high', input.metres ? 'metres' : 'picks');
  }
  return { counted: { picks, baseline: false }, later: null };
};

const decideDialReading = async (
  context: Context,
  { reading, counterReset }: Api.NewCount,
  { loom, run, countedAt }: Setting,
  multiplier: number,
) => {
  if (reading === undefined) throw new Refusal('reading_required');
  const { id: loomId, counterSeries } = loom;
  const { previous, next } = await findNeighbours(context, {
    loomId,
    counterSeries,
    countedAt: new Date(countedAt),
  });
  const placed = placeDialReading(
    { reading, at: countedAt, counterReset },
    { previous: previous && dialReadingOf(previous), next: next && dialReadingOf(next) },
    { multiplier, runLength: lengthOf(run) },
  );
  return {
    counted: { ...placed.added, reading, counterMultiplier: multiplier, counterSeries },
    later: next && placed.next && { entry: next, counted: placed.next },
  };
};

export const logProduction = async (context: WriteContext, input: Api.NewCount) => {
  const { member, now, transaction } = context;
  const at = madeAtOrNow(context);
  const loom = await lockLoom(context, input.loomId);
  const run = await findCountedRun(context, input, at);
  if (!canCountRun(member, run, await loadOperatorPeriods(context, run, [loom.id]), at)) {
    throw new Refusal('not_your_loom');
  }
  const countedAt = clamp(at, run.startAt, run.endAt);
  checkWriteTime(context, countedAt, 'date');
  if (loom.gatewayId) await standInForGateway(context, loom, run, countedAt);

  const pastRates = await loadPastRates(context, [loom.id], countedAt);
  const { picksPerMetre } = rateAt(ratesOf(loom, pastRates), countedAt);
  const setting = { loom, run, countedAt, picksPerMetre };
  const multiplier = dialStepOf(loom);
  const { counted, later } = multiplier
    ? await decideDialReading(context, input, setting, multiplier)
    : decideAmount(input, setting);

  const history = await loadHistory(context, loom, run.startAt);
  // Naming the run is how a retired loom's last picks are counted.
  refuseIfRetired(history, input.shiftId ? run.startAt : countedAt);
  // A baseline is no sign that the loom worked, but it makes a later baseline count.
  const laterRun = later?.entry.baseline ? await runById(context, later.entry.runId) : undefined;
  const changes = counted.baseline
    ? wake(history, laterRun?.startAt ?? NEVER)
    : countLoom(history, { startAt: run.startAt, endAt: Math.min(run.endAt, now + 1) });

  const entry = await ProductionEntry.create(
    {
      ...counted,
      id: input.id,
      loomId: loom.id,
      runId: run.id,
      operatorId: canSupervise(member) ? null : member.userId,
      metres: input.metres ?? counted.picks / picksPerMetre,
      picksPerMetre,
      at: new Date(context.madeAt),
      countedAt: new Date(countedAt),
      enteredBy: member.userId,
      receivedAt: new Date(now),
    },
    { transaction },
  );
  if (later) await recount(context, later.entry, later.counted);
  if (multiplier) await refreshLastReading(context, loom);
  await saveChanges(context, [{ loom, history, at: run.startAt, changes }]);
  await markEntryStale(context, entry);
  await publishLooms(context, [loom.id]);
  return { record: await readEntry(context, entry.id), loomIds: [loom.id] };
};
