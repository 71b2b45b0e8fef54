import type { Member } from '@weftwatch/domain/contracts/members';
import { SECOND } from '@weftwatch/domain/time';
import { throttle } from 'es-toolkit';

import { api } from './api/api';
import { FloorSync, type SyncParts } from './live/FloorSync';
import { Outbox } from './outbox/Outbox';
import { reachChanged } from './redux/connection';
import { snapshotRestored, type Snapshot } from './redux/snapshot';
import { readSnapshot, saveSnapshot } from './storage/savedSnapshot';
import { warnNotSaved } from './storage/savedValues';

const SAVE_EVERY = 20 * SECOND;

/** One member's copy of the floor: kept current, and kept on disk. */
export class MemberRuntime {
  readonly sync: FloorSync;
  private phase: 'opening' | 'open' | 'closed' = 'opening';
  private saved: Snapshot | null = null;
  private stopWatching?: () => void;
  private readonly saveSoon = throttle(() => this.save(), SAVE_EVERY);

  constructor(
    readonly parts: SyncParts,
    private readonly member: Member,
    private readonly outbox: Outbox,
  ) {
    this.sync = new FloorSync(parts, () => {
      parts.store.dispatch(api.internalActions.onOnline());
      void this.outbox.drain();
    });
  }

  async open() {
    const { services, store } = this.parts;
    // A snapshot that cannot be read is fetched again.
    this.saved = await readSnapshot(services.storage, this.member).catch(() => null);
    if (this.isClosed) return;
    store.dispatch(snapshotRestored(this.saved));

    this.phase = 'open';
    this.stopWatching = store.subscribe(() => {
      if (this.isUnsaved) this.saveSoon();
    });
    this.sync.open();
  }

  wake() {
    if (this.phase === 'open') this.sync.wake();
  }

  afterSending({ wentThrough }: { wentThrough: boolean }) {
    this.save();
    // If sending and the banner disagree about the connection, a fetch settles it.
    if (wentThrough !== Boolean(this.parts.store.getState().connection.isReached))
      void this.sync.fetch();
  }

  close() {
    const { dispatch } = this.parts.store;
    this.phase = 'closed';
    this.stopWatching?.();
    this.saveSoon.cancel();
    this.sync.close();
    dispatch(snapshotRestored(null));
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
