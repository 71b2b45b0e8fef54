import { openDatabase } from '../../server/src/db/database';
import { createLog } from '../../server/src/log';
import { localUrl } from './addresses';
import { devDatabaseUrl, ensureDatabase } from './databases';
import { freeServerPort } from './ports';
import { exitWith } from './setupProblem';
import { stopRequested, stopWithNpm } from './signals';
import { standInServices } from './standIns';
import { startDevServer } from './startDevServer';

const main = async () => {
  stopWithNpm();
  const host = process.env.HOST || '127.0.0.1';
  const port = await freeServerPort(host);
  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const services = standInServices({
    db: openDatabase(databaseUrl),
    log: createLog('warn'),
    print: console.log,
  });
  const server = await startDevServer(services, host, port);
  console.log(`The Weftwatch dev server is on ${localUrl(host, server.port)}`);

  await stopRequested();
  await server.stop();
};

main().catch(exitWith);
