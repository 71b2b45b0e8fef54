import { HOUR, MINUTE, SECOND } from '@weftwatch/domain/time';

import { forgetExpired } from '../commands/accounts/forgetExpired';
import { requeueWaitingPushes } from '../commands/alerts/queuePushes';
import { forgetOldWrites } from '../commands/writes/forgetOldWrites';
import type { Services } from '../services';
import { releaseAbandonedJobs, startDeliveries } from './deliveries';
import { briefsJob, rulesJob, runsJob } from './timedJobs';

const timetable = () => [
  { job: rulesJob(), every: 2 * SECOND },
  { job: runsJob(), every: 5 * SECOND },
  { job: briefsJob(), every: 5 * SECOND },
  { job: requeueWaitingPushes, every: 15 * SECOND },
  { job: releaseAbandonedJobs, every: 15 * SECOND },
  { job: forgetExpired, every: HOUR },
  { job: forgetOldWrites, every: MINUTE },
];

/** Repeats a job, whether or not its last turn has ended. Returns a function that stops it and waits for it. */
const repeat = (services: Services, { job, every }: ReturnType<typeof timetable>[number]) => {
  const running = new Set<Promise<unknown>>();
  const timer = setInterval(() => {
    const turn = job(services)
      .catch((error: unknown) => services.log.error({ err: error }, 'Job failed'))
      .finally(() => running.delete(turn));
    running.add(turn);
  }, every);

  return async () => {
    clearInterval(timer);
    await Promise.all(running);
  };
};

/** Every server runs every job; the database sees that nothing is done twice. Returns how to stop. */
export const startJobs = async (services: Services) => {
  const stops = [
    await startDeliveries(services),
    ...timetable().map((entry) => repeat(services, entry)),
  ];
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
  };
};
