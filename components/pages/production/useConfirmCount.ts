import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useQuestion } from '@/components/layout/useQuestion';
import type { LoomView } from '@/services/floor/selectors';
import type { Draft } from '@/services/outbox/writes';

import type { Amount } from './amounts';
import { wasJustCounted, type CountBasis } from './countBasis';
import { describeAmount } from './countWords';
import { reviewCount } from './reviewCount';

interface Count {
  loom: LoomView;
  run: RunName;
  basis: CountBasis | undefined;
  amount: Amount;
  /** The run's picks when its author began to type it. */
  seenPicks: number;
  isCorrection?: boolean;
}

/** `confirm` asks about anything odd in a count. It resolves to its write, or to `null` on a "no". */
export const useConfirmCount = () => {
  const { t } = useTranslation();
  const { ask, sheet } = useQuestion();

  const confirm = async ({
    loom,
    run: { shiftId, date },
    basis,
    amount,
    seenPicks,
    isCorrection,
  }: Count) => {
    const { questions, isReset, refusal } = reviewCount(loom, amount, basis);
    if (refusal) throw refusal;

    // Only picks and metres add up when entered twice. The server asks about any beyond `seenPicks`.
    const canDouble = (amount.picks ?? amount.metres) !== undefined;
    const mayBeSecond = canDouble && !isCorrection && basis?.picks === seenPicks;
    const again = mayBeSecond &&
      seenPicks > 0 &&
      wasJustCounted(basis, basis.at) && {
        title: t('production.againTitle'),
        message: t('production.againMessage', {
          code: loom.code,
          amount: describeAmount({ picks: seenPicks }),
        }),
        confirmLabel: t('production.againConfirm'),
      };
    for (const question of compact([again, ...questions])) if (!(await ask(question))) return null;

    const body = {
      ...amount,
      shiftId,
      date,
      ...(canDouble && { seenPicks }),
      counterReset: isReset,
    };
    return { kind: 'count', loomId: loom.id, body } satisfies Draft;
  };

  return { confirm, questionSheet: sheet };
};
