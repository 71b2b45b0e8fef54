import type { Server } from 'node:http';

import { HEARTBEAT_MS } from '@weftwatch/domain/contracts/live';
import { SECOND } from '@weftwatch/domain/time';
import { debounce } from 'es-toolkit';
import createSubscriber from 'pg-listen';
import { WebSocketServer } from 'ws';

import { LIVE_CHANNEL, type Notice } from '../commands/notices/publish';
import { connectionLimits } from '../db/database';
import type { Transport } from '../http/transport';
import type { Services } from '../services';
import { admit } from './admit';
import { sendTo } from './client';
import { Hub } from './Hub';

const MAX_MESSAGE_BYTES = 4096;
const CLOSE_RESTARTING = 1012;
const TIME_TO_CLOSE = 2 * SECOND;

const listen = async ({ db, log }: Services, hub: Hub, signal: AbortSignal) => {
  const subscriber = createSubscriber<{ [LIVE_CHANNEL]: Notice }>(
    { connectionString: db.url, application_name: 'weftwatch-live', ...connectionLimits },
    { retryTimeout: Infinity, paranoidChecking: 10 * SECOND },
  );
  subscriber.notifications.on(LIVE_CHANNEL, (notice) => hub.handleNotice(notice));
  subscriber.events.on('connected', () => hub.catchUp());
  // The library does not try again if LISTEN is refused, as it is by a standby during a failover.
  const listenAgain = debounce(
    () => {
      Promise.all([subscriber.unlisten(LIVE_CHANNEL), subscriber.listenTo(LIVE_CHANNEL)]).then(
        () => hub.catchUp(),
        listenAgain,
      );
    },
    5 * SECOND,
    { signal },
  );
  subscriber.events.on('error', (error) => {
    log.error({ err: error }, 'Listening failed');
    listenAgain();
  });
  await subscriber.connect();
  await subscriber.listenTo(LIVE_CHANNEL);
  return subscriber;
};

/** Serves `/live`, fed by the notices of every server on the database. Returns how to stop it. */
export const startLive = async (services: Services, transport: Transport, server: Server) => {
  const hub = new Hub(services);
  const stopping = new AbortController();
  const subscriber = await listen(services, hub, stopping.signal);

  const sockets = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({ req }, answer) => answer(transport.accepts(req), 403),
  });
  server.on('upgrade', (request, connection, head) => {
    sockets.handleUpgrade(request, connection, head, (socket) => admit(services, hub, socket));
  });

  const timers = [
    setInterval(() => sendTo(hub.clients, { type: 'heartbeat' }), HEARTBEAT_MS),
    setInterval(() => hub.closeExpired(), SECOND),
  ];

  return async () => {
    stopping.abort();
    timers.forEach(clearInterval);
    sockets.close();
    for (const socket of sockets.clients) socket.close(CLOSE_RESTARTING);
    // A phone that is out of range never answers the close.
    setTimeout(
      () => sockets.clients.forEach((socket) => socket.terminate()),
      TIME_TO_CLOSE,
    ).unref();
    await subscriber.close();
  };
};
