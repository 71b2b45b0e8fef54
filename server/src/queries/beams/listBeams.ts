import type * as Api from '@weftwatch/domain/contracts/types';
import { capacityOf, roundTenth, sumOutput, type GroupOutput } from '@weftwatch/domain/efficiency';
import { runOutAt } from '@weftwatch/domain/figures/runOut';
import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { spanAt } from '@weftwatch/domain/spans';
import { DAY, toIsoOrNull } from '@weftwatch/domain/time';
import { sortBy, sumBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { groupByLoom, idsOf } from '../../db/rows';
import { sumCountedOutputByLoom } from '../../db/sql/read/figureSums';
import { sumBeamsInUse } from '../../db/sql/read/recordSums';
import { calculateRows, type FigureRow } from '../figures/calculateRows';
import { selectRecentFigures, type Selection } from '../figures/selectFigures';
import { listLooms } from '../looms/listLooms';
import { runsAround } from '../schedule/plannedRuns';
import { presentBeam } from './presentBeam';

/** The share of its rated speed at which a loom wove, over the time that its counts cover. */
const paceOf = (outputs: GroupOutput[]) => {
  const { picks, capacity, uncountedCapacity } = sumOutput(outputs);
  return capacity > uncountedCapacity ? picks / (capacity - uncountedCapacity) : 0;
};

/** The beams that are on some looms, with what is left on each and when it will run out. */
export const listBeams = async (
  context: Context,
  looms: LoomRow[],
  recent: Selection,
  loadCurrentRows: () => Promise<FigureRow[]>,
) => {
  const { now } = context;
  const beams = await sumBeamsInUse(context, idsOf(looms));
  if (beams.length === 0) return [];

  const [ended, current, runs] = await Promise.all([
    sumCountedOutputByLoom(context, recent),
    loadCurrentRows(),
    runsAround(context, { startAt: now, endAt: now + MAX_RANGE_DAYS * DAY }),
  ]);
  const runStart = spanAt(runs, now)?.startAt ?? now;
  const beamByLoom = new Map(beams.map((beam) => [beam.loomId, beam]));
  const endedByLoom = groupByLoom(ended);
  const currentByLoom = groupByLoom(current);

  return looms.flatMap((loom): Api.Beam[] => {
    const beam = beamByLoom.get(loom.id);
    if (!beam) return [];
    const currentRows = currentByLoom.get(loom.id) ?? [];
    const inThisRun = currentRows.filter((row) => row.beamId === beam.id);
    const metres = beam.earlierMetres + sumBy(inThisRun, (row) => row.metres);
    const left = beam.lengthMetres === null ? null : Math.max(0, beam.lengthMetres - metres);

    // A manual loom has gone on weaving since it was last counted.
    const from = loom.gatewayId
      ? now
      : Math.max(runStart, beam.startAt.getTime(), beam.lastCountAt ?? runStart);
    const picksPerMs = loom.status === 'idle' ? 0 : capacityOf(loom.ratedPicksPerMin, 1);
    // By the counted runs of the last days, or else by this one.
    const pace = paceOf(endedByLoom.get(loom.id) ?? []) || paceOf(currentRows);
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
export const listRunningOut = async (context: Context) => {
  const [looms, recent] = await Promise.all([
    listLooms(context, { retired: false }),
    selectRecentFigures(context),
  ]);
  const { currentRun } = recent;
  const beams = await listBeams(context, looms, recent, async () =>
    currentRun ? calculateRows(context, currentRun, looms, { withoutDowntime: true }) : [],
  );
  return sortBy(
    beams.filter((beam) => beam.metresLeft !== null),
    [(beam) => beam.runOutAt === null, 'runOutAt', 'metresLeft'],
  );
};
