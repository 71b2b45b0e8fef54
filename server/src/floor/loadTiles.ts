import type { Tile } from '@weftwatch/domain/contracts/floor';
import { efficiencyPct, roundTenth } from '@weftwatch/domain/efficiency';
import { picksPerMinute } from '@weftwatch/domain/figures/speed';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { isOpen, spanAt } from '@weftwatch/domain/spans';
import { baseStatusAt, LATEST, NEVER, restsOf } from '@weftwatch/domain/status/history';
import { toIso } from '@weftwatch/domain/time';

import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { loadSpeeds } from '../gateways/signals';
import { loadBriefHistories, onwards } from '../history/loadHistories';
import { listLooms, presentLoom } from '../looms/listLooms';
import { loadRates } from '../looms/loadRates';
import { runsOverlapping, type StoredRun } from '../runs/storedRuns';
import { loadOutputs, NO_OUTPUT, presentRunCount } from './loadOutputs';

const loadLooms = async (scope: Scope, since: number, endedRun?: StoredRun, ids?: string[]) => {
  const looms = await listLooms(scope, ids && { id: ids });
  const spans = looms.map((loom) => onwards(loom, since));
  const [historyOf, ratesOf, speeds, endedOutputOf] = await Promise.all([
    loadBriefHistories(scope, spans),
    loadRates(scope, looms, since),
    loadSpeeds(scope, idsOf(looms)),
    endedRun && loadOutputs(scope, endedRun, idsOf(looms.filter((loom) => !loom.gatewayId))),
  ]);
  return { looms, historyOf, ratesOf, speeds, endedOutputOf };
};

/** All looms, or some, as the Floor shows them, and the run that their figures belong to. */
export const loadTiles = async (scope: Scope, loomIds?: string[]) => {
  const { now } = scope;
  const runs = await runsOverlapping(scope, { startAt: now - COUNT_GRACE, endAt: now + 1 });
  const run = spanAt(runs, now);
  const endedRun = runs.findLast(({ endAt }) => endAt <= now);
  const [outputOf, { looms, historyOf, ratesOf, speeds, endedOutputOf }] = await Promise.all([
    run && loadOutputs(scope, run, loomIds ?? null),
    loadLooms(scope, runs[0]?.startAt ?? now, endedRun, loomIds),
  ]);

  const asOf = toIso(now);
  const tiles = looms.map((loom): Tile => {
    const history = historyOf(loom);
    const rates = ratesOf(loom);
    const openStoppage = history.stoppages.find(isOpen);
    const output = outputOf?.(loom.id, history, rates) ?? NO_OUTPUT;
    const ended = loom.gatewayId ? undefined : endedOutputOf?.(loom.id, history, rates);
    const counted = { startAt: run?.startAt ?? now, endAt: output.lastCountAt ?? -Infinity };
    const speed = loom.gatewayId
      ? (speeds.get(loom.id) ?? 0)
      : picksPerMinute(output.picks, counted);

    return {
      asOf,
      baseStatus: baseStatusAt(history, LATEST),
      isNew: history.wokeAt === NEVER && !restsOf(history).some(isOpen),
      efficiencyPct: efficiencyPct(output),
      picksPerMin: loom.status === 'running' ? speed : 0,
      metres: roundTenth(output.metres),
      openStoppageId: openStoppage?.id ?? null,
      openReasonId: openStoppage?.reasonId ?? null,
      lastReading: loom.lastReading,
      endedRun: ended ? presentRunCount(ended) : null,
      // The spreads come last: Node 20 is many times slower at adding fields after one.
      ...presentLoom(loom),
      ...presentRunCount(output),
    };
  });
  return { run, tiles };
};
