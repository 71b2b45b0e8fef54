import type { Tile } from '@weftwatch/domain/contracts/floor';
import { efficiencyPct, roundTenth } from '@weftwatch/domain/efficiency';
import { picksPerMinute } from '@weftwatch/domain/figures/speed';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { isOpen, spanAt } from '@weftwatch/domain/spans';
import { baseStatusAt, LATEST, NEVER, restsOf } from '@weftwatch/domain/status/history';
import { toIso } from '@weftwatch/domain/time';

import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { loadSignals } from '../gateways/signals';
import { loadSpells, loadStoppages, onwards, wokeAtOf } from '../history/loadHistories';
import { presentLoom } from '../looms/listLooms';
import { runsOverlapping } from '../runs/storedRuns';
import { loadOutputs, NO_OUTPUT, presentRunCount } from './loadOutputs';

/** Some looms as the Floor shows them, and the run that their figures belong to. */
export const loadTiles = async (scope: Scope, looms: readonly LoomFields[]) => {
  const { now } = scope;
  const runs = await runsOverlapping(scope, { startAt: now - COUNT_GRACE, endAt: now + 1 });
  const run = spanAt(runs, now);
  const endedRun = runs.findLast(({ endAt }) => endAt <= now);
  const manualLooms = looms.filter((loom) => !loom.gatewayId);

  const [stoppagesOf, spellsOf, signalOf, outputOf, endedOutputOf] = await Promise.all([
    loadStoppages(
      scope,
      looms.map((loom) => onwards(loom, now)),
    ),
    loadSpells(
      scope,
      looms.map((loom) => onwards(loom, runs[0]?.startAt ?? now)),
    ),
    loadSignals(scope, looms),
    run && loadOutputs(scope, run, looms),
    endedRun && loadOutputs(scope, endedRun, manualLooms),
  ]);

  const asOf = toIso(now);
  const tiles = looms.map((loom): Tile => {
    const history = {
      wokeAt: wokeAtOf(loom),
      stoppages: stoppagesOf(loom.id),
      spells: spellsOf(loom.id),
    };
    const openStoppage = history.stoppages.find(isOpen);
    const output = outputOf?.(loom, history) ?? NO_OUTPUT;
    const counted = { startAt: run?.startAt ?? now, endAt: output.lastCountAt ?? -Infinity };
    const speed = loom.gatewayId
      ? signalOf(loom.id).picksPerMin
      : picksPerMinute(output.picks, counted);

    return {
      ...presentLoom(loom),
      ...presentRunCount(output),
      asOf,
      baseStatus: baseStatusAt(history, LATEST),
      isNew: history.wokeAt === NEVER && !restsOf(history).some(isOpen),
      efficiencyPct: efficiencyPct(output),
      picksPerMin: loom.status === 'running' ? speed : 0,
      metres: roundTenth(output.metres),
      openStoppageId: openStoppage?.id ?? null,
      openReasonId: openStoppage?.reasonId ?? null,
      lastReading: loom.lastReading,
      endedRun:
        endedOutputOf && !loom.gatewayId ? presentRunCount(endedOutputOf(loom, history)) : null,
    };
  });
  return { run, tiles };
};
