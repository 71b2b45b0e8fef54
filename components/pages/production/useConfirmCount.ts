import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { isLikely, isPicksOrMetres } from '@weftwatch/domain/counts';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useQuestion } from '@/components/layout/useQuestion';
import type { LoomView } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import type { Draft } from '@/services/outbox/writes';

import type { Amount } from './amounts';
import { countedUntil, wasJustCounted, type CountBasis } from './countBasis';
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
  const { timeOf } = useFactoryTime();
  const { ask, sheet } = useQuestion();

  /** A "no" leaves the other cause of a lower reading, a reset, to be asked about. */
  const withRollOver = async (loom: LoomView, typed: Amount, basis: CountBasis | undefined) => {
    const { wentPast, summary } = reviewCount(loom, typed, basis);
    if (!wentPast) return typed;
    const rolledOver = await ask({
      title: t('production.rollOverTitle', { value: wentPast }),
      message: summary,
      confirmLabel: t('production.rollOverConfirm'),
      cancelLabel: t('production.rollOverDeny'),
    });
    return { ...typed, rolledOver };
  };

  /** A shift's total that is typed after an earlier count can still leave the shift under 100%. */
  const doubtPace = (loom: LoomView, picks: number, basis: CountBasis) => {
    const since = countedUntil(basis);
    return (
      since !== null &&
      !isLikely(picks, basis.at - since, loom) && {
        title: t('production.sureTitle'),
        message: t('production.tooFastMessage', {
          amount: describeAmount({ picks }),
          code: loom.code,
          time: timeOf(since),
        }),
        confirmLabel: t('production.againConfirm'),
      }
    );
  };

  const confirm = async ({
    loom,
    run: { shiftId, date },
    basis,
    amount: typed,
    seenPicks,
    isCorrection,
  }: Count) => {
    const amount = await withRollOver(loom, typed, basis);
    const { questions, picks, isReset, refusal } = reviewCount(loom, amount, basis);
    if (refusal) throw refusal;

    const canDouble = isPicksOrMetres(amount);
    // The server asks about any picks beyond `seenPicks`.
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
    const tooFast = mayBeSecond && questions.length === 0 && doubtPace(loom, picks, basis);
    for (const question of compact([again || tooFast, ...questions]))
      if (!(await ask(question))) return null;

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
