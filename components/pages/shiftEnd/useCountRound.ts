import { isClosingTime } from '@weftwatch/domain/counts';
import { omit } from 'es-toolkit';
import { useState } from 'react';

import { useQueueWrite } from '@/components/pages/outbox/useQueueWrite';
import { describeError } from '@/services/api/describeError';
import { NO_COUNT } from '@/services/floor/advanceTile';
import { isCountFor } from '@/services/floor/predictCounts';
import type { FloorRun } from '@/services/floor/runs';
import { selectQueue, type LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useAppSelector, useMember, useNow } from '@/services/redux/hooks';
import type { CountDraft } from '@/services/storage/savedValues';

import { amountSchemas, blankFor, fieldsOf, nextFieldOf, type Typed } from '../production/amounts';
import { basisFromTile, hasClosingCount, unitsFor, wasJustCounted } from '../production/countBasis';
import { reviewCount } from '../production/reviewCount';
import { useConfirmCount } from '../production/useConfirmCount';
import { useCountDraft } from './useCountDraft';

/** Walks some looms in order. Each count is queued as it is entered, and none waits for the server. */
export const useCountRound = (run: FloorRun, looms: LoomView[]) => {
  const { countIn } = useAccess();
  const { confirm, questionSheet } = useConfirmCount();
  const queue = useQueueWrite();
  const { draft, change } = useCountDraft(run);
  const { stuck } = useAppSelector(selectQueue);
  const author = useMember();
  const now = useNow();
  const [openedAt] = useState(now);
  const [place, setPlace] = useState<{ loomId?: string; field?: keyof Typed }>({});
  const [problem, setProblem] = useState<string>();
  if (!draft) return null;

  const rows = looms.map((loom) => {
    const basis = basisFromTile(loom, run, countIn(loom, run) ?? NO_COUNT, {
      author,
      madeAt: Date.parse(loom.asOf),
    });
    const [usualUnit = 'picks'] = unitsFor(loom, basis);
    const unit = usualUnit === 'picks' ? draft.unit : usualUnit;
    const entry = draft.entries[loom.id];
    const typed = { ...blankFor(loom), ...entry?.typed };
    const amount = entry && amountSchemas[unit].safeParse(typed).data;
    const isClosed = hasClosingCount(run, basis);
    return {
      loom,
      basis,
      unit,
      typed,
      isClosed,
      // In the middle of a run, the round passes over the looms that were counted just now.
      isDone: isClosingTime(run, now) ? isClosed : wasJustCounted(basis, openedAt),
      seenPicks: entry?.seenPicks ?? basis.picks,
      review: amount && reviewCount(loom, amount, basis),
      refused: stuck.find((write) => isCountFor(write, loom.id, run)),
    };
  });
  type Row = (typeof rows)[number];

  const isLeft = ({ isDone, refused }: Row) => !isDone && !refused;
  const active = rows.find(({ loom }) => loom.id === place.loomId) ?? rows.find(isLeft);
  const fields = fieldsOf(active?.unit ?? 'picks');
  const field = fields.find((name) => name === place.field) ?? fields[0] ?? 'amount';
  const nextField = active && nextFieldOf(active.unit, active.typed, field);

  const moveTo = (loomId?: string, toField?: keyof Typed) => {
    setPlace({ loomId, field: toField });
    setProblem(undefined);
  };

  const save = async (row: Row) => {
    const { data: amount, error } = amountSchemas[row.unit].safeParse(row.typed);
    if (error) return setProblem(error.issues[0]?.message);
    try {
      const write = await confirm({ ...row, run, amount });
      if (!write) return;
      // It moves on at once, so that the next number's first digit goes to the next loom.
      moveTo(rows.slice(rows.indexOf(row) + 1).find(isLeft)?.loom.id);
      await queue(write);
      change(({ entries }) => ({ entries: omit(entries, [row.loom.id]) }));
    } catch (failed) {
      moveTo(row.loom.id);
      setProblem(describeError(failed));
    }
  };

  const type = (text: string) => {
    if (!active) return;
    const { loom, typed, seenPicks } = active;
    // Once typing has begun, someone else's count must not move the round to another loom.
    moveTo(loom.id, field);
    change(({ entries }) => ({
      entries: { ...entries, [loom.id]: { typed: { ...typed, [field]: text }, seenPicks } },
    }));
  };

  return {
    rows,
    active,
    field,
    nextField,
    problem,
    questionSheet,
    moveTo,
    type,
    unit: draft.unit,
    setUnit: (unit: CountDraft['unit']) => change(() => ({ unit })),
    goOn: () => active && (nextField ? moveTo(active.loom.id, nextField) : save(active)),
  };
};

export type Round = NonNullable<ReturnType<typeof useCountRound>>;
export type RoundRow = Round['rows'][number];
