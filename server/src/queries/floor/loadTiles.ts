import type * as Api from '@weftwatch/domain/contracts/types';
import { efficiencyPct, roundTenth } from '@weftwatch/domain/efficiency';
import { runFigures } from '@weftwatch/domain/figures/runFigures';
import { countedSpeed } from '@weftwatch/domain/figures/speed';
import { isOpen, totalLength } from '@weftwatch/domain/spans';
import {
  baseStatusAt,
  LATEST,
  NEVER,
  runningTimeIn,
  timeOffOf,
} from '@weftwatch/domain/status/history';
import { toIso } from '@weftwatch/domain/time';
import { compact, sumBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { inRun } from '../figures/loadProduction';
import { presentLoom } from '../looms/listLooms';
import { handCountedUntilOf } from '../looms/loadCountings';
import { historyOf } from '../looms/loadHistories';
import { setupsOf } from '../looms/loadSetups';
import type { StoredRun } from '../schedule/storedRuns';
import { loadTileRecords, type TileRecords } from './loadTileRecords';
import { NO_FIGURES, presentDialReading, presentRunCount } from './presentRunCount';

const NONE: never[] = [];

const tileOf = (loom: LoomRow, records: TileRecords, now: number, asOf: string): Api.Tile => {
  const history = historyOf(loom, records.histories);
  const bucketsIn = (run: StoredRun) =>
    records.bucketsApart.has(loom.id)
      ? inRun(records.bucketsApart, loom, run)
      : compact([records.fromGateways.sums[loom.id]]);

  const calculate = (run: StoredRun | undefined) => {
    if (!run) return { figures: NO_FIGURES, counts: NONE };

    const { startAt, endAt } = run;
    const counts = inRun(records.counts, loom, run);
    const ofLoom = {
      history,
      counts,
      buckets: bucketsIn(run),
      setups: setupsOf(loom, records.pastSetups),
      handCountedUntil: handCountedUntilOf(loom),
      operatorPeriods: NONE,
      beams: NONE,
    };
    return { figures: runFigures({ startAt, endAt, previousEndAt: null }, ofLoom, now), counts };
  };

  const { figures, counts } = calculate(records.current);
  const runCount = presentRunCount(figures, counts);
  const ended = records.ended && !loom.gatewayId ? calculate(records.ended) : null;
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
  const openStoppage = records.openStoppages.get(loom.id);

  return {
    revision: loom.revision,
    asOf,
    baseStatus: baseStatusAt(history, LATEST),
    isNew: history.wokeAt === NEVER && !timeOffOf(history).some(isOpen),
    efficiencyPct: efficiencyPct(runCount),
    picksPerMin:
      loom.status === 'running'
        ? (byHand?.picksPerMin ?? records.fromGateways.speeds[loom.id] ?? 0)
        : 0,
    metres: roundTenth(sumBy(figures.rows, (row) => row.metres)),
    openStoppageId: openStoppage?.id ?? null,
    openReasonId: openStoppage?.reasonId ?? null,
    openStoppageBy: openStoppage?.enteredBy ?? null,
    fitterName: openStoppage?.fitterName ?? null,
    lastReading: byHand?.dialReadings.at(-1)?.reading ?? null,
    byHand,
    endedRun: ended && presentRunCount(ended.figures, ended.counts),
    // The spreads come last: Node 20 is many times slower at adding fields after one.
    ...presentLoom(loom),
    ...runCount,
  };
};

/** All looms, or some, as the Floor shows them, and the run that their figures belong to. */
export const loadTiles = async (context: Context, loomIds?: string[]) => {
  const records = await loadTileRecords(context, loomIds);
  const asOf = toIso(context.now);
  return {
    run: records.current,
    tiles: records.looms.map((loom) => tileOf(loom, records, context.now, asOf)),
  };
};
