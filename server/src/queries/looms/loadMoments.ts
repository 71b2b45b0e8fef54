import { orNotFound } from '@weftwatch/domain/refusal';
import type { Moment } from '@weftwatch/domain/status/rules';

import type { Context } from '../../db/context';
import { GatewayState } from '../../db/models/GatewayState';
import type { LoomRow } from '../../db/models/Loom';
import { idsOf } from '../../db/rows';
import { runAt } from '../schedule/storedRuns';
import { loadHistories } from './loadHistories';

/** Each loom with its history, and what else a rule must know about a person's change at that time. */
export const loadMoments = async (context: Context, looms: readonly LoomRow[], at: number) => {
  const run = await runAt(context, at);
  const states = await GatewayState.findAll({
    where: { loomId: idsOf(looms.filter((loom) => loom.gatewayId)) },
    raw: true,
    transaction: context.transaction,
  });
  const stateByLoom = new Map(states.map((state) => [state.loomId, state]));

  return (await loadHistories(context, looms, at)).map(({ loom, history }) => {
    const moment: Moment = {
      at,
      // A manual loom's first count covers its whole run. A gateway knows nothing of the time before.
      wakeFrom: run && !loom.gatewayId ? run.startAt : at,
      runningAt: stateByLoom.get(loom.id)?.runningAt?.getTime() ?? null,
    };
    return { loom, history, moment };
  });
};

export const loadMoment = async (context: Context, loom: LoomRow, at: number) =>
  orNotFound((await loadMoments(context, [loom], at)).at(0));
