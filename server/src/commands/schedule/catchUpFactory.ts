import { latestBelievable } from '@weftwatch/domain/limits';
import { orNotFound } from '@weftwatch/domain/refusal';

import { inTransaction, type Context } from '../../db/context';
import { Factory } from '../../db/models/Factory';
import type { Services } from '../../services';
import { dropFutureRuns } from './dropFutureRuns';
import { storeDueRuns } from './storeDueRuns';

/** Stores any run that has begun, and returns the factory's context. Routes and jobs start here. */
export const catchUpFactory = async (
  services: Services,
  { factoryId }: { factoryId: string },
): Promise<Context> => {
  const { db, clock } = services;
  const factory = orNotFound(await Factory.findByPk(factoryId, { raw: true }));
  const context: Context = { db, factory, now: clock.now() };
  if (factory.runsStoredAt && factory.runsStoredAt.getTime() > latestBelievable(context.now)) {
    await inTransaction(context, dropFutureRuns);
    return catchUpFactory(services, { factoryId });
  }
  if (!factory.nextRunAt || factory.nextRunAt.getTime() > context.now) return context;

  const caughtUp = await inTransaction(context, storeDueRuns);
  return { ...context, factory: caughtUp.get() };
};
