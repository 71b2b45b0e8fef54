import { omit } from 'es-toolkit';
import { useState } from 'react';

import { readAmount, unitFor } from '@/components/pages/production/amounts';
import { reviewCount } from '@/components/pages/production/reviewCount';
import { useSaveCount } from '@/components/pages/production/useSaveCount';
import { describeError } from '@/services/api/failure';
import type { FloorRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';
import type { CountDraft } from '@/services/storage/savedValues';

import { useRecentTotals } from '../production/useRunTotals';
import { useCountDraft } from './useCountDraft';

// Every loom of a round is counted, also one that wove nothing.
const readCount: typeof readAmount = (unit, typed) =>
  typed === '0' && unit !== 'reading' ? { amount: { picks: 0 } } : readAmount(unit, typed);

/** Walks some looms in order. Each count is saved as it is entered, so none waits on a last step. */
export const useCountRound = (run: FloorRun, looms: LoomView[]) => {
  const { totalsIn } = useRecentTotals();
  const { save, questionSheet } = useSaveCount();
  const { draft, change } = useCountDraft(run);
  const [tappedId, setTappedId] = useState<string>();
  const [problem, setProblem] = useState<string>();
  if (!draft) return null;

  const rows = looms.map((loom) => {
    const unit = unitFor(loom, draft.unit);
    const typed = draft.typed[loom.id] ?? '';
    const totals = totalsIn(loom, run);
    const { amount } = typed ? readCount(unit, typed) : {};
    const review = amount && reviewCount(loom, amount, totals);
    // Someone else may have counted it already.
    const isSaved = draft.savedLoomIds.includes(loom.id) || totals?.isJustCounted === true;
    return { loom, unit, typed, totals, review, isSaved };
  });
  const active =
    rows.find(({ loom }) => loom.id === tappedId) ?? rows.find(({ isSaved }) => !isSaved);

  const choose = (loomId?: string) => {
    setTappedId(loomId);
    setProblem(undefined);
  };

  const saveRow = async (row: (typeof rows)[number]) => {
    const { loom, unit, totals } = row;
    const { amount, problem: unreadable } = readCount(unit, row.typed);
    if (!amount) return setProblem(unreadable);
    if (!(await save({ loom, run, totals, amount }))) return;

    change(({ typed, savedLoomIds }) => ({
      typed: omit(typed, [loom.id]),
      savedLoomIds: [...savedLoomIds, loom.id],
    }));
    choose(rows.slice(rows.indexOf(row) + 1).find(({ isSaved }) => !isSaved)?.loom.id);
  };

  return {
    rows,
    active,
    problem,
    questionSheet,
    choose,
    unit: draft.unit,
    setUnit: (unit: CountDraft['unit']) => change(() => ({ unit })),
    type: (text: string) => {
      setProblem(undefined);
      if (active) change(({ typed }) => ({ typed: { ...typed, [active.loom.id]: text } }));
    },
    saveAndGoOn: () =>
      active && saveRow(active).catch((error: unknown) => setProblem(describeError(error))),
  };
};

export type Round = NonNullable<ReturnType<typeof useCountRound>>;
export type RoundRow = Round['rows'][number];
