import type { Beam } from '@weftwatch/domain/contracts/beams';
import { capacityOf, roundTenth } from '@weftwatch/domain/efficiency';
import { runOutAt } from '@weftwatch/domain/figures/runOut';
import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { spanAt } from '@weftwatch/domain/spans';
import { DAY, toIsoOrNull } from '@weftwatch/domain/time';
import { keyBy, sortBy } from 'es-toolkit';

import { idsOf } from '../db/byLoom';
import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { FIGURES, selectRecentFigures, type Selection } from '../figures/selectFigures';
import { listLooms } from '../looms/listLooms';
import { runsAround } from '../runs/plannedRuns';
import { presentBeam } from './loadBeam';
import { loadWovenMetres } from './loadWovenMetres';

/** Each loom's share of its rated speed in the counted runs of the last days, or else in this one. */
const loadPaces = async (scope: Scope, recent: Selection) => {
  const paces = await sql<{ loomId: string; pace: number | null }>(
    scope,
    `SELECT loom_id AS "loomId", coalesce(
       nullif(sum(picks) FILTER (WHERE run_id = ANY($endedRunIds)), 0)
         / nullif(sum(capacity) FILTER (WHERE run_id = ANY($endedRunIds)), 0),
       nullif(sum(picks), 0) / nullif(sum(capacity), 0)) AS pace
     FROM ${FIGURES} WHERE NOT uncounted GROUP BY loom_id`,
    recent,
  );
  return new Map(paces.map(({ loomId, pace }) => [loomId, pace]));
};

/** The beams that are on some looms, with what is left on each and when it will run out. */
export const listBeams = async (scope: Scope, looms: LoomFields[], recent: Selection) => {
  const { now } = scope;
  const beams = await scope.db.Beam.findAll({
    where: { loomId: idsOf(looms), endAt: null },
    raw: true,
  });
  if (beams.length === 0) return [];

  const runs = await runsAround(scope, { startAt: now, endAt: now + MAX_RANGE_DAYS * DAY });
  const runStart = spanAt(runs, now)?.startAt ?? now;
  const wovenOf = await loadWovenMetres(scope, idsOf(beams), recent);
  const paces = await loadPaces(scope, recent);
  const beamOn = keyBy(beams, (beam) => beam.loomId);

  return looms.flatMap((loom): Beam[] => {
    const beam = beamOn[loom.id];
    if (!beam) return [];
    const { metres, lastCountAt } = wovenOf(beam.id);
    const left = beam.lengthMetres === null ? null : Math.max(0, beam.lengthMetres - metres);
    const pace = loom.status === 'idle' ? null : paces.get(loom.id);

    // A manual loom has gone on weaving since it was last counted.
    const from = loom.gatewayId ? now : Math.max(runStart, beam.startAt.getTime(), lastCountAt);
    const metresPerMs = ((pace ?? 0) * capacityOf(loom.ratedPicksPerMin, 1)) / loom.picksPerMetre;
    const runOut =
      left !== null && metresPerMs > 0 ? runOutAt(left / metresPerMs, from, runs) : null;
    return [
      {
        ...presentBeam(beam),
        loomCode: loom.code,
        metresLeft: left === null ? null : roundTenth(left),
        runOutAt: toIsoOrNull(runOut),
      },
    ];
  });
};

/** Every beam of known length, the soonest to run out first. */
export const listRunningOut = async (scope: Scope) => {
  const looms = await listLooms(scope, { retired: false });
  const beams = await listBeams(scope, looms, await selectRecentFigures(scope));
  return sortBy(
    beams.filter((beam) => beam.metresLeft !== null),
    [(beam) => (beam.runOutAt ? Date.parse(beam.runOutAt) : Infinity), 'metresLeft'],
  );
};
