import type { History } from '@weftwatch/domain/status/history';
import type { Moment } from '@weftwatch/domain/status/manualMoves';

import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { loadSignals } from '../gateways/signals';
import { runAt } from '../runs/storedRuns';
import { moveLooms } from './saveHistories';

/** Makes a person's move on some locked looms, at the time that they made it. */
export const moveByHand = async (
  scope: Scope,
  looms: readonly LoomFields[],
  at: number,
  move: (history: History, moment: Moment, loom: LoomFields) => History,
) => {
  const run = await runAt(scope, at);
  const signalOf = await loadSignals(scope, looms);
  await moveLooms(scope, looms, at, (history, loom) => {
    // A manual loom's first count covers its whole run. A gateway knows nothing of the time before.
    const wakeFrom = run && !loom.gatewayId ? run.startAt : at;
    return move(history, { at, wakeFrom, runningAt: signalOf(loom.id).runningAt }, loom);
  });
};
