import { HOUR, SECOND } from '@weftwatch/domain/time';

import { forgetExpired } from '../accounts/forgetExpired';
import { requeueWaitingPushes } from '../push/queuePushes';
import type { Services } from '../services';
import { deliveryWorker, releaseAbandonedJobs } from './deliveries';
import { keepRuns, rulesAcrossOutages } from './timedJobs';

interface Entry {
  job: (services: Services) => Promise<void>;
  every: number;
}

/** Repeats a job, never twice at once. Returns a function that stops it and waits for it. */
const repeat = (services: Services, { job, every }: Entry) => {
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
  const deliveries = deliveryWorker(services);
  await deliveries.keepRunning();
  const stops = [
    { job: rulesAcrossOutages(), every: 2 * SECOND },
    { job: keepRuns, every: 5 * SECOND },
    { job: deliveries.keepRunning, every: 5 * SECOND },
    { job: requeueWaitingPushes, every: 15 * SECOND },
    { job: releaseAbandonedJobs, every: 15 * SECOND },
    { job: forgetExpired, every: HOUR },
  ].map((entry) => repeat(services, entry));
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    await deliveries.stop();
  };
};
