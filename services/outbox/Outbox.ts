import type { Write } from '@weftwatch/domain/contracts/fields';
import { Mutex } from 'es-toolkit';

import type { Failure } from '../api/failure';
import type { Send } from '../api/http';
import { Backoff } from '../Backoff';
import { warnNotSaved } from '../storage/savedValues';
import type { savedWrites } from './savedWrites';
import { sendWrite, type Attempt } from './sendWrite';
import { sortQueue } from './sortQueue';
import type { Draft, QueuedWrite } from './writes';

// After this many, a write is set aside so that it cannot jam the queue.
const MOST_CRASHES = 5;

interface OutboxParts {
  disk: ReturnType<typeof savedWrites>;
  send: Send;
  onChange(writes: QueuedWrite[]): void;
  onAttempt(write: QueuedWrite, attempt: Attempt): void;
  /** Sending has stopped: nothing is waiting any more, or the rest must wait for another try. */
  onPause(isAnyWaiting: boolean): void;
}

/** The one path of one member's writes from the floor: to disk, to the screen, then to the server. */
export class Outbox {
  private writes: QueuedWrite[] = [];
  private lastPosition = 0;
  private isSending = false;
  private isClosed = false;
  private readonly sentIds: string[] = [];
  private readonly crashes = new Map<string, number>();
  private readonly backoff = new Backoff();
  private readonly saving = new Mutex();

  constructor(private readonly parts: OutboxParts) {}

  async open() {
    const saved = await this.parts.disk.read();
    this.lastPosition = Math.max(
      0,
      ...saved.map((write) => write.refusal?.queueEnd ?? write.position),
    );
    this.show(saved);
  }

  /** What is still unsent stays on disk for its author. */
  close() {
    this.isClosed = true;
    this.backoff.reset();
    this.forgetSent();
  }

  /** Takes sent writes off the disk. Until then a restart sends them again, which is safe. */
  forgetSent() {
    if (this.sentIds.length > 0) this.parts.disk.remove(this.sentIds.splice(0)).catch(warnNotSaved);
  }

  /** Resolves once the disk has the write. With a refused write's id, it takes that one's place. */
  async put(write: Draft & Required<Write>) {
    // In turn, or a slow save could let a later write be sent first.
    await this.saving.acquire();
    try {
      const position =
        this.writes.find(({ id }) => id === write.id)?.position ?? ++this.lastPosition;
      const queued = { ...write, position, refusal: undefined };
      await this.parts.disk.save(queued);
      this.crashes.delete(write.id);
      this.show([...this.without([write.id]), queued]);
    } finally {
      this.saving.release();
    }
    void this.drain();
  }

  /** The writes that act on its record go with it. */
  async discard(id: string) {
    const dependants = this.writes.filter((write) => write.targetId === id);
    const ids = [id, ...dependants.map((write) => write.id)];
    await this.parts.disk.remove(ids);
    this.show(this.without(ids));
    void this.drain();
  }

  /** Sends what is waiting, in order, until nothing is or the server cannot be reached. */
  async drain() {
    if (this.isSending || !this.next()) return;
    this.isSending = true;
    try {
      for (let write = this.next(); write; write = this.next()) {
        if (!(await this.settle(write))) break;
        this.backoff.reset();
      }
    } finally {
      this.isSending = false;
      if (this.next()) this.backoff.schedule(() => void this.drain());
    }
    if (this.isClosed) this.forgetSent();
    else this.parts.onPause(this.next() !== undefined);
  }

  private next() {
    return this.isClosed ? undefined : sortQueue(this.writes).waiting[0];
  }

  /** Tries one write, and says whether the queue can move on. */
  private async settle(write: QueuedWrite) {
    const attempt = this.afterCrashes(write, await sendWrite(this.parts.send, write));
    if (attempt.outcome === 'sent') this.sentIds.push(write.id);
    if (this.isClosed) return false;

    this.parts.onAttempt(write, attempt);
    if (attempt.outcome === 'sent') this.show(this.without([write.id]));
    if (attempt.outcome === 'refused') await this.setAside(write, attempt.failure);
    return attempt.outcome !== 'waiting';
  }

  private afterCrashes(write: QueuedWrite, attempt: Attempt): Attempt {
    if (attempt.outcome !== 'crashed') return attempt;
    const crashes = (this.crashes.get(write.id) ?? 0) + 1;
    this.crashes.set(write.id, crashes);
    return crashes < MOST_CRASHES ? { outcome: 'waiting' } : { ...attempt, outcome: 'refused' };
  }

  private async setAside(write: QueuedWrite, failure: Failure) {
    const refused = { ...write, refusal: { ...failure, queueEnd: this.lastPosition } };
    this.show([...this.without([write.id]), refused]);
    // If this fails, the write is sent and refused again after a restart.
    await this.parts.disk.save(refused).catch(warnNotSaved);
  }

  private without(ids: string[]) {
    return this.writes.filter((write) => !ids.includes(write.id));
  }

  private show(writes: QueuedWrite[]) {
    this.writes = writes.sort((a, b) => a.position - b.position);
    if (!this.isClosed) this.parts.onChange(this.writes);
  }
}
