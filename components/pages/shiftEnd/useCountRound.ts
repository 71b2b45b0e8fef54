import { MINUTE } from '@weftwatch/domain/time';
import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAmount, readAmount, unitFor } from '@/components/pages/production/amounts';
import { reviewCount } from '@/components/pages/production/reviewCount';
import { useRecentStandings } from '@/components/pages/production/standings';
import { useSaveCount } from '@/components/pages/production/useSaveCount';
import { describeError } from '@/services/api/failure';
import type { FloorRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';
import { useNow } from '@/services/redux/hooks';
import type { CountDraft } from '@/services/storage/savedValues';

import { useCountDraft } from './useCountDraft';

// A second count this soon after the last is more likely the same one again.
const JUST_NOW = 15 * MINUTE;

/** Walks some looms in order. Each count is saved as it is entered, so none waits on a last step. */
export const useCountRound = (run: FloorRun, looms: LoomView[]) => {
  const { t } = useTranslation();
  const { standingIn } = useRecentStandings();
  const { save, ask, questionSheet } = useSaveCount();
  const { draft, change } = useCountDraft(run);
  const now = useNow();
  const [tappedId, setTappedId] = useState<string>();
  const [problem, setProblem] = useState<string>();
  if (!draft) return null;

  const rows = looms.map((loom) => {
    const unit = unitFor(loom, draft.unit);
    const typed = draft.typed[loom.id] ?? '';
    const standing = standingIn(loom, run);
    const { amount } = typed ? readAmount(unit, typed) : {};
    const review = amount && reviewCount(loom, amount, standing);
    return { loom, unit, typed, standing, review, isSaved: draft.savedLoomIds.includes(loom.id) };
  });
  const active =
    rows.find(({ loom }) => loom.id === tappedId) ?? rows.find(({ isSaved }) => !isSaved);

  const choose = (loomId?: string) => {
    setTappedId(loomId);
    setProblem(undefined);
  };

  const saveRow = async (row: (typeof rows)[number]) => {
    const { loom, unit, standing } = row;
    const { amount, problem: unreadable } = readAmount(unit, row.typed);
    if (!amount) return setProblem(unreadable);

    const lastCountAt = standing?.lastCountAt ? Date.parse(standing.lastCountAt) : 0;
    if (unit !== 'reading' && lastCountAt > Math.min(now, run.endAt) - JUST_NOW) {
      const message = t('shiftEnd.againMessage', {
        code: loom.code,
        amount: describeAmount({ picks: standing?.picks }),
      });
      if (
        !(await ask({
          title: t('shiftEnd.againTitle'),
          message,
          confirmLabel: t('shiftEnd.againConfirm'),
        }))
      )
        return;
    }
    if (!(await save({ loom, run, standing, amount }))) return;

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
