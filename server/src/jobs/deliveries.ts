import { Logger, type RunnerOptions } from 'graphile-worker';
import { z } from 'zod';

import { sendQueuedMail } from '../mail/mailQueue';
import { sendPushes } from '../push/sendPushes';
import type { Services } from '../services';

const mailJob = z.object({ sealed: z.string() });
const pushJob = z.object({ userId: z.string() });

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
    sendPushes: (payload) => sendPushes(services, pushJob.parse(payload).userId),
  },
});
