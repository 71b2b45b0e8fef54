import type { Write } from '@weftwatch/domain/contracts/fields';
import { SECOND, toIso } from '@weftwatch/domain/time';
import { Mutex } from 'es-toolkit';

import type { Failure } from '../api/failure';
import type { Send } from '../api/http';
import { Backoff } from '../Backoff';
import { warnNotSaved } from '../storage/savedValues';
import type { savedWrites } from './savedWrites';
import { isHealthy, sendWrite, type Attempt } from './sendWrite';
import { sortQueue } from './sortQueue';
import type { Author, Draft, QueuedWrite } from './writes';

// After this many, a write is set aside so that it cannot jam the queue.
const MOST_CRASHES = 5;

const STALLED_AFTER = 3 * SECOND;

interface OutboxParts {
  disk: ReturnType<typeof savedWrites>;
  /** Whoever is using the phone. */
  author(): Author;
  /** Sends in someone's name, if the phone has a session of theirs. */
  senderFor(userId: string): Send | undefined;
  /** Whether the server answered when it was last asked for anything. */
  isReached(): boolean;
  onChange(writes: QueuedWrite[]): void;
  /** Writes have begun or ceased to get no answer. */
  onStall(isStalled: boolean): void;
  onAttempt(write: QueuedWrite, attempt: Attempt): void;
  /** Sending has stopped: nothing is waiting any more, or the rest must wait for another try. */
  onPause(isAnyWaiting: boolean): void;
}

/**
 * The one path of every write from the floor: to disk, to the screen, then to the server.
 * All who use the phone share one queue, since one of them may end the stop that another began.
 */
export class Outbox {
  private writes: QueuedWrite[] = [];
  private lastPosition = 0;
  private isSending = false;
  private isClosed = false;
  private heldId: string | null = null;
  private readonly sent: QueuedWrite[] = [];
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

  /** Call it whenever the phone gains or loses a session. */
  resume() {
    this.isClosed = false;
    this.show(this.writes);
    void this.drain();
  }

  /** What is still unsent stays on disk. */
  close() {
    this.isClosed = true;
    this.backoff.reset();
    this.forgetSent();
  }

  /** Takes sent writes off the disk. Until then a restart sends them again, which is safe. */
  forgetSent() {
    if (this.sent.length > 0) this.parts.disk.remove(this.sent.splice(0)).catch(warnNotSaved);
  }

  /** Resolves once the disk has the write. With a queued write's id, it takes that one's place and author. */
  async put(write: Draft & Required<Write>) {
    const author = this.writes.find(({ id }) => id === write.id)?.author ?? this.parts.author();
    // In turn, or a slow save could let a later write be sent first.
    await this.saving.acquire();
    try {
      const position =
        this.writes.find(({ id }) => id === write.id)?.position ?? ++this.lastPosition;
      const mustWait = !this.parts.isReached() || this.without([write.id]).length > 0;
      await this.store({
        ...write,
        author,
        position,
        refusal: undefined,
        needsSignIn: undefined,
        isUnsent: mustWait,
      });
      this.crashes.delete(write.id);
    } finally {
      this.saving.release();
    }
    void this.drain();
  }

  /** The writes that act on its record go with it. */
  async discard(id: string) {
    const writes = this.withDependants(id);
    await this.parts.disk.remove(writes);
    this.show(this.without(writes.map((write) => write.id)));
    void this.drain();
  }

  /** Moves a write from a fast clock, and those that act on its record, so that the last is at `now`. */
  async moveBackTo(now: number, id: string) {
    const writes = this.withDependants(id);
    const lead = Math.max(...writes.map(({ at }) => Date.parse(at))) - now;
    for (const write of writes)
      await this.store({ ...write, at: toIso(Date.parse(write.at) - lead) });
  }

  /** Keeps a write from being sent while its author has it open. Returns how to let it go. */
  hold(id: string) {
    this.heldId = id;
    return () => {
      this.heldId = null;
      void this.drain();
    };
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
    const [first] = sortQueue(this.markedWrites()).waiting;
    return this.isClosed || first?.id === this.heldId ? undefined : first;
  }

  /** Tries one write, and says whether the queue can move on. */
  private async settle(write: QueuedWrite) {
    const stall = setTimeout(() => this.parts.onStall(true), STALLED_AFTER);
    const attempt = this.afterCrashes(write, await this.send(write));
    clearTimeout(stall);
    this.parts.onStall(attempt.outcome === 'waiting');
    if (attempt.outcome === 'sent') this.sent.push(write);
    if (this.isClosed) return false;

    this.parts.onAttempt(write, attempt);
    if (attempt.outcome === 'sent') this.show(this.without([write.id]));
    if (attempt.outcome === 'refused') await this.setAside(write, attempt.failure);
    return attempt.outcome !== 'waiting';
  }

  /** Once tried, a write can no longer be edited, so it is not tried while there is no connection. */
  private async send(write: QueuedWrite): Promise<Attempt> {
    const { senderFor, isReached, disk } = this.parts;
    const send = senderFor(write.author.userId);
    if (!send) return { outcome: 'waiting' };
    if (write.isUnsent) {
      const isWorthTrying = isReached() || (await isHealthy(send));
      // Its author may have opened or changed it meanwhile.
      if (!isWorthTrying || this.next() !== write) return { outcome: 'waiting' };
      const tried = { ...write, isUnsent: false };
      this.showInPlace(tried);
      await disk.save(tried).catch(warnNotSaved);
    }
    return sendWrite(send, write);
  }

  private async store(write: QueuedWrite) {
    await this.parts.disk.save(write);
    this.showInPlace(write);
  }

  private showInPlace(write: QueuedWrite) {
    this.show([...this.without([write.id]), write]);
  }

  private withDependants(id: string) {
    return this.writes.filter((write) => write.id === id || write.targetId === id);
  }

  private afterCrashes(write: QueuedWrite, attempt: Attempt): Attempt {
    if (attempt.outcome !== 'crashed') return attempt;
    const crashes = (this.crashes.get(write.id) ?? 0) + 1;
    this.crashes.set(write.id, crashes);
    return crashes < MOST_CRASHES ? { outcome: 'waiting' } : { ...attempt, outcome: 'refused' };
  }

  private async setAside(write: QueuedWrite, failure: Failure) {
    const refused = { ...write, refusal: { ...failure, queueEnd: this.lastPosition } };
    this.showInPlace(refused);
    // If this fails, the write is sent and refused again after a restart.
    await this.parts.disk.save(refused).catch(warnNotSaved);
  }

  private markedWrites() {
    return this.writes.map((write) =>
      this.parts.senderFor(write.author.userId) ? write : { ...write, needsSignIn: true },
    );
  }

  private without(ids: string[]) {
    return this.writes.filter((write) => !ids.includes(write.id));
  }

  private show(writes: QueuedWrite[]) {
    this.writes = writes.sort((a, b) => a.position - b.position);
    if (!this.isClosed) this.parts.onChange(this.markedWrites());
  }
}
