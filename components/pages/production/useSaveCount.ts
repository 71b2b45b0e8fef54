import type { RunName } from '@weftwatch/domain/contracts/shifts';

import { useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { failureOf } from '@/services/api/failure';
import type { Amount } from '@/services/floor/applyWrite';
import type { LoomView } from '@/services/floor/selectors';
import type { WriteOf } from '@/services/outbox/writes';

import { resetQuestion, reviewCount, type Standing } from './reviewCount';
import { useQuestion } from './useQuestion';

interface Count {
  loom: LoomView;
  run: RunName;
  standing: Standing | undefined;
  amount: Amount;
  at?: string;
}

/** Saves a count, after asking about anything odd in it. `save` resolves to `null` on a "no". */
export const useSaveCount = (refused?: WriteOf<'count'>) => {
  const write = useFloorWrite(refused);
  const { ask, sheet } = useQuestion();

  const save = async ({ loom, run: { shiftId, date }, standing, amount, at }: Count) => {
    const send = (counterReset: boolean) =>
      write(
        { kind: 'count', loomId: loom.id, body: { ...amount, shiftId, date, counterReset } },
        at,
      );

    const { questions, isReset } = reviewCount(loom, amount, standing);
    for (const question of questions) if (!(await ask(question))) return null;
    try {
      return await send(isReset);
    } catch (error) {
      // The server may know of a reading that this phone does not.
      if (failureOf(error)?.code !== 'reading_lower') throw error;
      return (await ask(resetQuestion())) ? send(true) : null;
    }
  };

  return { save, ask, questionSheet: sheet };
};
