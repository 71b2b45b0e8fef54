import type * as Api from '@weftwatch/domain/contracts/types';
import { efficiencyPct, roundTenth } from '@weftwatch/domain/efficiency';
import { runFigures } from '@weftwatch/domain/figures/runFigures';
import { countedSpeed } from '@weftwatch/domain/figures/speed';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { isOpen, totalLength } from '@weftwatch/domain/spans';
import {
  baseStatusAt,
  LATEST,
  NEVER,
  runningTimeIn,
  timeOffOf,
  type History,
} from '@weftwatch/domain/status/history';
import { toIso } from '@weftwatch/domain/time';
import { sumBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import { inRun } from '../figures/loadProduction';
import type { TileLoom } from '../looms/listLooms';
import { handCountedUntilOf } from '../looms/loadCountings';
import { historyOf } from '../looms/loadHistories';
import { setupsOf } from '../looms/loadSetups';
import type { StoredRun } from '../schedule/storedRuns';
import { loadTileRecords, type TileRecords } from './loadTileRecords';
import { NO_FIGURES, presentDialReading, presentRunCount } from './presentRunCount';

const NONE: never[] = [];

const calculate = (
  loom: TileLoom,
  history: History,
  run: StoredRun | undefined,
  records: TileRecords,
) => {
  if (!run) return { figures: NO_FIGURES, counts: NONE };

  const counts = inRun(records.counts, loom, run);
  const buckets = records.bucketsApart.has(loom.id) ? records.bucketsApart : records.bucketSums;
  const figures = runFigures(
    { startAt: run.startAt, endAt: run.endAt, previousEndAt: null },
    {
      history,
      counts,
      buckets: inRun(buckets, loom, run),
      setups: setupsOf(loom, records.pastSetups),
      handCountedUntil: handCountedUntilOf(loom),
      operatorPeriods: NONE,
      beams: NONE,
    },
    records.now,
  );
  return { figures, counts };
};

const tileOf = (loom: TileLoom, records: TileRecords, asOf: string): Api.Tile => {
  const { now } = records;
  const history = historyOf(loom, records.histories);
  const { figures, counts } = calculate(loom, history, records.current, records);
  const runCount = presentRunCount(figures, counts);
  const ended =
    records.ended && !loom.gatewayId ? calculate(loom, history, records.ended, records) : null;
  const countedFrom =
    counts.findLast(({ baseline }) => baseline)?.at ?? records.current?.startAt ?? now;
  const byHand = loom.gatewayId
    ? undefined
    : {
        picksPerMin: countedSpeed(figures.counts, history),
        runningMs: totalLength(runningTimeIn(history, { startAt: countedFrom, endAt: now })),
        panelSpeed: loom.panelSpeed,
        dialReadings: (records.dialReadings.get(loom.id) ?? []).map(presentDialReading),
      };
  const openStoppage = history.stoppages.find(isOpen);

  // Every field is named, since spreads are slow in Node 20 and a floor has hundreds of tiles.
  return {
    id: loom.id,
    factoryId: loom.factoryId,
    code: loom.code,
    hall: loom.hall,
    styleId: loom.styleId,
    ratedPicksPerMin: loom.ratedPicksPerMin,
    picksPerMetre: loom.picksPerMetre,
    counterMultiplier: loom.counterMultiplier,
    countedByPanel: loom.countedByPanel,
    gatewayId: loom.gatewayId,
    retired: loom.retired,
    status: loom.status,
    statusSince: loom.statusSince.toISOString(),
    picks: runCount.picks,
    capacity: runCount.capacity,
    uncountedCapacity: runCount.uncountedCapacity,
    lastCountAt: runCount.lastCountAt,
    counts: runCount.counts,
    revision: loom.revision,
    asOf,
    baseStatus: baseStatusAt(history, LATEST),
    isNew: history.wokeAt === NEVER && !timeOffOf(history).some(isOpen),
    efficiencyPct: efficiencyPct(runCount),
    picksPerMin:
      loom.status === 'running' ? (byHand?.picksPerMin ?? records.speeds.get(loom.id) ?? 0) : 0,
    metres: roundTenth(sumBy(figures.rows, (row) => row.metres)),
    openStoppageId: openStoppage?.id ?? null,
    openReasonId: openStoppage?.reasonId ?? null,
    openStoppageBy: openStoppage?.enteredBy ?? null,
    fitterName: (openStoppage?.id && records.fitterNames.get(openStoppage.id)) ?? null,
    lastReading: byHand?.dialReadings.at(-1)?.reading ?? null,
    byHand,
    endedRun: ended && presentRunCount(ended.figures, ended.counts),
  };
};

/** All looms, or some, as the Floor shows them, and the run that their figures belong to. */
export const loadTiles = async (context: Context, loomIds?: string[]) => {
  const records = await loadTileRecords(context, loomIds ?? null);
  const asOf = toIso(context.now);
  return {
    run: records.current,
    tiles: sortByCode(records.looms).map((loom) => tileOf(loom, records, asOf)),
  };
};
