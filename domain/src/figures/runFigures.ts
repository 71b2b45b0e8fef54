import { sumBy } from 'es-toolkit';

import { capacityOf } from '../efficiency';
import { creditedOperatorAt } from '../operatorPeriods';
import { setupAt, type Setup } from '../setups';
import { cutAtEdges, lengthOf, overlap, spanAt, totalLength, without, type Span } from '../spans';
import {
  awakePartOf,
  ownTimeOf,
  periodAt,
  runningTimeIn,
  timeOffOf,
  workingTimeIn,
  type History,
  type StoppageSpan,
} from '../status/history';
import { MINUTE } from '../time';
import { gapsIn } from './gaps';
import { layCounts, panelCountOf, piecesOf, type LaidCount } from './layCounts';
import { creditChangesOf, type RunRecords } from './records';
import { shareOut } from './shareOut';
import type { Totals } from './totals';

export interface ReasonFigures {
  downtimeMs: number;
  count: number;
  /** The capacity that the downtime cost. */
  lostPicks: number;
}

/** One loom's unrounded figures in one run, for one operator, beam and style. Capacity is in picks. */
export interface Figures extends Required<Totals> {
  operatorId: string | null;
  beamId: string | null;
  styleId: string | null;
  reasons: Map<string | null, ReasonFigures>;
  /** The capacity of the run's gaps. While the run is under way, it is `uncountedCapacity` too. */
  gapCapacity: number;
  /** The part of that in which the loom ran. */
  gapRunningCapacity: number;
}

export interface RunWindow extends Span {
  /** A stoppage that began before this was counted in an earlier run. `null` in the first run. */
  previousEndAt: number | null;
}

/** The row that is credited with what happened at an instant. */
type RowAt = (at: number, operatorId?: string | null) => Figures;

const reasonIn = (row: Figures, reasonId: string | null) => {
  const known = row.reasons.get(reasonId);
  if (known) return known;

  const reason = { downtimeMs: 0, count: 0, lostPicks: 0 };
  row.reasons.set(reasonId, reason);
  return reason;
};

const addDowntime = (row: Figures, reasonId: string | null, downtimeMs: number, setup: Setup) => {
  if (downtimeMs === 0) return;
  const reason = reasonIn(row, reasonId);
  row.downtimeMs += downtimeMs;
  reason.downtimeMs += downtimeMs;
  reason.lostPicks += capacityOf(setup.ratedPicksPerMin, downtimeMs);
};

const addStops = (row: Figures, reasonId: string | null, count: number) => {
  row.stoppageCount += count;
  reasonIn(row, reasonId).count += count;
};

const addTime = (
  rowAt: RowAt,
  elapsed: Span,
  records: RunRecords,
  stoppages: StoppageSpan[],
  { gaps, isUnderWay }: { gaps: Span[]; isUnderWay: boolean },
) => {
  const { history } = records;
  const awake = awakePartOf(history, elapsed);

  for (const piece of cutAtEdges(awake, [
    ...timeOffOf(history),
    ...creditChangesOf(records),
    ...gaps,
  ])) {
    if (periodAt(history, 'retired', piece.startAt)) continue;
    const row = rowAt(piece.startAt);
    if (periodAt(history, 'idle', piece.startAt)) {
      row.idleMs += lengthOf(piece);
      continue;
    }

    const setup = setupAt(records.setups, piece.startAt);
    const capacity = capacityOf(setup.ratedPicksPerMin, lengthOf(piece));
    row.capacity += capacity;
    for (const stoppage of stoppages)
      addDowntime(row, stoppage.reasonId, overlap(stoppage, piece), setup);
    const isGap = spanAt(gaps, piece.startAt) !== undefined;
    if (!(isGap && isUnderWay)) row.capacityMetres += capacity / setup.picksPerMetre;
    if (isGap) {
      row.gapCapacity += capacity;
      row.gapRunningCapacity += capacityOf(
        setup.ratedPicksPerMin,
        totalLength(without(piece, stoppages)),
      );
    }
  }
};

const wasCountedBefore = ({ previousEndAt }: RunWindow, history: History, { startAt }: Span) =>
  previousEndAt !== null &&
  startAt < previousEndAt &&
  workingTimeIn(history, { startAt, endAt: previousEndAt }).length > 0;

