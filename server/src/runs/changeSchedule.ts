import { lockLoomsWhere } from '../db/locks';
import type { Scope } from '../db/scope';
import type { Services } from '../services';
import { inFactory } from './inFactory';
import { storeDueRuns } from './storeDueRuns';

/** Changes shifts or days off: after the runs that the old schedule owes, and before any write. */
export const changeSchedule = <Result>(
  services: Services,
  caller: { factoryId: string },
  change: (scope: Scope) => Promise<Result>,
) =>
  inFactory(services, caller, async (scope) => {
    const factory = await storeDueRuns(scope);
    await lockLoomsWhere(scope);
    const result = await change(scope);

    // Planning again from now picks up a shift that is already under way, and none before it.
    await factory.update({ nextRunAt: new Date(scope.now) }, { transaction: scope.transaction });
    await storeDueRuns(scope);
    return result;
  });
