import type * as Api from '@weftwatch/domain/contracts/types';
import { isPicksOrMetres, mostPicksIn } from '@weftwatch/domain/counts';
import { addDialReading, takesAmountAt, timeOfReading } from '@weftwatch/domain/dialReadings';
import { picksFromMetres } from '@weftwatch/domain/efficiency';
import { fieldRefusal, orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { lengthOf, spanAt } from '@weftwatch/domain/spans';
import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { findDialReadings } from '../../db/sql/read/searches';
import { dialAt, type CountingMethod } from '../../queries/looms/loadCountings';
import { findSetupAt } from '../../queries/looms/loadSetups';
import type { CountTime } from './findCountTime';
import { refuseIfCountedAsAmount, refuseSecondCount } from './refuseSecondCount';

interface Counted extends CountTime {
  loom: LoomRow;
  countings: CountingMethod[];
}

const readingsAround = (context: Context, counting: CountingMethod, at: number) =>
  findDialReadings(context, [counting], { startAt: at, endAt: at });

/** What a dial reading counts, and what that leaves for the reading after it. */
export const decideDialReading = async (
  context: Context,
  reading: number,
  { counterReset, rolledOver, seenPicks }: Api.NewCount,
  { loom, countings, run, at, countedAt }: Counted,
) => {
  const dial = dialAt(countings, countedAt);
  if (!dial?.multiplier) throw new Refusal('reading_not_taken');
  const { multiplier, counterSeries } = dial;
  const { picks, baseline, next } = addDialReading(
    { reading, counterReset, rolledOver, ...timeOfReading({ run, at: countedAt, madeAt: at }) },
    await readingsAround(context, dial, countedAt),
    { multiplier, runLength: lengthOf(run) },
  );
  if (baseline) {
    const untilNext = { startAt: countedAt, endAt: next?.at ?? context.now };
    await refuseIfCountedAsAmount(context, loom, dial, untilNext, seenPicks);
  }
  return {
    amount: { picks, baseline, reading, rolledOver, counterMultiplier: multiplier, counterSeries },
    next,
  };
};

/** Checks a count in picks or metres, or one from the loom's panel. */
export const decideAmount = async (
  context: Context,
  { picks, metres, seenPicks }: Api.NewCount,
  { loom, countings, run, countedAt }: Counted,
) => {
  const counting = orNotFound(spanAt(countings, countedAt));
  if (counting.multiplier) {
    const readings = await readingsAround(context, counting, countedAt);
    if (!takesAmountAt(readings, countedAt, run.endAt <= context.now))
      throw new Refusal('reading_required');
  }
  const { picksPerMetre } = await findSetupAt(context, loom, countedAt - 1);
  if ((picks ?? picksFromMetres(metres ?? 0, picksPerMetre)) > mostPicksIn(lengthOf(run))) {
    throw fieldRefusal('count_too_high', metres ? 'metres' : 'picks');
  }
  if (seenPicks !== undefined && isPicksOrMetres({ picks, metres })) {
    await refuseSecondCount(context, loom, run, seenPicks);
  }
  return { amount: { picks, metres, baseline: false }, next: null };
};