const countStoppages = (
  rowAt: RowAt,
  run: RunWindow,
  history: History,
  stoppages: StoppageSpan[],
) => {
  if (stoppages.length === 0) return;
  const working = workingTimeIn(history, run);
  for (const stoppage of stoppages) {
    const first = working.find((span) => overlap(span, stoppage) > 0);
    if (first && !wasCountedBefore(run, history, stoppage))
      addStops(rowAt(Math.max(stoppage.startAt, first.startAt)), stoppage.reasonId, 1);
  }
};

/** What the loom's panel shows beyond the logged stops is "Unassigned", spread over the run. */
const addUnloggedStops = (rowAt: RowAt, run: Span, records: RunRecords, loggedStops: number) => {
  const panel = panelCountOf(records.counts);
  if (!panel) return;
  const span = { startAt: run.startAt, endAt: panel.at };
  const running = runningTimeIn(records.history, span);
  const pieces = piecesOf(span, running, creditChangesOf(records));

  if (panel.runMinutes !== null) {
    const unloggedMs = Math.max(0, totalLength(running) - panel.runMinutes * MINUTE);
    for (const { item: piece, picks: ms } of shareOut(unloggedMs, pieces, lengthOf)) {
      addDowntime(rowAt(piece.startAt), null, ms, setupAt(records.setups, piece.startAt));
    }
  }
  if (panel.stops !== null) {
    const unloggedStops = Math.max(0, panel.stops - loggedStops);
    for (const { item: piece, picks: stops } of shareOut(unloggedStops, pieces, lengthOf)) {
      addStops(rowAt(piece.startAt), null, stops);
    }
  }
};

const addProduction = (rowAt: RowAt, counts: LaidCount[], records: RunRecords) => {
  for (const { count, parts } of counts) {
    for (const part of parts) {
      const row = rowAt(part.startAt, count.operatorId);
      row.picks += part.picks;
      row.metres += part.metres;
    }
  }
  const changes = creditChangesOf(records);
  for (const bucket of records.buckets) {
    // A handover, a new beam or a new set-up in the middle of a bucket divides it.
    for (const { item: piece, picks } of shareOut(
      bucket.picks,
      cutAtEdges(bucket, changes),
      lengthOf,
    )) {
      const row = rowAt(piece.startAt);
      row.picks += picks;
      row.metres += picks / setupAt(records.setups, piece.startAt).picksPerMetre;
    }
  }
};

/** The one calculation behind every tile, detail, report and export. */
export const runFigures = (run: RunWindow, records: RunRecords, now: number) => {
  const { history, operatorPeriods, beams, buckets, handCountedUntil } = records;
  const rows: Figures[] = [];
  const rowAt: RowAt = (at, ownOperatorId) => {
    const operatorId = creditedOperatorAt(operatorPeriods, at, ownOperatorId);
    const beamId = spanAt(beams, at)?.id ?? null;
    const { styleId } = setupAt(records.setups, at);
    const known = rows.find(
      (row) => row.operatorId === operatorId && row.beamId === beamId && row.styleId === styleId,
    );
    if (known) return known;
    // The zeros are written out, since spreads are slow in Node 20 and every loom comes through here.
    const added: Figures = {
      operatorId,
      beamId,
      styleId,
      reasons: new Map(),
      gapCapacity: 0,
      gapRunningCapacity: 0,
      picks: 0,
      metres: 0,
      capacity: 0,
      capacityMetres: 0,
      uncountedCapacity: 0,
      downtimeMs: 0,
      idleMs: 0,
      stoppageCount: 0,
    };
    rows.push(added);
    return added;
  };

  const isUnderWay = now < run.endAt;
  const stoppages = ownTimeOf(history.stoppages);
  const counts = layCounts(run, records);
  // A gateway may yet send its picks, so its gaps are looked for only once the run has ended.
  const knownUntil = isUnderWay ? Math.min(now + 1, handCountedUntil) : run.endAt;
  const accountedFor = [...counts.map(({ span }) => span), ...buckets];
  const gaps = gapsIn({ startAt: run.startAt, endAt: knownUntil }, history, accountedFor, now);

  addTime(rowAt, { startAt: run.startAt, endAt: Math.min(run.endAt, now) }, records, stoppages, {
    gaps,
    isUnderWay,
  });
  countStoppages(rowAt, run, history, stoppages);
  addUnloggedStops(
    rowAt,
    run,
    records,
    sumBy(rows, (row) => row.stoppageCount),
  );
  addProduction(rowAt, counts, records);
  if (isUnderWay) for (const row of rows) row.uncountedCapacity = row.gapCapacity;
  return { rows, counts, gaps };
};

export type RunFigures = ReturnType<typeof runFigures>;
