import uuid from 'react-native-uuid';

import { toastError } from '@/components/layout/toastError';
import type { Draft } from '@/services/outbox/writes';
import { useRuntime } from '@/services/useRuntime';

/** A write that nobody waits for. It resolves once it is on disk, and a refusal goes to "Not sent". */
export const useQueueWrite = () => {
  const runtime = useRuntime();
  return (draft: Draft) =>
    runtime.outbox.put({ ...draft, id: uuid.v4(), at: runtime.clock.stamp() });
};

/** The same for one tap, which has no place to show that the disk failed. */
export const useQuickWrite = () => {
  const queue = useQueueWrite();
  return (draft: Draft) => queue(draft).catch(toastError);
};
