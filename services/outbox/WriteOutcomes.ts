import { SECOND } from '@weftwatch/domain/time';

import type { Failure } from '../api/failure';
import type { Attempt } from './sendWrite';
import type { QueuedWrite } from './writes';

// A write is already safe on disk, so nobody waits long, unless its answer has something to show.
const patienceFor = (kind: QueuedWrite['kind']) => (kind === 'stopFloor' ? 15 : 1.5) * SECOND;

type RefusalListener = (write: QueuedWrite, failure: Failure) => void;

/** Takes news of a write to the sheet that is waiting for it, or else a refusal to a toast. */
export class WriteOutcomes {
  private readonly awaited = new Map<string, (attempt: Attempt) => void>();
  private readonly listeners = new Set<RefusalListener>();

  /** Call it before the write is queued. It resolves to "waiting" if no answer comes soon. */
  waitFor(id: string, kind: QueuedWrite['kind']) {
    return new Promise<Attempt>((resolve) => {
      const timer = setTimeout(() => this.stopWaitingFor(id), patienceFor(kind));
      this.awaited.set(id, (attempt) => {
        clearTimeout(timer);
        this.awaited.delete(id);
        resolve(attempt);
      });
    });
  }

  stopWaitingFor(id: string) {
    this.awaited.get(id)?.({ outcome: 'waiting' });
  }

  onUnawaitedRefusal(listener: RefusalListener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  readonly report = (write: QueuedWrite, attempt: Attempt) => {
    const settle = this.awaited.get(write.id);
    if (attempt.outcome === 'waiting') {
      // Every write behind this one must wait too.
      for (const id of [...this.awaited.keys()]) this.stopWaitingFor(id);
    } else if (settle) {
      settle(attempt);
    } else if (attempt.outcome === 'refused') {
      for (const listener of this.listeners) listener(write, attempt.failure);
    }
  };
}
