import { orNotFound } from '@weftwatch/domain/refusal';

import type { Scope } from '../db/scope';
import type { Services } from '../services';
import { storeDueRuns } from './storeDueRuns';

interface OfFactory {
  factoryId: string;
}

/** The caller's factory as it is now, with every run that has begun stored. */
export const readFactory = async (
  { db, clock }: Services,
  { factoryId }: OfFactory,
): Promise<Scope> => {
  const factory = orNotFound(await db.Factory.findByPk(factoryId, { raw: true }));
  const scope = { db, factory, now: clock.now() };
  if (!factory.nextRunAt || factory.nextRunAt.getTime() > scope.now) return scope;

  const caughtUp = await db.sequelize.transaction((transaction) =>
    storeDueRuns({ ...scope, transaction }),
  );
  return { ...scope, factory: caughtUp.get() };
};

/** Runs a command on the caller's factory, in one transaction. */
export const inFactory = async <Result>(
  services: Services,
  caller: OfFactory,
  command: (scope: Scope) => Promise<Result>,
) => {
  const scope = await readFactory(services, caller);
  return services.db.sequelize.transaction((transaction) => command({ ...scope, transaction }));
};
