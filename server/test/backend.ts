import { randomBytes } from 'node:crypto';

import { runOnce } from 'graphile-worker';

import {
  devDatabaseUrl,
  dropDatabase,
  ensureDatabase,
  siblingUrl,
} from '../../dev/server/databases';
import { plainTransport, standInServices } from '../../dev/server/standIns';
import { openDatabase } from '../src/db/database';
import { deliveryOptions } from '../src/jobs/deliveries';
import { rulesJob } from '../src/jobs/timedJobs';
import { createLog } from '../src/log';
import { startServer } from '../src/startServer';
import { buildMill } from './mill';

export { anEmail, signUp } from './mill';
export { aPhone, call, ok, PASSWORD, personWith, refused, statusesOf } from './person';

/** A Monday. */
export const TODAY = '2027-01-11';

/** `at('13:50')` is that time today, in UTC. */
export const at = (time, date = TODAY) => new Date(`${date}T${time}Z`).toISOString();

export const aDatabase = async () => {
  const url = siblingUrl(devDatabaseUrl(), `weftwatch_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return url;
};

/** The real server with its clock held. No job runs by itself: a test runs the one it needs. */
export const serverOn = async (db, now = at('07:00')) => {
  const services = standInServices({ db, log: createLog('error'), heldAt: Date.parse(now) });
  const { clock, mailer, push } = services;
  const server = await startServer(services, plainTransport('127.0.0.1', 0));
  const deliver = () =>
    runOnce({
      ...deliveryOptions(services),
      concurrency: 1,
      // Only with these does the queue wait for its note of how each job ended.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });

  const backend = {
    url: `http://127.0.0.1:${server.port}`,
    services,
    now: () => new Date(clock.now()).toISOString(),
    today: () => backend.now().slice(0, 10),
    setTime: (instant) => clock.hold(Date.parse(instant)),
    passMinutes: (minutes) => clock.hold(clock.now() + minutes * 60_000),
    runRules: () => rulesJob()(services),
    deliver,
    mailTo: (email) => deliver().then(() => mailer.caught.filter(({ to }) => to === email)),
    pushesTo: (device) => deliver().then(() => push.caught.filter(({ token }) => token === device)),
    aMill: (options?) => buildMill(backend, options),
    stop: server.stop,
  };
  return backend;
};

export const closeAndDrop = (db) => db.sequelize.close().finally(() => dropDatabase(db.url));

/** A server on a database of its own, which goes when the server stops. */
export const startBackend = async (databaseUrl?, now?) => {
  const db = openDatabase(databaseUrl ?? (await aDatabase()));
  const server = await serverOn(db, now);
  return { ...server, stop: () => server.stop().finally(() => closeAndDrop(db)) };
};
