import { failureOf, type Failure } from '../api/failure';
import type { Send } from '../api/http';
import { requestTo } from '../api/requestTo';
import { requestFor, type QueuedWrite, type WriteReply } from './writes';

export type Attempt =
  | { outcome: 'sent'; result: WriteReply }
  | { outcome: 'refused'; failure: Failure }
  /** The server is well, yet failed on this write. */
  | { outcome: 'crashed'; failure: Failure }
  | { outcome: 'waiting' };

const WORTH_ANOTHER_TRY = [401, 408, 429];

export const isHealthy = (send: Send) =>
  send(requestTo('GET /health')).then(
    () => true,
    () => false,
  );

/** Tries a write once, and says what became of it. */
export const sendWrite = async (send: Send, write: QueuedWrite): Promise<Attempt> => {
  try {
    const result = await send<WriteReply | null>(requestFor(write));
    // Only the record coming back proves that it was our server that answered.
    const isStored = result !== null && [write.id, write.targetId ?? write.id].includes(result.id);
    return isStored ? { outcome: 'sent', result } : { outcome: 'waiting' };
  } catch (error) {
    const failure = failureOf(error);
    if (failure?.status === 500 && (await isHealthy(send))) return { outcome: 'crashed', failure };
    const isRefusal = failure && failure.status >= 400 && failure.status < 500;
    return isRefusal && !WORTH_ANOTHER_TRY.includes(failure.status)
      ? { outcome: 'refused', failure }
      : { outcome: 'waiting' };
  }
};
