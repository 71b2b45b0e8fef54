import { SECOND } from '@weftwatch/domain/time';
import { delay } from 'es-toolkit';

import { openDatabase } from '../../server/src/db/database';
import { createLog } from '../../server/src/log';
import { aCertificate } from '../../server/test/certificate';
import { whole } from '../bench/markdown';
import { seedSettings } from '../bench/seed/seedSettings';
import { FIRST_PORT } from '../bench/serverProcess';
import { phoneTokens } from '../bench/sockets';
import { standInServices } from '../server/standIns';
import { audit } from './audit';
import { startCable } from './cable';
import { startCarriers } from './carriers';
import { createCluster, type Certificate, type Cluster } from './cluster';
import { drills, type Stage } from './drills';
import { startPhone } from './phones';
import { startServers } from './servers';
import { prepareWork } from './work';

const LOOMS = 500;
const PHONES = 500;

const runDrills = async (stage: Stage) => {
  const work = await prepareWork(stage.servers);
  const wanted = process.argv[2] ?? '';
  for (const [name, drill] of Object.entries(drills).filter(([key]) => key.match(wanted))) {
    const stopWork = work.start();
    await delay(2 * SECOND);
    await drill(stage);
    const start = performance.now();
    await delay(2 * SECOND);
    await stopWork();
    await audit(stage, work);
    console.log(`${name}: whole after ${whole((performance.now() - start) / SECOND)} s`);
  }
};

const runOn = async (cluster: Cluster, certificate: Certificate) => {
  const services = standInServices({ db: openDatabase(cluster.url), log: createLog('warn') });
  await seedSettings(services, LOOMS, new Date());
  const carriers = startCarriers(FIRST_PORT + 2, FIRST_PORT + 3, certificate);
  const cable = startCable(FIRST_PORT + 5, FIRST_PORT + 4);
  const url = Object.assign(new URL(cluster.url), { port: FIRST_PORT + 5 }).href;
  const servers = await startServers([FIRST_PORT, FIRST_PORT + 1], { ...cluster, url }, carriers);
  try {
    const tokens = await phoneTokens(FIRST_PORT, PHONES);
    const phones = await Promise.all(tokens.map((token) => startPhone(servers, token)));
    await runDrills({ db: services.db, cluster, cable, carriers, servers, phones });
  } finally {
    await servers.kill();
  }
};

const main = async () => {
  const certificate = aCertificate() as Certificate;
  const cluster = await createCluster(FIRST_PORT + 4, certificate);
  await cluster.start();
  await runOn(cluster, certificate).finally(cluster.remove);
  // The phones would go on trying to reconnect.
  process.exit();
};

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
