import { lockFactory } from '../db/locks';
import type { Scope } from '../db/scope';
import { announceResync } from '../live/announce';
import { inFactory } from '../runs/inFactory';
import type { Services } from '../services';

/** Changes something that phones hold a copy of: one change at a time, and then they fetch again. */
export const changeSettings = <Result>(
  services: Services,
  caller: { factoryId: string },
  change: (scope: Scope) => Promise<Result>,
) =>
  inFactory(services, caller, async (scope) => {
    await lockFactory(scope, caller.factoryId);
    const result = await change(scope);
    await announceResync(scope);
    return result;
  });
