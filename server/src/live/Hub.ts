import { CLOSE_UNAUTHORISED } from '@weftwatch/domain/contracts/live';
import { MAX_SOCKETS_OF_PERSON } from '@weftwatch/domain/limits';

import type { Notice } from '../commands/notices/publish';
import { callerWith } from '../queries/accounts/accessTokens';
import type { Services } from '../services';
import { sendTo, type LiveClient } from './client';
import { FactoryFeed } from './FactoryFeed';

export const CLOSE_TRY_AGAIN = 1013;

/** The authenticated sockets of this server, by factory. */
export class Hub {
  private readonly feeds = new Map<string, FactoryFeed>();

  constructor(private readonly services: Services) {}

  get clients() {
    return [...this.feeds.values()].flatMap((feed) => [...feed.clients]);
  }

  add(client: LiveClient) {
    const { factoryId } = client.member;
    const feed = this.feeds.get(factoryId) ?? new FactoryFeed(this.services, factoryId);
    this.feeds.set(factoryId, feed);
    feed.clients.add(client);
    // The oldest goes, since it is the likeliest to be dead already.
    const theirs = [...feed.clients].filter(({ member }) => member.userId === client.member.userId);
    for (const { socket } of theirs.slice(0, -MAX_SOCKETS_OF_PERSON)) socket.terminate();
    client.socket.once('close', () => {
      feed.clients.delete(client);
      if (feed.clients.size === 0) this.feeds.delete(factoryId);
    });
    sendTo([client], { type: 'ready' });
  }

  handleNotice({ factoryId, topic, ids }: Notice) {
    const feed = this.feeds.get(factoryId);
    if (!feed) return;
    if (topic === 'resync') sendTo(feed.clients, { type: 'resync' });
    else if (topic === 'members')
      this.recheck([...feed.clients].filter(({ member }) => ids.includes(member.userId)));
    else void feed.sendChanged(topic, ids);
  }

  /** Notices are lost while the listener reconnects. */
  catchUp() {
    sendTo(this.clients, { type: 'resync' });
    this.recheck(this.clients);
  }

  closeExpired() {
    const now = this.services.clock.now();
    for (const { socket, expiresAt } of this.clients) {
      if (expiresAt <= now) socket.close(CLOSE_UNAUTHORISED);
    }
  }

  private recheck(clients: LiveClient[]) {
    for (const client of clients) {
      const { socket, accessToken } = client;
      callerWith(this.services, accessToken).then(
        (caller) => {
          if (caller?.member) client.member = caller.member;
          else socket.close(CLOSE_UNAUTHORISED);
        },
        () => socket.close(CLOSE_TRY_AGAIN),
      );
    }
  }
}
