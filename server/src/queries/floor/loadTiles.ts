import type * as Api from '@weftwatch/domain/contracts/types';
import { efficiencyPct, roundTenth } from '@weftwatch/domain/efficiency';
import { picksPerMinute } from '@weftwatch/domain/figures/speed';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { isOpen, spanAt } from '@weftwatch/domain/spans';
import { baseStatusAt, LATEST, NEVER, timeOffOf } from '@weftwatch/domain/status/history';
import { toIso } from '@weftwatch/domain/time';
import { partition } from 'es-toolkit';

import type { Context } from '../../db/context';
import { GatewayState } from '../../db/models/GatewayState';
import { idsOf } from '../../db/rows';
import { listLooms, presentLoom } from '../looms/listLooms';
import { runsOverlapping } from '../schedule/storedRuns';
import {
  loadLoomFacts,
  loadRunProduction,
  NO_OUTPUT,
  outputOf,
  presentRunCount,
} from './loadOutputs';

/** Each gateway loom's picks per minute between its last two readings. */
const loadSpeeds = async ({ transaction }: Context, loomIds: string[]) => {
  const states = await GatewayState.findAll({
    where: { loomId: loomIds },
    attributes: ['loomId', 'picksPerMin'],
    raw: true,
    transaction,
  });
  return new Map(states.map(({ loomId, picksPerMin }) => [loomId, picksPerMin]));
};

/** All looms, or some, as the Floor shows them, and the run that their figures belong to. */
export const loadTiles = async (context: Context, loomIds?: string[]) => {
  const { now } = context;
  // The looms are read before their records, so that a tile holds all that its revision promises.
  const [looms, runs] = await Promise.all([
    listLooms(context, loomIds && { id: loomIds }),
    runsOverlapping(context, { startAt: now - COUNT_GRACE, endAt: now + 1 }),
  ]);
  const run = spanAt(runs, now);
  const endedRun = runs.findLast(({ endAt }) => endAt <= now);
  const [linked, manual] = partition(looms, (loom) => loom.gatewayId !== null);
  const [facts, speeds, production, endedProduction] = await Promise.all([
    loadLoomFacts(context, looms, runs[0]?.startAt ?? now),
    loadSpeeds(context, idsOf(linked)),
    run && loadRunProduction(context, run, loomIds ?? null),
    endedRun && loadRunProduction(context, endedRun, idsOf(manual)),
  ]);

  const asOf = toIso(now);
  const tiles = facts.map((ofLoom): Api.Tile => {
    const { loom, history } = ofLoom;
    const openStoppage = history.stoppages.find(isOpen);
    const output = production ? outputOf(ofLoom, production, now) : NO_OUTPUT;
    const ended = endedProduction && !loom.gatewayId && outputOf(ofLoom, endedProduction, now);
    const countedSpeed =
      run && output.lastCountAt !== null
        ? picksPerMinute(output.picks, { startAt: run.startAt, endAt: output.lastCountAt })
        : 0;
    const speed = speeds.get(loom.id) ?? countedSpeed;

    return {
      revision: loom.revision,
      asOf,
      baseStatus: baseStatusAt(history, LATEST),
      isNew: history.wokeAt === NEVER && !timeOffOf(history).some(isOpen),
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
