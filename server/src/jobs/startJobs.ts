import { HOUR, SECOND } from '@weftwatch/domain/time';
import { run } from 'graphile-worker';

import { forgetExpired } from '../commands/accounts/forgetExpired';
import { requeueWaitingPushes } from '../commands/alerts/queuePushes';
import type { Services } from '../services';
import { deliveryOptions, releaseAbandonedJobs } from './deliveries';
import { keepRuns, rulesAcrossOutages } from './timedJobs';

const timetable = () => [
  { job: rulesAcrossOutages(), every: 2 * SECOND },
  { job: keepRuns, every: 5 * SECOND },
  { job: requeueWaitingPushes, every: 15 * SECOND },
  { job: releaseAbandonedJobs, every: 15 * SECOND },
  { job: forgetExpired, every: HOUR },
];

/** Repeats a job, never twice at once. Returns a function that stops it and waits for it. */
const repeat = (services: Services, { job, every }: ReturnType<typeof timetable>[number]) => {
  let running: Promise<void> | null = null;
  const timer = setInterval(() => {
    running ??= job(services)
      .catch((error: unknown) => services.log.error({ err: error, job: job.name }, 'Job failed'))
      .finally(() => (running = null));
  }, every);
  return async () => {
    clearInterval(timer);
    await running;
  };
};

/** Every server runs every job; the database sees that nothing is done twice. Returns how to stop. */
export const startJobs = async (services: Services) => {
  const deliveries = await run(deliveryOptions(services));
  const stops = timetable().map((entry) => repeat(services, entry));
  return async () => {
    await Promise.all([deliveries.stop(), ...stops.map((stop) => stop())]);
  };
};
