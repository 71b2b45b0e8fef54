import { existsSync } from 'node:fs';

import { SECOND } from '@weftwatch/domain/time';

import { openDatabase } from './db/database';
import { encryptedOnly } from './http/transport';
import { isQueueFailure } from './jobs/deliveries';
import { startJobs } from './jobs/startJobs';
import { createLog } from './log';
import { relaySender } from './senders/relaySender';
import { smtpMailer } from './senders/smtpMailer';
import type { Services } from './services';
import { readSettings } from './settings';
import { startServer } from './startServer';

const TIME_TO_STOP = 25 * SECOND;

const main = async () => {
  if (existsSync('.env')) process.loadEnvFile();
  const { settings, problems } = readSettings(process.env);
  if (!settings)
    throw new Error(['Check these settings (see .env.example):', ...problems].join('\n  '));

  const { PUSH_RELAY_URL: relayUrl, TRUSTED_PROXIES: trustedProxies } = settings;
  const services: Services = {
    db: openDatabase(settings.DATABASE_URL),
    clock: { now: Date.now, uptime: () => performance.now() },
    log: createLog(settings.LOG_LEVEL),
    tokenSecret: settings.TOKEN_SECRET,
    publicUrl: settings.PUBLIC_URL,
    isSignUpOpen: settings.SIGN_UP === 'open',
    mailer: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    push: relayUrl
      ? relaySender({
          url: relayUrl,
          token: settings.PUSH_RELAY_TOKEN,
          iosBundleId: settings.IOS_BUNDLE_ID,
        })
      : null,
  };
  const { db, log, push } = services;
  if (!push) log.warn('PUSH_RELAY_URL is not set: alerts show in the app, but no push is sent');

  if (!settings.PUBLIC_URL) log.warn('PUBLIC_URL is not set: many mail apps will not link invites');

  const server = await startServer(services, {
    host: settings.HOST,
    port: settings.PORT,
    tls: settings.tls,
    trustedProxies,
    accepts: encryptedOnly(trustedProxies),
  });
  process.on('unhandledRejection', (error) => {
    if (!isQueueFailure(error)) throw error;
    log.warn({ err: error }, 'A delivery could not be recorded, and will be tried again');
  });
  const stopJobs = await startJobs(services);
  log.info({ port: server.port }, 'Weftwatch is ready');

  // The listeners stay, since npm passes on a signal that this process may already have had.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info('Weftwatch is stopping');
  // Jobs that wait for an unreachable database would otherwise keep the process alive.
  setTimeout(() => process.exit(1), TIME_TO_STOP).unref();
  await Promise.all([server.stop(), stopJobs()]);
  await db.sequelize.close();
};

main().catch((error: unknown) => {
  console.error(`Weftwatch cannot run. ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
});
