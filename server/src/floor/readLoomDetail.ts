import type { LoomDetail } from '@weftwatch/domain/contracts/floor';
import { runFigures } from '@weftwatch/domain/figures/runFigures';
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
import { loadBuckets } from '../figures/loadProduction';
import { loadRunRecords } from '../figures/loadRunRecords';
import { loadReasonSlots } from '../figures/reasonSlots';
import { FIGURES, selectRecentFigures, type Selection } from '../figures/selectFigures';
import { reasonSums, reasonTotals, type ReasonSums } from '../figures/sums';
import { findLoom } from '../looms/listLooms';
import { loadPeople } from '../members/loadPeople';
import { presentRun, type StoredRun } from '../runs/storedRuns';
import { loadTiles } from './loadTiles';

const TOP_REASONS = 5;

const BETWEEN_RUNS = {
  shift: null,
  downtimeMinutes: 0,
  idleMinutes: 0,
  stoppageCount: 0,
  operator: null,
  timeline: [],
  speed: [],
};

const describeRun = async (scope: Scope, run: StoredRun, loom: LoomFields) => {
  const { now } = scope;
  const records = (await loadRunRecords(scope, run, [loom]))(loom);
  const buckets = (await loadBuckets(scope, run.id, [loom.id], [loom.id]))(loom.id);
  const operatorId = operatorAt(run, records.holdings, now);
  const personOf = await loadPeople(scope, [operatorId]);
  const elapsed = { startAt: run.startAt, endAt: now };

  return {
    ...summarise(runFigures(run, records, now)),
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
};

const topReasons = async (scope: Scope, recent: Selection) => {
  const slots = await loadReasonSlots(scope);
  const sums = await sql<ReasonSums>(scope, `SELECT ${reasonSums(slots)} FROM ${FIGURES}`, recent);
  return reasonTotals(slots, sums).slice(0, TOP_REASONS);
};

export const readLoomDetail = async (scope: Scope, loomId: string): Promise<LoomDetail> => {
  const loom = await findLoom(scope, loomId);
  const [{ run, tiles }, recent] = await Promise.all([
    loadTiles(scope, [loom]),
    selectRecentFigures(scope, { loomId }),
  ]);
  const [ofRun, reasons, [beam]] = await Promise.all([
    run ? describeRun(scope, run, loom) : BETWEEN_RUNS,
    topReasons(scope, recent),
    listBeams(scope, [loom], recent),
  ]);
  return { ...orNotFound(tiles[0]), ...ofRun, topReasons: reasons, beam: beam ?? null };
};
