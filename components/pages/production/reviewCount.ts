import type { RunCount } from '@weftwatch/domain/contracts/floor';
import { capacityOf, impliedPct } from '@weftwatch/domain/efficiency';

import { i18n } from '@/locales';
import { picksOf, type Amount } from '@/services/floor/applyWrite';
import type { LoomView } from '@/services/floor/selectors';
import { formatPercent, formatTenths } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import { describeAmount } from './amounts';

/** What a loom has on record in the run being counted. */
export interface RunTotals extends RunCount {
  /** Known for a recent run: how much of it has passed, and how long it is. */
  elapsed?: number;
  length?: number;
  /** A count so soon after the last is more likely the same one again. */
  isJustCounted?: boolean;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

export const resetQuestion = (): Question => ({
  title: i18n.t('production.resetTitle'),
  message: i18n.t('production.resetMessage'),
  confirmLabel: i18n.t('production.resetConfirm'),
});

export const againQuestion = (loom: LoomView, { picks }: RunTotals): Question => ({
  title: i18n.t('production.againTitle'),
  message: i18n.t('production.againMessage', {
    code: loom.code,
    amount: describeAmount({ picks }),
  }),
  confirmLabel: i18n.t('production.againConfirm'),
});

/** A count as it was understood, what it implies, and what to ask before saving it. */
export const reviewCount = (loom: LoomView, amount: Amount, totals: RunTotals | undefined) => {
  const { reading } = amount;
  if (reading !== undefined && (loom.lastReading === null || !totals)) {
    const summary = joinFacts(
      describeAmount(amount),
      loom.lastReading === null && i18n.t('production.baseline'),
    );
    return { summary, percent: null, isReset: false, questions: [] };
  }

  const picks = picksOf(loom, amount);
  // A count wakes a new loom, which then has had capacity since the run began.
  const percent = totals
    ? impliedPct({
        picks: totals.picks + picks,
        capacity: totals.capacity || capacityOf(loom.ratedPicksPerMin, totals.elapsed ?? 0),
      })
    : null;
  const equivalent =
    amount.picks === undefined
      ? describeAmount({ picks })
      : i18n.t('units.metres', { value: formatTenths(picks / loom.picksPerMetre) });

  const isReset = Number(reading) < Number(loom.lastReading);
  const questions = isReset ? [resetQuestion()] : [];
  if (Number(percent) > 100) {
    questions.push({
      title: i18n.t('production.sureTitle'),
      message: i18n.t('production.sureMessage', {
        amount: describeAmount({ picks }),
        code: loom.code,
        percent: formatPercent(percent),
      }),
      confirmLabel: i18n.t('production.sureConfirm'),
    });
  }

  const implied =
    percent !== null && i18n.t('production.implies', { percent: formatPercent(percent) });
  return {
    summary: joinFacts(`${describeAmount(amount)} = ${equivalent}`, implied),
    percent,
    isReset,
    questions,
  };
};
