import type * as Api from '@weftwatch/domain/contracts/types';
import { isClosingTime, isPicksOrMetres, mostPicksIn } from '@weftwatch/domain/counts';
import { placeDialReading, placeOfReading, takesAmountAt } from '@weftwatch/domain/dialReadings';
import { picksFromMetres } from '@weftwatch/domain/efficiency';
import { canSupervise } from '@weftwatch/domain/permissions';
import { fieldRefusal, orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { lengthOf, spanAt } from '@weftwatch/domain/spans';
import { NEVER, periodAt } from '@weftwatch/domain/status/history';
import { countLoom } from '@weftwatch/domain/status/rules';
import { refuseIfRetired, wake } from '@weftwatch/domain/status/steps';
import { MINUTE } from '@weftwatch/domain/time';
import { uniq } from 'es-toolkit';

import { within, type Context, type MemberContext } from '../../db/context';
import { lockLoom } from '../../db/locks';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { findDialReadings } from '../../db/sql/read/searches';
import { dialAt, loadCountings, type Counting } from '../../queries/looms/loadCountings';
import { loadHistory } from '../../queries/looms/loadHistories';
import { findSetupAt } from '../../queries/looms/loadSetups';
import { presentEntries } from '../../queries/records/presentEntries';
import { runById } from '../../queries/schedule/storedRuns';
import { fitRisesToCount } from '../figures/fitRisesToCounts';
import { markLoomRunStale } from '../figures/markStale';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { checkWriteTime, type WriteContext } from '../writes/writeOnce';
import { recount } from './dialReadings';
import { placeCount, type CountPlace } from './placeCount';
import { refuseIfCountedAsAmount, refuseSecondCount } from './refuseSecondCount';
import { voidOriginal } from './voidCount';

const readingsAround = (context: Context, counting: Counting, at: number) =>
  findDialReadings(context, [counting], { startAt: at, endAt: at });

const decideDialReading = async (
  context: Context,
  reading: number,
  input: Api.NewCount,
  { run, at, countedAt }: CountPlace,
  countings: Counting[],
) => {
  const dial = dialAt(countings, countedAt);
  if (!dial?.multiplier) throw new Refusal('reading_not_taken');
  const { multiplier, counterSeries } = dial;
  const { next, ...counted } = placeDialReading(
    {
      reading,
      ...placeOfReading({ run, at: countedAt, madeAt: at }),
      counterReset: input.counterReset,
      rolledOver: input.rolledOver,
    },
    await readingsAround(context, dial, countedAt),
    { multiplier, runLength: lengthOf(run) },
  );
  return {
    amount: {
      ...counted,
      reading,
      rolledOver: input.rolledOver,
      counterMultiplier: multiplier,
      counterSeries,
    },
    next,
  };
};

const decideAmount = async (
  context: Context,
  loom: LoomRow,
  { picks, metres }: Api.NewCount,
  { run, countedAt }: CountPlace,
  countings: Counting[],
) => {
  const counting = orNotFound(spanAt(countings, countedAt));
  if (
    counting.multiplier &&
    !takesAmountAt(
      await readingsAround(context, counting, countedAt),
      countedAt,
      run.endAt <= context.now,
    )
  ) {
    throw new Refusal('reading_required');
  }
  const { picksPerMetre } = await findSetupAt(context, loom, countedAt - 1);
  if ((picks ?? picksFromMetres(metres ?? 0, picksPerMetre)) > mostPicksIn(lengthOf(run))) {
    throw fieldRefusal('count_too_high', metres ? 'metres' : 'picks');
  }
  return { amount: { picks, metres, baseline: false }, next: null };
};

const checkPanel = (
  { runMinutes, stops, picksPerMin }: Api.NewCount,
  { run, countedAt }: CountPlace,
) => {
  if (runMinutes !== undefined && runMinutes * MINUTE > lengthOf(run))
    throw fieldRefusal('run_time_too_long', 'runMinutes');
  if ((runMinutes ?? stops) !== undefined && !isClosingTime(run, countedAt))
    throw new Refusal('panel_too_early');
  return { runMinutes, stops, picksPerMin };
};

/** Picks or metres that an operator enters are theirs, and a correction leaves them so. */
const ownerOf = (
  { member }: MemberContext,
  input: Api.NewCount,
  original: ProductionEntry | null,
) => {
  if (!isPicksOrMetres(input)) return null;
  if (original) return original.operatorId;
  return canSupervise(member) ? null : member.userId;
};

export const logProduction = async (context: WriteContext, input: Api.NewCount) => {
  const { member, now, transaction } = context;
  const original = input.replaces ? await voidOriginal(context, input.replaces, input) : null;
  const loom = await lockLoom(context, input.loomId);
  const countings = await loadCountings(context, loom);
  const place = await placeCount(context, input, { loom, countings, original });
  const { run, countedAt, coversFrom } = place;
  checkWriteTime(context, countedAt, 'date');

  const panel = checkPanel(input, place);
  const { amount, next } =
    input.reading === undefined
      ? await decideAmount(context, loom, input, place, countings)
      : await decideDialReading(context, input.reading, input, place, countings);
  if (input.seenPicks !== undefined && isPicksOrMetres(input)) {
    await refuseSecondCount(context, loom, run, input.seenPicks);
  }
  if (amount.baseline && next) {
    await refuseIfCountedAsAmount(
      context,
      loom,
      { startAt: countedAt, endAt: next.at },
      input.seenPicks,
    );
  }

  const history = await loadHistory(context, loom, run.startAt);
  // Naming the run is how a retired loom's last picks are counted.
  if (!(input.shiftId ?? original) || periodAt(history, 'retired', run.startAt))
    refuseIfRetired(history, countedAt);
  // A baseline is no sign that the loom worked, but it makes the reading after it count.
  const nextRun = amount.baseline && next ? await runById(context, next.runId) : undefined;
  const changes = amount.baseline
    ? wake(history, nextRun?.startAt ?? NEVER)
    : countLoom(history, {
        startAt: coversFrom ?? run.startAt,
        endAt: Math.min(run.endAt, now + 1),
      });

  const entry = await ProductionEntry.create(
    {
      ...amount,
      ...panel,
      id: input.id,
      loomId: loom.id,
      runId: run.id,
      operatorId: ownerOf(context, input, original),
      at: new Date(place.at),
      countedAt: new Date(countedAt),
      coversFrom: coversFrom === null ? null : new Date(coversFrom),
      enteredBy: member.userId,
      receivedAt: new Date(now),
    },
    { transaction },
  );
  if (next) await recount(context, next);
  if (panel.picksPerMin)
    await Loom.update({ panelSpeed: panel.picksPerMin }, within(context, { id: loom.id }));
  await saveChanges(context, [{ loom, history, at: run.startAt, changes }]);
  await markLoomRunStale(context, entry);
  await fitRisesToCount(context, entry);

  const loomIds = uniq([loom.id, original?.loomId ?? loom.id]);
  await publishLooms(context, loomIds);
  const awake = { ...loom, wokeAt: changes.wokeAt ? new Date(changes.wokeAt) : loom.wokeAt };
  const [record] = await presentEntries(context, awake, [entry], [run]);
  return { record: orNotFound(record), loomIds };
};
