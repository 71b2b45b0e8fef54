import type * as Api from '@weftwatch/domain/contracts/types';
import { capacityOf, roundTenth, sumOutput, type GroupOutput } from '@weftwatch/domain/efficiency';
import { isBeamDue, runOutAt } from '@weftwatch/domain/figures/runOut';
import { MAX_OPERATOR_WRITE_AGE, MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { overlap } from '@weftwatch/domain/spans';
import { runningTimeIn } from '@weftwatch/domain/status/history';
import { DAY, toIsoOrNull } from '@weftwatch/domain/time';
import { keyBy, sortBy, sumBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import type { LoomRow } from '../../db/models/Loom';
import { groupByLoom, idsOf } from '../../db/rows';
import { sumCountedOutputByLoom } from '../../db/sql/read/figureSums';
import { sumWovenFromBeams } from '../../db/sql/read/recordSums';
import { selectFullHistories } from '../../db/sql/read/selectFullHistories';
import { calculateRows, type FigureRow } from '../figures/calculateRows';
import { selectRecentFigures, type Selection } from '../figures/selectFigures';
import { listLooms } from '../looms/listLooms';
import { historyOf } from '../looms/loadHistories';
import { runsAround } from '../schedule/plannedRuns';
import { runsOverlapping } from '../schedule/storedRuns';
import { loadStyleNames } from '../settings/listStyles';
import { metresFrom, presentBeam } from './presentBeam';

/** The share of its rated speed at which a loom wove, over the time that its counts cover. */
const paceOf = (outputs: GroupOutput[]) => {
  const { picks, capacity, uncountedCapacity } = sumOutput(outputs);
  return capacity > uncountedCapacity ? picks / (capacity - uncountedCapacity) : 0;
};

/** In a single run, one long stop would make the loom look slow for good. */
const whileRunning = ({ picks, capacity, gapRunningCapacity, reasons }: FigureRow) => ({
  picks,
  capacity:
    capacity - gapRunningCapacity - sumBy([...reasons.values()], ({ lostPicks }) => lostPicks),
});

/** By manual loom, how long it has woven in shifts since it was last counted, or got its beam. */
const loadUncountedTime = async (context: Context, looms: { loom: LoomRow; since: number }[]) => {
  const { now } = context;
  const earliest = now - MAX_OPERATOR_WRITE_AGE;
  const [runs, histories] = await Promise.all([
    runsOverlapping(context, { startAt: earliest, endAt: now }),
    selectFullHistories(
      context,
      looms.map(({ loom, since }) => ({ loomId: loom.id, from: Math.max(since, earliest) })),
    ),
  ]);
  return new Map(
    looms.map(({ loom, since }) => {
      const running = runningTimeIn(historyOf(loom, histories), {
        startAt: Math.max(since, earliest),
        endAt: now,
      });
      return [loom.id, sumBy(running, (span) => sumBy(runs, (run) => overlap(run, span)))];
    }),
  );
};

/** The beams that are on some looms, with what is left on each and when it will run out. */
export const listBeams = async (
  context: Context,
  looms: LoomRow[],
  recent: Selection,
  loadCurrentRows: () => Promise<FigureRow[]>,
  daysAhead = MAX_RANGE_DAYS,
) => {
  const { now } = context;
  const beams = await Beam.findAll({
    where: { loomId: idsOf(looms), endAt: null },
    attributes: ['id', 'loomId', 'styleId', 'number', 'warpLot', 'lengthMetres', 'startAt'],
    raw: true,
  });
  if (beams.length === 0) return [];

  const [woven, ended, current, runs, styleNames] = await Promise.all([
    sumWovenFromBeams(context, idsOf(beams)),
    sumCountedOutputByLoom(context, recent).then(groupByLoom),
    loadCurrentRows().then(groupByLoom),
    runsAround(context, { startAt: now, endAt: now + daysAhead * DAY }),
    loadStyleNames(context),
  ]);
  const beamByLoom = keyBy(beams, ({ loomId }) => loomId);
  const loaded = looms.flatMap((loom) => {
    const beam = beamByLoom[loom.id];
    const earlier = beam && woven.get(beam.id);
    return beam && earlier
      ? [{ loom, beam, earlier, since: Math.max(beam.startAt.getTime(), earlier.lastCountAt ?? 0) }]
      : [];
  });
  const uncountedTime = await loadUncountedTime(
    context,
    loaded.filter(({ loom }) => !loom.gatewayId),
  );

  return loaded.map(({ loom, beam, earlier }): Api.Beam => {
    const currentRows = current.get(loom.id) ?? [];
    const left =
      beam.lengthMetres === null
        ? null
        : Math.max(0, beam.lengthMetres - metresFrom(earlier, currentRows));
    // By the counted runs of the last days, or else by this one.
    const pace = paceOf(ended.get(loom.id) ?? []) || paceOf(currentRows.map(whileRunning));
    const metresPerMs = (pace * capacityOf(loom.ratedPicksPerMin, 1)) / loom.picksPerMetre;
    const runOut =
      left !== null && metresPerMs > 0 && loom.status !== 'idle'
        ? runOutAt(Math.max(0, left / metresPerMs - (uncountedTime.get(loom.id) ?? 0)), now, runs)
        : null;
    return {
      loomCode: loom.code,
      metresLeft: left === null ? null : roundTenth(left),
      runOutAt: toIsoOrNull(runOut),
      ...presentBeam(beam, styleNames),
    };
  });
};

/** Every beam of known length, the soonest to run out first. */
export const listRunningOut = async (context: Context, daysAhead?: number) => {
  const [looms, recent] = await Promise.all([
    listLooms(context, { retired: false }),
    selectRecentFigures(context),
  ]);
  const { currentRun } = recent;
  const loadCurrentRows = async () =>
    currentRun
      ? calculateRows(context, currentRun, looms, { withoutDowntime: true, withoutOperators: true })
      : [];
  const beams = await listBeams(context, looms, recent, loadCurrentRows, daysAhead);
  return sortBy(
    beams.filter((beam) => beam.metresLeft !== null),
    [(beam) => beam.runOutAt === null, 'runOutAt', 'metresLeft'],
  );
};

export const listBeamsDue = async (context: Context) =>
  (await listRunningOut(context, 1)).filter((beam) => isBeamDue(beam, context.now));
