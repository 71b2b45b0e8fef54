import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { SECOND } from '@weftwatch/domain/time';
import type { RequestHandler } from 'express';
import { runMigrations } from 'graphile-worker';

import { connectTo } from './db/database';
import { migrate } from './db/migrate';
import { createHttpServer, type Transport } from './http/transport';
import { deliveryOptions } from './jobs/deliveries';
import { startLive } from './live/startLive';
import { createApp } from './routes/createApp';
import type { Services } from './services';

const TIME_TO_FINISH = 20 * SECOND;

const finishRequests = async (server: Server) => {
  const closed = once(server.close(), 'close');
  // A kept-alive connection would otherwise stay open after its last answer.
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), TIME_TO_FINISH);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
};

/** Migrates the database, then serves the API and `/live`. */
export const startServer = async (
  services: Services,
  transport: Transport,
  front: RequestHandler[] = [],
) => {
  const migrating = connectTo(services.db.url, { patient: true });
  await migrate(migrating, () => runMigrations(deliveryOptions(services))).finally(() =>
    migrating.sequelize.close(),
  );
  const server = createHttpServer(transport, createApp(services, transport, front));
  const stopLive = await startLive(services, transport, server);
  try {
    await once(server.listen(transport.port, transport.host), 'listening');
  } catch (error) {
    await stopLive();
    throw error;
  }

  return {
    port: (server.address() as AddressInfo).port,
    /** Finishes the open requests, and sends the sockets to another server. */
    stop: async () => {
      await Promise.all([finishRequests(server), stopLive()]);
    },
  };
};
