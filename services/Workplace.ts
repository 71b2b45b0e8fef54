import type { Member } from '@weftwatch/domain/contracts/members';
import { SECOND } from '@weftwatch/domain/time';
import { throttle } from 'es-toolkit';

import { api } from './api/api';
import { applyWrite } from './floor/applyWrite';
import { selectQueue, selectRuns } from './floor/selectors';
import { FloorSync, type SyncParts } from './live/FloorSync';
import { Outbox } from './outbox/Outbox';
import { savedWrites } from './outbox/savedWrites';
import type { Attempt } from './outbox/sendWrite';
import type { QueuedWrite } from './outbox/writes';
import { reachChanged } from './redux/connection';
import { outboxChanged } from './redux/outbox';
import { snapshotRestored, tilesArrived, type Snapshot } from './redux/snapshot';
import { readSnapshot, saveSnapshot } from './storage/savedSnapshot';
import { warnNotSaved } from './storage/savedValues';

const SAVE_EVERY = 20 * SECOND;

export type AttemptListener = (write: QueuedWrite, attempt: Attempt) => void;

/** What runs while one member is signed in: their outbox, and their copy of the floor. */
export class Workplace {
  readonly outbox: Outbox;
  readonly sync: FloorSync;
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
      onChange: (writes) => store.dispatch(outboxChanged(writes)),
      onAttempt: (write, attempt) => {
        this.follow(write, attempt);
        onAttempt(write, attempt);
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
    store.dispatch(snapshotRestored(this.saved));
    await this.outbox.open();

    this.stopWatching = store.subscribe(() => {
      if (this.isUnsaved) this.saveSoon();
    });
    this.sync.open();
    void this.outbox.drain();
  }

  wake() {
    this.sync.wake();
    void this.outbox.drain();
  }

  close() {
    const { dispatch } = this.parts.store;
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
  }

  private get isUnsaved() {
    const { snapshot } = this.parts.store.getState();
    return snapshot.plan !== null && snapshot !== this.saved;
  }

  /** A sent write stays on its tile until the server's own figures replace it. */
  private follow(write: QueuedWrite, { outcome }: Attempt) {
    const { store } = this.parts;
    const state = store.getState();
    const tile = write.loomId && state.snapshot.tiles[write.loomId];
    if (outcome === 'sent' && tile) {
      store.dispatch(
        tilesArrived([{ ...applyWrite(tile, write, selectRuns(state)), isGuess: true }]),
      );
      store.dispatch(api.util.invalidateTags([{ type: 'Loom', id: tile.id }]));
    }

    // After the last write, this brings the true figures. After a failure, it finds us offline.
    const isLast = write.id === selectQueue(state).waiting.at(-1)?.id;
    if (outcome === 'waiting' ? state.connection.isReached : isLast)
      void this.sync.fetch().then(() => this.save());
  }
}
