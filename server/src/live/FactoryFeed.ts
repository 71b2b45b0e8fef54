import type * as Api from '@weftwatch/domain/contracts/types';
import { canSupervise } from '@weftwatch/domain/permissions';
import { SECOND } from '@weftwatch/domain/time';
import { clamp, groupBy, partition, union } from 'es-toolkit';

import { catchUpFactory } from '../commands/schedule/catchUpFactory';
import type { Context } from '../db/context';
import { loadAlerts } from '../queries/alerts/loadAlerts';
import { loadTiles } from '../queries/floor/loadTiles';
import { loadLoomIdsByOperator } from '../queries/schedule/loadOperatorPeriods';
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
  async sendChanged(topic: keyof FactoryFeed['changed'], ids: string[]) {
    const changed = this.changed[topic];
    for (const id of ids) changed.add(id);
    if (this.busy[topic]) return;

    this.busy[topic] = true;
    try {
      while (changed.size > 0 && this.clients.size > 0) {
        const due = takeAll(changed);
        const context = await catchUpFactory(this.services, { factoryId: this.factoryId });
        await this.senders[topic](context, due);
      }
    } catch (error) {
      this.services.log.error({ err: error }, 'Live update failed');
      sendTo(this.clients, { type: 'resync' });
    } finally {
      this.busy[topic] = false;
    }
  }

  private readonly senders = {
    looms: async (context: Context, ids: string[]) => {
      sendTo(this.clients, { type: 'looms', looms: await this.tilesOf(context, ids) });
    },
    counts: async (context: Context, ids: string[]) => {
      const tiles = await this.tilesOf(context, ids);
      await this.sendByLoom(
        context,
        tiles,
        ({ id }) => id,
        (looms) => ({ type: 'looms', looms }),
      );
      await new Promise((resolve) => setTimeout(resolve, pauseAfter(ids.length)).unref());
    },
    alerts: async (context: Context, ids: string[]) => {
      const changed = await loadAlerts(context, { id: ids });
      await this.sendByLoom(
        context,
        changed,
        ({ loomId }) => loomId,
        (alerts) => ({ type: 'alerts', alerts }),
        changed.filter(({ type }) => type === 'breakdown'),
      );
    },
  };

  private async tilesOf(context: Context, ids: string[]) {
    return (await loadTiles(context, ids)).tiles;
  }

  /** Operators get only what concerns their own looms. */
  private async sendByLoom<Item>(
    context: Context,
    items: Item[],
    loomIdOf: (item: Item) => string,
    messageOf: (items: Item[]) => Api.LiveMessage,
    forFitters: Item[] = [],
  ) {
    const [staff, operators] = partition([...this.clients], ({ member }) => canSupervise(member));
    sendTo(staff, messageOf(items));
    if (operators.length === 0) return;

    const loomIdsByOperator = await loadLoomIdsByOperator(context);
    const itemsOf = groupBy(items, loomIdOf);
    for (const operator of operators) {
      const loomIds = loomIdsByOperator.get(operator.member.userId) ?? [];
      const own = union(
        loomIds.flatMap((loomId) => itemsOf[loomId] ?? []),
        operator.member.fitter ? forFitters : [],
      );
      if (own.length > 0) sendTo([operator], messageOf(own));
    }
  }
}
