import { once } from 'node:events';

import { createLog } from '../../server/src/log';
import { devDatabaseUrl, ensureDatabase } from './databases';
import { standInServices } from './standIns';
import { startDevServer } from './startDevServer';

const main = async () => {
  const host = process.env.HOST || '127.0.0.1';
  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const services = standInServices({ databaseUrl, log: createLog('warn'), print: console.log });
  const server = await startDevServer(services, host, Number(process.env.PORT || 4000));
  console.log(`The Weftwatch dev server is on http://${host}:${server.port}`);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
};

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
