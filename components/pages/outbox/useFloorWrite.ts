import { useEffect, useRef } from 'react';
import uuid from 'react-native-uuid';

import { toastError } from '@/components/layout/toastError';
import { ApiError, type Failure } from '@/services/api/failure';
import type { Draft, QueuedWrite } from '@/services/outbox/writes';
import { useRuntime } from '@/services/useRuntime';

export class WriteRefused extends ApiError {
  constructor(
    readonly writeId: string,
    failure: Failure,
  ) {
    super(failure);
  }
}

/** Where a form's latest write is. A refused one stays in the outbox until it is replaced. */
type FormWrite =
  { state: 'none' } | { state: 'sending'; id: string } | { state: 'refused'; id: string };

/**
 * A write made in a form, or the edit of a `queued` one. It resolves once the write is safe.
 * It rejects if the disk fails, or the server refuses while the form is still waiting.
 */
export const useFloorWrite = (queued?: QueuedWrite) => {
  const runtime = useRuntime();
  const latest = useRef<FormWrite>({ state: 'none' });

  const isEdit = queued !== undefined;

  useEffect(
    () => () => {
      const write = latest.current;
      if (write.state === 'sending') runtime.outcomes.stopWaitingFor(write.id);
      if (write.state !== 'refused' || isEdit) return;

      // Its author read the refusal and closed the form. If the device switched them out, it stays.
      const stored = runtime.store.getState().outbox.find(({ id }) => id === write.id);
      if (stored?.refusal && stored.author.userId === runtime.account.member?.userId) {
        runtime.outbox.discard(write.id).catch(toastError);
      }
    },
    [runtime, isEdit],
  );

  return async (draft: Draft, at = queued?.at ?? runtime.clock.stamp()) => {
    const previous = latest.current;
    // A second try takes the place of the refused first, or both could end up counted.
    const id = queued?.id ?? (previous.state === 'refused' ? previous.id : uuid.v4());
    latest.current = { state: 'sending', id };

    const answer = runtime.outcomes.waitFor(id, draft.kind);
    try {
      await runtime.outbox.put({ ...draft, id, at });
    } catch (diskError) {
      latest.current = previous;
      runtime.outcomes.stopWaitingFor(id);
      throw diskError;
    }
    if (!runtime.store.getState().connection.isReached) runtime.outcomes.stopWaitingFor(id);

    const attempt = await answer;
    if (attempt.outcome === 'refused') {
      latest.current = { state: 'refused', id };
      throw new WriteRefused(id, attempt.failure);
    }
    latest.current = { state: 'none' };
    return attempt;
  };
};
