import { SECOND } from '@weftwatch/domain/time';
import { delay } from 'es-toolkit';

import type { Connection } from '../../server/src/db/context';
import { sql } from '../../server/src/db/sql/query';
import type { Cable } from './cable';
import type { Carriers } from './carriers';
import type { Cluster } from './cluster';
import type { Phone } from './phones';
import type { Servers } from './servers';

export interface Stage extends Connection {
  cluster: Cluster;
  cable: Cable;
  carriers: Carriers;
  servers: Servers;
  phones: Phone[];
}

const A_WHILE = 3 * SECOND;

const restartPostgres =
  (mode: 'fast' | 'immediate') =>
  async ({ cluster }: Stage) => {
    await cluster.stop(mode);
    await delay(A_WHILE);
    await cluster.start();
  };

/** Each does its damage while the mill is at work. */
export const drills: Record<string, (stage: Stage) => Promise<unknown>> = {
  'Kill a server in the middle of its batches': ({ db, servers }) =>
    db.sequelize.transaction(async (transaction) => {
      // This halts every batch after it has saved its counters, and before it saves its picks.
      await sql({ db, transaction }, 'LOCK gateway_buckets IN SHARE MODE');
      await delay(A_WHILE);
      await servers.restart(0, 'SIGKILL');
    }),

  'Restart both servers in turn with SIGTERM': async ({ servers }) => {
    await servers.restart(1, 'SIGTERM');
    await servers.restart(0, 'SIGTERM');
  },

  'Reconnect 500 phones at once': async ({ phones }) => phones.forEach((phone) => phone.hangUp()),

  'Restart PostgreSQL': restartPostgres('fast'),

  'Crash PostgreSQL': restartPostgres('immediate'),

  'Cut the LISTEN connections': (stage) =>
    sql(
      stage,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE application_name = 'weftwatch-live' OR query LIKE 'LISTEN%'`,
    ),

  'Silence the open connections to PostgreSQL': async ({ cable }) => cable.silence(),

  'Take SMTP and the relay away': async ({ carriers }) => {
    carriers.smtp = carriers.relay = 'away';
    await delay(3 * A_WHILE);
    carriers.smtp = carriers.relay = 'working';
  },

  'Kill both servers with mail and pushes in hand': async ({ carriers, servers }) => {
    carriers.smtp = carriers.relay = 'hanging';
    await delay(A_WHILE);
    carriers.smtp = carriers.relay = 'working';
    await Promise.all([servers.restart(0, 'SIGKILL'), servers.restart(1, 'SIGKILL')]);
  },
};
