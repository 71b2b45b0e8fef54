import type { Member } from '@weftwatch/domain/contracts/members';
import { SECOND } from '@weftwatch/domain/time';
import { throttle } from 'es-toolkit';

import { api } from './api/api';
import { FloorSync, type SyncParts } from './live/FloorSync';
import { Outbox } from './outbox/Outbox';
import { savedWrites } from './outbox/savedWrites';
import type { Attempt } from './outbox/sendWrite';
import type { QueuedWrite } from './outbox/writes';
import { reachChanged, stallChanged } from './redux/connection';
import { outboxChanged } from './redux/outbox';
import { snapshotRestored, type Snapshot } from './redux/snapshot';
import { readSnapshot, saveSnapshot } from './storage/savedSnapshot';
import { warnNotSaved } from './storage/savedValues';

const SAVE_EVERY = 20 * SECOND;

type AttemptListener = (write: QueuedWrite, attempt: Attempt) => void;

/** What runs while one member is signed in: their outbox, and their copy of the floor. */
export class MemberRuntime {
  readonly outbox: Outbox;
  readonly sync: FloorSync;
  private phase: 'opening' | 'open' | 'closed' = 'opening';
  private saved: Snapshot | null = null;
  private stopWatching?: () => void;
  private readonly saveSoon = throttle(() => this.save(), SAVE_EVERY);

  constructor(
    readonly parts: SyncParts,
    private readonly member: Member,
    onAttempt: AttemptListener,
  ) {
    const { services, store, session } = parts;
    this.outbox = new Outbox({
      disk: savedWrites(services.storage, member.userId),
      send: session.send,
      isReached: () => store.getState().connection.isReached === true,
      onStall: (isStalled) => store.dispatch(stallChanged(isStalled)),
      onChange: (writes) => store.dispatch(outboxChanged(writes)),
      onAttempt: (write, attempt) => {
        if (attempt.outcome === 'sent') this.sync.takeReply(write, attempt.result);
        onAttempt(write, attempt);
      },
      onPause: (isAnyWaiting) => {
        this.save();
        // If sending went otherwise than the banner says, a fetch finds out which is right.
        const wentThrough = !isAnyWaiting;
        if (wentThrough !== Boolean(store.getState().connection.isReached)) void this.sync.fetch();
      },
    });
    this.sync = new FloorSync(parts, () => {
      store.dispatch(api.internalActions.onOnline());
      void this.outbox.drain();
    });
  }

  async open() {
    const { services, store } = this.parts;
    // A snapshot that cannot be read is fetched again.
    this.saved = await readSnapshot(services.storage, this.member).catch(() => null);
    if (this.isClosed) return;
    store.dispatch(snapshotRestored(this.saved));
    await this.outbox.open();
    if (this.isClosed) return;

    this.phase = 'open';
    this.stopWatching = store.subscribe(() => {
      if (this.isUnsaved) this.saveSoon();
    });
    this.sync.open();
    void this.outbox.drain();
  }

  wake() {
    if (this.phase !== 'open') return;
    this.sync.wake();
    void this.outbox.drain();
  }

  close() {
    const { dispatch } = this.parts.store;
    this.phase = 'closed';
    this.stopWatching?.();
    this.saveSoon.cancel();
    this.sync.close();
    this.outbox.close();
    dispatch(snapshotRestored(null));
    dispatch(outboxChanged([]));
    dispatch(reachChanged(null));
    dispatch(api.util.resetApiState());
  }

  save() {
    if (!this.isUnsaved) return;
    this.saved = this.parts.store.getState().snapshot;
    saveSnapshot(this.parts.services.storage, this.member, this.saved).catch(warnNotSaved);
    // Not sooner, or a phone that died would come back with a count in neither place.
    this.outbox.forgetSent();
  }

  private get isClosed() {
    return this.phase === 'closed';
  }

  private get isUnsaved() {
    const { snapshot } = this.parts.store.getState();
    return snapshot.plan !== null && snapshot !== this.saved;
  }
}
