import { useEffect, useState } from 'react';

import { runKey, type FloorRun } from '@/services/floor/runs';
import { useMember } from '@/services/redux/hooks';
import {
  readValue,
  saveValue,
  warnNotSaved,
  type CountDraft,
} from '@/services/storage/savedValues';
import { useRuntime } from '@/services/useRuntime';

/** A member's half-filled sheet for one run. It is kept on disk, and is `undefined` until read. */
export const useCountDraft = (run: FloorRun) => {
  const { storage } = useRuntime().services;
  const key = `${useMember()?.userId} ${runKey(run)}`;
  const [drafts, setDrafts] = useState<Record<string, CountDraft>>();

  useEffect(() => {
    readValue(storage, 'countRounds').then(
      (saved) => setDrafts(saved ?? {}),
      () => setDrafts({}),
    );
  }, [storage]);

  useEffect(() => {
    if (drafts) saveValue(storage, 'countRounds', drafts).catch(warnNotSaved);
  }, [storage, drafts]);

  const blank: CountDraft = { runEndAt: run.endAt, unit: 'picks', entries: {} };
  const change = (changed: (draft: CountDraft) => Partial<CountDraft>) =>
    setDrafts((all = {}) => {
      const draft = all[key] ?? blank;
      const stillOpen = Object.entries(all).filter(([, other]) => other.runEndAt >= run.startAt);
      return { ...Object.fromEntries(stillOpen), [key]: { ...draft, ...changed(draft) } };
    });

  return { draft: drafts && (drafts[key] ?? blank), change };
};
