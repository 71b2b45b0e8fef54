import { MINUTE } from '@weftwatch/domain/time';
import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import pg from 'pg';
import { z } from 'zod';

import { sendPushes } from '../commands/alerts/sendPushes';
import { sendQueuedMail } from '../commands/notices/mailQueue';
import { connectionLimits } from '../db/database';
import { unlockJobsTakenBefore } from '../db/sql/write/jobQueue';
import type { Services } from '../services';

// Longer than the mailer and the push sender wait for an answer.
const ABANDONED_AFTER = 2 * MINUTE;

const mailJob = z.object({ sealed: z.string() });
const pushJob = z.object({ sessionId: z.string() });

/** The queue of mail and pushes. Any server may take a job, and a failed one is tried again. */
export const deliveryOptions = (services: Services): RunnerOptions => ({
  connectionString: services.db.url,
  concurrency: 3,
  maxPoolSize: 3,
  noHandleSignals: true,
  parsedCronItems: [],
  logger: new Logger(() => (level, message) => {
    services.log[level === 'error' ? 'warn' : 'debug'](message);
  }),
  taskList: {
    sendMail: (payload) => sendQueuedMail(services, mailJob.parse(payload).sealed),
    pushToSession: (payload) => sendPushes(services, pushJob.parse(payload).sessionId),
  },
});

/** Mail and pushes each get workers of their own, so that neither waits when the other hangs. */
export const startDeliveries = async (services: Services) => {
  const { taskList = {}, connectionString, maxPoolSize, ...options } = deliveryOptions(services);
  const start = async ([name, task]: [string, Task | undefined]) => {
    // The queue hands a connection that has gone silent back to its pool, so each is kept only briefly.
    const pgPool = new pg.Pool({
      connectionString,
      max: maxPoolSize,
      maxLifetimeSeconds: 20,
      ...connectionLimits,
    });
    const warn = (error: Error) => services.log.warn({ err: error }, 'The queue lost a connection');
    pgPool.on('error', warn).on('connect', (client) => client.on('error', warn));
    const runner = await run({ ...options, pgPool, taskList: { [name]: task } });
    return async () => {
      await runner.stop();
      // Its notes of the last jobs may still wait for a connection. Queueing behind them lets them through.
      await pgPool.connect().then((client) => client.release(), warn);
      await pgPool.end();
    };
  };

  const stops = await Promise.all(Object.entries(taskList).map(start));
  return () => Promise.all(stops.map((stop) => stop()));
};

/** The queue does not wait for its note that a job has ended, so while PostgreSQL is away that fails uncaught. */
export const isQueueFailure = (error: unknown) =>
  error instanceof Error && !!error.stack?.includes('graphile-worker');

/** Frees the jobs of a server that died. The queue itself would wait four hours. */
export const releaseAbandonedJobs = async ({ db, clock }: Services) => {
  await unlockJobsTakenBefore({ db }, clock.now() - ABANDONED_AFTER);
};
