import type { LoomDetail } from '@weftwatch/domain/contracts/floor';
import { speedChart } from '@weftwatch/domain/figures/speed';
import { summarise } from '@weftwatch/domain/figures/summary';
import { operatorAt } from '@weftwatch/domain/holdings';
import { orNotFound } from '@weftwatch/domain/refusal';
import { timelineOf } from '@weftwatch/domain/status/history';
import { toIso } from '@weftwatch/domain/time';

import { listBeams } from '../beams/listBeams';
import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { rowsFromRecords } from '../figures/calculateRows';
import { loadBuckets } from '../figures/loadProduction';
import { loadRunRecords } from '../figures/loadRunRecords';
import { loadReasonSlots, type ReasonSlot } from '../figures/reasonSlots';
import { ENDED_FIGURES, selectRecentFigures } from '../figures/selectFigures';
import { reasonSums, reasonTotals, type ReasonSums } from '../figures/sums';
import { findLoom } from '../looms/listLooms';
import { loadPeople } from '../members/loadPeople';
import { presentRun, type StoredRun } from '../runs/storedRuns';
import { loadTiles } from './loadTiles';

const TOP_REASONS = 5;

const BETWEEN_RUNS = { rows: [], ofRun: { shift: null, operator: null, timeline: [], speed: [] } };

const describeRun = async (scope: Scope, run: StoredRun, loom: LoomFields, slots: ReasonSlot[]) => {
  const { now } = scope;
  const records = (await loadRunRecords(scope, run, [loom]))(loom);
  const buckets = (await loadBuckets(scope, run.id, [loom.id], [loom.id]))(loom.id);
  const operatorId = operatorAt(run, records.holdings, now);
  const personOf = await loadPeople(scope, [operatorId]);
  const elapsed = { startAt: run.startAt, endAt: now };
  const rows = rowsFromRecords({ run, slots, now }, loom.id, records);

  const ofRun = {
    shift: presentRun(run),
    operator: operatorId ? personOf(operatorId) : null,
    timeline: timelineOf(records.history, elapsed).map(({ status, startAt, endAt }) => ({
      status,
      startAt: toIso(startAt),
      endAt: toIso(endAt),
    })),
    speed: speedChart(elapsed, { ...records, buckets }).map(({ startAt, picksPerMin }) => ({
      startAt: toIso(startAt),
      picksPerMin,
    })),
  };
  return { rows, ofRun };
};

export const readLoomDetail = async (scope: Scope, loomId: string): Promise<LoomDetail> => {
  const [loom, recent, slots] = await Promise.all([
    findLoom(scope, loomId),
    selectRecentFigures(scope, { loomId }),
    loadReasonSlots(scope),
  ]);
  const [{ tiles }, { rows, ofRun }, ended] = await Promise.all([
    loadTiles(scope, [loomId]),
    recent.currentRun ? describeRun(scope, recent.currentRun, loom, slots) : BETWEEN_RUNS,
    sql<ReasonSums>(scope, `SELECT ${reasonSums(slots)} FROM ${ENDED_FIGURES}`, recent),
  ]);
  const [beam] = await listBeams(scope, [loom], recent, async () => rows);
  return {
    ...orNotFound(tiles[0]),
    ...summarise(rows),
    ...ofRun,
    topReasons: reasonTotals(slots, [...ended, ...rows], TOP_REASONS),
    beam: beam ?? null,
  };
};
