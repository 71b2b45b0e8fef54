import { SECOND } from '@weftwatch/domain/time';
import { delay, noop } from 'es-toolkit';

import { openDatabase } from '../../server/src/db/database';
import { withDefaultUser } from '../../server/src/db/url';
import { createLog } from '../../server/src/log';
import { localUrl } from '../server/addresses';
import { ensureDatabase } from '../server/databases';
import { standInServices, type StandInServices } from '../server/standIns';
import { startDevServer } from '../server/startDevServer';
import { catchUp } from './catchUp';
import { resumeMillLife } from './millLife';

const REPORT_EVERY = 5 * SECOND;

/** Keeps the looms and the crew at work. Returns a function that stops them and waits for it. */
const keepAlive = async (services: StandInServices, serverUrl: string) => {
  const life = await resumeMillLife(services, serverUrl, Date.now());
  const stopping = new AbortController();
  const { signal } = stopping;

  const liveUntilNow = async () => {
    for (const at of life.stepsTo(Date.now())) {
      if (!signal.aborted) await life.liveUntil(at);
    }
  };
  const liveOn = async () => {
    while (!signal.aborted) {
      await liveUntilNow().catch((err: unknown) =>
        services.log.warn({ err }, 'The demo mill stumbled'),
      );
      await delay(REPORT_EVERY, { signal }).catch(noop);
    }
  };

  const living = liveOn();
  return async () => {
    stopping.abort();
    await living;
  };
};

interface Options {
  databaseUrl: string;
  /** 0 takes any free one. */
  port: number;
  host?: string;
  /** Where progress, and caught mail and pushes, are shown. */
  print?: (text: string) => void;
}

/** The dev server with a living demo mill. It creates, migrates and seeds the database if needed. */
export const startDemoServer = async ({ port, host = '127.0.0.1', print, ...options }: Options) => {
  const databaseUrl = withDefaultUser(options.databaseUrl);
  await ensureDatabase(databaseUrl);
  print?.('Bringing the demo mill up to date. The first time, this takes about half a minute.');
  const db = openDatabase(databaseUrl);
  await catchUp(db, Date.now());

  const services = standInServices({ db, log: createLog('warn'), print });
  const server = await startDevServer(services, host, port);
  const url = localUrl(host, server.port);
  const stopMill = await keepAlive(services, url);
  return {
    url,
    port: server.port,
    stop: async () => {
      await stopMill();
      await server.stop();
    },
  };
};
