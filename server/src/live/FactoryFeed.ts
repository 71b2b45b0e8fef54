import type { LiveMessage } from '@weftwatch/domain/contracts/live';
import { canSupervise } from '@weftwatch/domain/permissions';
import { SECOND } from '@weftwatch/domain/time';
import { clamp, groupBy, partition } from 'es-toolkit';

import { loadAlerts } from '../alerts/listAlerts';
import { loadOwnLooms } from '../assignments/loadHoldings';
import type { Scope } from '../db/scope';
import { loadTiles } from '../floor/loadTiles';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { sendTo, type LiveClient } from './client';

const COUNTED_TILES_PER_SECOND = 100;

/** Counts go out every few seconds, and less often on a floor so large that they would flood. */
const pauseAfter = (tiles: number) => clamp(tiles / COUNTED_TILES_PER_SECOND, 3, 30) * SECOND;

const takeAll = (ids: Set<string>) => {
  const taken = [...ids];
  ids.clear();
  return taken;
};

/** Turns one factory's notices into messages for its sockets on this server. */
export class FactoryFeed {
  readonly clients = new Set<LiveClient>();
  private readonly changed = {
    looms: new Set<string>(),
    counts: new Set<string>(),
    alerts: new Set<string>(),
  };
  private readonly busy = { looms: false, counts: false, alerts: false };

  constructor(
    private readonly services: Services,
    private readonly factoryId: string,
  ) {}

  /** Whatever changes while a message is being made joins the next one. */
  async note(topic: keyof FactoryFeed['changed'], ids: string[]) {
    const changed = this.changed[topic];
    for (const id of ids) changed.add(id);
    if (this.busy[topic]) return;

    this.busy[topic] = true;
    try {
      while (changed.size > 0 && this.clients.size > 0) {
        const due = takeAll(changed);
        const scope = await readFactory(this.services, { factoryId: this.factoryId });
        await this.senders[topic](scope, due);
      }
    } catch (error) {
      this.services.log.error({ err: error }, 'Live update failed');
      sendTo(this.clients, { type: 'resync' });
    } finally {
      this.busy[topic] = false;
    }
  }

  private readonly senders = {
    looms: async (scope: Scope, ids: string[]) => {
      sendTo(this.clients, { type: 'looms', looms: await this.tilesOf(scope, ids) });
    },
    counts: async (scope: Scope, ids: string[]) => {
      const tiles = await this.tilesOf(scope, ids);
      await this.sendByLoom(
        scope,
        tiles,
        ({ id }) => id,
        (looms) => ({ type: 'looms', looms }),
      );
      await new Promise((resolve) => setTimeout(resolve, pauseAfter(ids.length)).unref());
    },
    alerts: async (scope: Scope, ids: string[]) => {
      const changed = await loadAlerts(scope, this.factoryId, ids);
      await this.sendByLoom(
        scope,
        changed,
        ({ loomId }) => loomId,
        (alerts) => ({ type: 'alerts', alerts }),
      );
    },
  };

  private async tilesOf(scope: Scope, ids: string[]) {
    return (await loadTiles(scope, ids)).tiles;
  }

  /** Operators get only what concerns their own looms. */
  private async sendByLoom<Item>(
    scope: Scope,
    items: Item[],
    loomIdOf: (item: Item) => string,
    messageOf: (items: Item[]) => LiveMessage,
  ) {
    const [staff, operators] = partition([...this.clients], ({ member }) => canSupervise(member));
    sendTo(staff, messageOf(items));
    if (operators.length === 0) return;

    const loomIdsOf = await loadOwnLooms(scope);
    const itemsOf = groupBy(items, loomIdOf);
    for (const operator of operators) {
      const own = loomIdsOf(operator.member.userId).flatMap((loomId) => itemsOf[loomId] ?? []);
      if (own.length > 0) sendTo([operator], messageOf(own));
    }
  }
}
