import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { LiveMessage } from '@weftwatch/domain/contracts/live';
import { MINUTE, SECOND } from '@weftwatch/domain/time';

import { api, settingsTags } from '../api/api';
import { requestTo } from '../api/requestTo';
import type { Session } from '../api/Session';
import type { AppServices } from '../appServices';
import { predictFloor } from '../floor/predictFloor';
import { selectRuns } from '../floor/selectors';
import type { QueuedWrite, WriteReply } from '../outbox/writes';
import { ticked } from '../redux/clock';
import { floorChanged, reachChanged } from '../redux/connection';
import { writeSent } from '../redux/outbox';
import { alertsArrived, floorFetched, stillCurrent, tilesArrived } from '../redux/snapshot';
import type { AppStore } from '../redux/store';
import type { ServerClock } from '../ServerClock';
import { fetchAlerts } from './fetchAlerts';
import { followPaceFor } from './followPace';
import { LiveSocket } from './LiveSocket';

const POLL_EVERY = 10 * SECOND;

// Even with a good socket: the plan must always reach a week ahead.
const REFETCH_EVERY = 10 * MINUTE;

export interface SyncParts {
  services: AppServices;
  store: AppStore;
  clock: ServerClock;
  session: Session;
}

/** Keeps the snapshot current: by the socket while it is up, and by polling while it is not. */
export class FloorSync {
  private readonly socket: LiveSocket;
  private timer?: ReturnType<typeof setInterval>;
  private followTimer?: ReturnType<typeof setTimeout>;
  private fetching: Promise<void> | null = null;
  private isWanted = false;
  private isClosed = false;
  private fetchedAt = 0;
  /** What the socket said while a fetch was on its way. The fetch may be the older of the two. */
  private heardMeanwhile: LiveMessage[] = [];

  constructor(
    private readonly parts: SyncParts,
    private readonly onReached: () => void,
  ) {
    this.socket = new LiveSocket(parts.services, parts.session, {
      onMessage: (message) => this.handleMessage(message),
      onLost: () => void this.fetch(),
    });
  }

  open() {
    this.timer = setInterval(() => this.tick(), POLL_EVERY);
    this.wake();
  }

  close() {
    this.isClosed = true;
    clearInterval(this.timer);
    clearTimeout(this.followTimer);
    this.socket.close();
  }

  /** For when the app comes to the front, or the network changes. */
  wake() {
    this.parts.store.dispatch(ticked(this.parts.clock.now()));
    this.socket.connect();
    void this.fetch();
  }

  /** Resolves when a fetch that began after this call has ended, well or not. */
  fetch() {
    this.isWanted = true;
    this.fetching ??= this.fetchWhileWanted();
    return this.fetching;
  }

  /** Shows the server's own tiles in place of what the write predicted. */
  takeReply(write: QueuedWrite, { tiles }: WriteReply) {
    const { store } = this.parts;
    const state = store.getState();
    const { snapshot } = state;
    // Whoever used this phone before may work in another factory.
    if (tiles.some(({ factoryId }) => factoryId !== snapshot.plan?.factory.id)) return;

    const { floorStops } = predictFloor(
      snapshot.tiles,
      snapshot.floorStops,
      [write],
      selectRuns(state),
    );
    store.dispatch(writeSent({ id: write.id, tiles, floorStops }));
    store.dispatch(api.util.invalidateTags(['Checks']));
    this.outdateDetails(tiles);
  }

  private get isReached() {
    return this.parts.store.getState().connection.isReached;
  }

  private tick() {
    const now = this.parts.clock.now();
    this.parts.store.dispatch(ticked(now));
    this.followSoon();
    const isLive = this.socket.isReady && this.isReached;
    if (!isLive || Math.abs(now - this.fetchedAt) > REFETCH_EVERY) void this.fetch();
  }

  private async fetchWhileWanted() {
    try {
      while (this.isWanted && !this.isClosed) {
        this.isWanted = false;
        await this.fetchOnce();
      }
    } finally {
      this.fetching = null;
    }
  }

  private async fetchOnce() {
    const { services, session, store, clock } = this.parts;
    const askedAt = services.now();
    this.heardMeanwhile = [];
    const answers = await Promise.all([
      session.send(requestTo('GET /floor')),
      session.send(requestTo('GET /floor/plan')),
      fetchAlerts(session.send, store.getState().snapshot.alertPages),
    ]).catch(() => null);
    if (this.isClosed) return;
    // Some captive portals answer in JSON.
    if (!answers?.[0]?.serverTime) return void store.dispatch(reachChanged(false));

    const [floor, plan, alerts] = answers;
    clock.setFrom(floor.serverTime, askedAt);
    const wasReached = this.isReached;
    this.fetchedAt = clock.now();
    store.dispatch(ticked(this.fetchedAt));
    store.dispatch(floorFetched({ floor, plan, alerts }));
    for (const message of this.heardMeanwhile) this.record(message);
    store.dispatch(reachChanged(true));
    if (!wasReached) this.onReached();
  }

  private record(message: LiveMessage) {
    const { dispatch } = this.parts.store;
    if (message.type === 'looms') dispatch(tilesArrived(message.looms));
    if (message.type === 'alerts') dispatch(alertsArrived(message.alerts));
  }

  private outdateDetails(tiles: Tile[]) {
    const tags = tiles.map(({ id }) => ({ type: 'Loom' as const, id }));
    this.parts.store.dispatch(api.util.invalidateTags(tags));
    this.followSoon();
  }

  private followSoon() {
    if (this.followTimer) return;
    const { store } = this.parts;
    const pace = followPaceFor(Object.keys(store.getState().snapshot.tiles).length);
    this.followTimer = setTimeout(() => {
      this.followTimer = undefined;
      store.dispatch(floorChanged());
    }, pace);
  }

  private handleMessage(message: LiveMessage) {
    const { store, clock } = this.parts;
    const { invalidateTags } = api.util;
    this.record(message);
    if (this.fetching) this.heardMeanwhile.push(message);

    switch (message.type) {
      case 'ready':
      case 'resync':
        store.dispatch(invalidateTags([...settingsTags]));
        void this.fetch();
        break;
      case 'looms':
        this.outdateDetails(message.looms);
        break;
      case 'alerts':
        store.dispatch(invalidateTags(['Alerts']));
        break;
      case 'heartbeat':
        if (this.isReached) store.dispatch(stillCurrent(clock.now()));
    }
  }
}
