import { capacityOf } from '../efficiency';
import { operatorAt } from '../operatorPeriods';
import { cutAtEdges, lengthOf, overlap, spanAt, type Span } from '../spans';
import { timeOffOf, periodAt } from '../status/history';
import { rateAt, rateChangesOf, type RunRecords } from './records';
import { shareOut } from './shareOut';

export interface Totals {
  picks: number;
  metres: number;
  /** In picks. */
  capacity: number;
  downtimeMs: number;
  idleMs: number;
  stoppageCount: number;
}

export interface ReasonFigures {
  downtimeMs: number;
  count: number;
  /** The capacity that the downtime cost. */
  lostPicks: number;
}

/** One loom's unrounded figures in one run, for one operator and beam. */
export interface Figures extends Totals {
  operatorId: string | null;
  beamId: string | null;
  reasons: Map<string | null, ReasonFigures>;
}

export interface RunWindow extends Span {
  /** A stoppage that began before this was counted in an earlier run. `null` in the first run. */
  previousEndAt: number | null;
}

const noTotals = (): Totals => ({
  picks: 0,
  metres: 0,
  capacity: 0,
  downtimeMs: 0,
  idleMs: 0,
  stoppageCount: 0,
});

export const sumTotals = (rows: readonly Totals[]) => {
  const total = noTotals();
  for (const row of rows) {
    total.picks += row.picks;
    total.metres += row.metres;
    total.capacity += row.capacity;
    total.downtimeMs += row.downtimeMs;
    total.idleMs += row.idleMs;
    total.stoppageCount += row.stoppageCount;
  }
  return total;
};

const reasonIn = (row: Figures, reasonId: string | null) => {
  const reason = row.reasons.get(reasonId) ?? { downtimeMs: 0, count: 0, lostPicks: 0 };
  row.reasons.set(reasonId, reason);
  return reason;
};

/** The row that is credited with what happened at an instant. */
type RowAt = (at: number, operatorId?: string | null) => Figures;

const addTime = (
  rowAt: RowAt,
  worked: Span,
  { history, rates, operatorPeriods, beams }: RunRecords,
) => {
  const changes = [...timeOffOf(history), ...rateChangesOf(rates), ...operatorPeriods, ...beams];

  for (const piece of cutAtEdges(worked, changes)) {
    if (periodAt(history, 'retired', piece.startAt)) continue;
    const row = rowAt(piece.startAt);
    if (periodAt(history, 'idle', piece.startAt)) {
      row.idleMs += lengthOf(piece);
      continue;
    }

    const { ratedPicksPerMin } = rateAt(rates, piece.startAt);
    row.capacity += capacityOf(ratedPicksPerMin, lengthOf(piece));
    for (const stoppage of history.stoppages) {
      const downtimeMs = overlap(stoppage, piece);
      if (downtimeMs === 0) continue;
      const reason = reasonIn(row, stoppage.reasonId);
      row.downtimeMs += downtimeMs;
      reason.downtimeMs += downtimeMs;
      reason.lostPicks += capacityOf(ratedPicksPerMin, downtimeMs);
    }
  }
};

const countStoppages = (rowAt: RowAt, run: RunWindow, { history }: RunRecords) => {
  for (const stoppage of history.stoppages) {
    const wasCounted = run.previousEndAt !== null && stoppage.startAt < run.previousEndAt;
    if (wasCounted || overlap(stoppage, run) === 0) continue;
    const row = rowAt(Math.max(stoppage.startAt, run.startAt));
    row.stoppageCount += 1;
    reasonIn(row, stoppage.reasonId).count += 1;
  }
};

const addProduction = (rowAt: RowAt, { counts, buckets, operatorPeriods, beams }: RunRecords) => {
  for (const count of counts) {
    const row = rowAt(count.at, count.operatorId);
    row.picks += count.picks;
    row.metres += count.metres;
  }
  for (const bucket of buckets) {
    // A handover or a new beam in the middle of a bucket divides it.
    const pieces = cutAtEdges(bucket, [...operatorPeriods, ...beams]);
    for (const { item: piece, picks } of shareOut(bucket.picks, pieces, lengthOf)) {
      const row = rowAt(piece.startAt);
      row.picks += picks;
      row.metres += bucket.metres * (picks / bucket.picks);
    }
  }
};

/** The one calculation behind every tile, detail, report and export. */
export const runFigures = (run: RunWindow, records: RunRecords, now: number): Figures[] => {
  const rows: Figures[] = [];
  const rowAt: RowAt = (at, ownOperatorId) => {
    const operatorId = ownOperatorId ?? operatorAt(run, records.operatorPeriods, at);
    const beamId = spanAt(records.beams, Math.min(at, run.endAt - 1))?.id ?? null;
    const known = rows.find((row) => row.operatorId === operatorId && row.beamId === beamId);
    if (known) return known;
    const added: Figures = { operatorId, beamId, reasons: new Map(), ...noTotals() };
    rows.push(added);
    return added;
  };

  const startAt = Math.max(run.startAt, records.history.wokeAt);
  addTime(rowAt, { startAt, endAt: Math.min(run.endAt, now) }, records);
  countStoppages(rowAt, run, records);
  addProduction(rowAt, records);
  return rows;
};
