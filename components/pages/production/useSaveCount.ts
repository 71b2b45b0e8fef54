import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { mostPicksIn } from '@weftwatch/domain/counts';
import { Refusal } from '@weftwatch/domain/refusal';

import { useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { failureOf } from '@/services/api/failure';
import { picksOf, type Amount } from '@/services/floor/applyWrite';
import type { LoomView } from '@/services/floor/selectors';
import type { WriteOf } from '@/services/outbox/writes';

import { againQuestion, resetQuestion, reviewCount, type RunTotals } from './reviewCount';
import { useQuestion } from './useQuestion';

interface Count {
  loom: LoomView;
  run: RunName;
  totals: RunTotals | undefined;
  amount: Amount;
  at?: string;
}

/** Saves a count, after asking about anything odd in it. `save` resolves to `null` on a "no". */
export const useSaveCount = (refused?: WriteOf<'count'>) => {
  const write = useFloorWrite(refused);
  const { ask, sheet } = useQuestion();

  const save = async ({ loom, run: { shiftId, date }, totals, amount, at }: Count) => {
    const send = (counterReset: boolean) =>
      write(
        { kind: 'count', loomId: loom.id, body: { ...amount, shiftId, date, counterReset } },
        at,
      );

    // A reading cannot be counted twice, and may stand for more than one run.
    if (totals && amount.reading === undefined) {
      // Without a connection, the server's refusal would come hours later.
      if (picksOf(loom, amount) > mostPicksIn(totals.length ?? Infinity))
        throw new Refusal('count_too_high');
      const isCorrection = refused !== undefined || at !== undefined;
      if (totals.isJustCounted && !isCorrection && !(await ask(againQuestion(loom, totals))))
        return null;
    }

    const { questions, isReset } = reviewCount(loom, amount, totals);
    for (const question of questions) if (!(await ask(question))) return null;
    try {
      return await send(isReset);
    } catch (error) {
      // The server may know of a reading that this phone does not.
      if (failureOf(error)?.code !== 'reading_lower') throw error;
      return (await ask(resetQuestion())) ? send(true) : null;
    }
  };

  return { save, questionSheet: sheet };
};
