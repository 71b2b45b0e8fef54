import type { Beam } from '@weftwatch/domain/contracts/beams';
import { capacityOf, roundTenth, sumOutput, type Output } from '@weftwatch/domain/efficiency';
import { runOutAt } from '@weftwatch/domain/figures/runOut';
import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { spanAt } from '@weftwatch/domain/spans';
import { DAY, toIsoOrNull } from '@weftwatch/domain/time';
import { sortBy, sumBy } from 'es-toolkit';

import { byLoom, idsOf } from '../db/byLoom';
import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { calculateRows, type FigureRow } from '../figures/calculateRows';
import { ENDED_FIGURES, selectRecentFigures, type Selection } from '../figures/selectFigures';
import { loadBriefHistories } from '../history/loadHistories';
import { listLooms } from '../looms/listLooms';
import { runsAround } from '../runs/plannedRuns';
import { presentBeam } from './loadBeam';
import { loadBeamsInUse } from './loadBeamsInUse';

/** The share of its rated speed at which a loom wove, over the time that its counts cover. */
const paceOf = (outputs: Output[], uncountedCapacity = 0) => {
  const { picks, capacity } = sumOutput(outputs);
  return capacity > uncountedCapacity ? picks / (capacity - uncountedCapacity) : 0;
};

/** The beams that are on some looms, with what is left on each and when it will run out. */
export const listBeams = async (
  scope: Scope,
  looms: LoomFields[],
  recent: Selection,
  loadCurrentRows: () => Promise<FigureRow[]>,
) => {
  const { now } = scope;
  const beams = await loadBeamsInUse(scope, idsOf(looms));
  if (beams.length === 0) return [];

  const [ended, current, runs] = await Promise.all([
    sql<Output & { loomId: string }>(
      scope,
      `SELECT loom_id AS "loomId", sum(picks) AS picks, sum(capacity) AS capacity
       FROM ${ENDED_FIGURES} WHERE NOT uncounted GROUP BY loom_id`,
      recent,
    ),
    loadCurrentRows(),
    runsAround(scope, { startAt: now, endAt: now + MAX_RANGE_DAYS * DAY }),
  ]);
  const runStart = spanAt(runs, now)?.startAt ?? now;
  const beamsOf = byLoom(beams);
  const endedOf = byLoom(ended);
  const currentOf = byLoom(current);

  return looms.flatMap((loom): Beam[] => {
    const [beam] = beamsOf(loom.id);
    if (!beam) return [];
    const inThisRun = currentOf(loom.id).filter((row) => row.beamId === beam.id);
    const metres = beam.earlierMetres + sumBy(inThisRun, (row) => row.metres);
    const left = beam.lengthMetres === null ? null : Math.max(0, beam.lengthMetres - metres);

    // A manual loom has gone on weaving since it was last counted.
    const from = loom.gatewayId
      ? now
      : Math.max(runStart, beam.startAt.getTime(), beam.lastCountAt);
    const picksPerMs = loom.status === 'idle' ? 0 : capacityOf(loom.ratedPicksPerMin, 1);
    const idleMs = sumBy(currentOf(loom.id), (row) => row.idleMs);
    const uncountedCapacity = picksPerMs * Math.max(0, now - from - idleMs);
    // By the counted runs of the last days, or else by this one.
    const pace = paceOf(endedOf(loom.id)) || paceOf(currentOf(loom.id), uncountedCapacity);
    const metresPerMs = (pace * picksPerMs) / loom.picksPerMetre;
    const runOut =
      left !== null && metresPerMs > 0 ? runOutAt(left / metresPerMs, from, runs) : null;
    return [
      {
        loomCode: loom.code,
        metresLeft: left === null ? null : roundTenth(left),
        runOutAt: toIsoOrNull(runOut),
        ...presentBeam(beam),
      },
    ];
  });
};

/** Every beam of known length, the soonest to run out first. */
export const listRunningOut = async (scope: Scope) => {
  const [looms, recent] = await Promise.all([
    listLooms(scope, { retired: false }),
    selectRecentFigures(scope),
  ]);
  const { currentRun } = recent;
  const beams = await listBeams(scope, looms, recent, async () =>
    currentRun ? calculateRows(scope, currentRun, looms, loadBriefHistories) : [],
  );
  return sortBy(
    beams.filter((beam) => beam.metresLeft !== null),
    [(beam) => (beam.runOutAt ? Date.parse(beam.runOutAt) : Infinity), 'metresLeft'],
  );
};
