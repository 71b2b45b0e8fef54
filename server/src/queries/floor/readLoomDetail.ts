import type * as Api from '@weftwatch/domain/contracts/types';
import { efficiencyPct } from '@weftwatch/domain/efficiency';
import { runFigures } from '@weftwatch/domain/figures/runFigures';
import { speedChart } from '@weftwatch/domain/figures/speed';
import { summarise } from '@weftwatch/domain/figures/summary';
import { operatorAt } from '@weftwatch/domain/operatorPeriods';
import { orNotFound } from '@weftwatch/domain/refusal';
import { timelineOf } from '@weftwatch/domain/status/history';
import { toIso } from '@weftwatch/domain/time';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { sumFiguresByLoom } from '../../db/sql/read/figureSums';
import { loadNames, presentPerson } from '../accounts/loadNames';
import { listBeams } from '../beams/listBeams';
import { figureRowsOf } from '../figures/calculateRows';
import { loadLoomRun } from '../figures/loadRunRecords';
import { loadReasonSlots, type ReasonSlot } from '../figures/reasonSlots';
import { reasonTotals } from '../figures/reasonTotals';
import { selectRecentFigures } from '../figures/selectFigures';
import { findLoom } from '../looms/listLooms';
import {
  nameOfRun,
  presentRun,
  previousRunEnd,
  runNamed,
  runsBeside,
  type StoredRun,
} from '../schedule/storedRuns';
import { loadTiles } from './loadTiles';
import { presentRunCount } from './presentRunCount';

const TOP_REASONS = 5;

const BETWEEN_RUNS = { rows: [], ofRun: { shift: null, operator: null, timeline: [], speed: [] } };

const describeRun = async (
  context: Context,
  run: StoredRun,
  loom: LoomRow,
  slots: ReasonSlot[],
) => {
  const { now } = context;
  const previousEndAt = await previousRunEnd(context, run);
  const records = await loadLoomRun(context, run, loom, {
    since: previousEndAt,
    everyBucket: true,
  });
  const figures = runFigures({ ...run, previousEndAt }, records, now);
  const operatorId = operatorAt(run, records.operatorPeriods, now);
  const names = await loadNames(context, [operatorId]);
  const elapsed = { startAt: run.startAt, endAt: Math.min(run.endAt, now) };
  const rows = figureRowsOf(figures, records, slots);

  const runCount = presentRunCount(figures, records.counts);
  const ofRun = {
    ...runCount,
    efficiencyPct: efficiencyPct(runCount),
    shift: presentRun(run),
    operator: operatorId ? presentPerson(names, operatorId) : null,
    timeline: timelineOf(records.history, elapsed).map(({ status, startAt, endAt }) => ({
      status,
      startAt: toIso(startAt),
      endAt: toIso(endAt),
    })),
    speed: speedChart(elapsed, records, figures).map(({ startAt, picksPerMin }) => ({
      startAt: toIso(startAt),
      picksPerMin,
    })),
  };
  return { rows, ofRun };
};

export const readLoomDetail = async (
  context: Context,
  loomId: string,
  { shiftId, date }: Partial<Api.RunName>,
): Promise<Api.LoomDetail> => {
  const [loom, recent, slots] = await Promise.all([
    findLoom(context, loomId),
    selectRecentFigures(context, { loomIds: [loomId] }),
    loadReasonSlots(context),
  ]);
  const run =
    shiftId && date ? orNotFound(await runNamed(context, { shiftId, date })) : recent.currentRun;
  const describe = (one?: StoredRun) =>
    one ? describeRun(context, one, loom, slots) : BETWEEN_RUNS;
  const [{ tiles }, current, ended, { previous, next }] = await Promise.all([
    loadTiles(context, [loomId]),
    describe(recent.currentRun),
    sumFiguresByLoom(context, recent, slots.length),
    runsBeside(context, run ?? { startAt: context.now, endAt: context.now }),
  ]);
  const shown = run?.id === recent.currentRun?.id ? current : await describe(run);
  const [beam] = await listBeams(context, [loom], recent, async () => current.rows);

  return {
    ...orNotFound(tiles[0]),
    ...summarise(shown.rows),
    ...shown.ofRun,
    previous: nameOfRun(previous),
    next: nameOfRun(next),
    topReasons: reasonTotals(slots, [...ended, ...current.rows], TOP_REASONS),
    beam: beam ?? null,
  };
};
