import type { LoomStatus } from '../contracts/looms';
import { contains, cutAtEdges, OPEN, spanAt, type Span } from '../spans';

export interface StoppageSpan extends Span {
  id: string;
  /** When it became a breakdown. `null` on a plain stop. */
  breakdownAt: number | null;
  reasonId: string | null;
}

export interface StatusSpan extends Span {
  kind: 'idle' | 'offline' | 'retired';
}

/** The records that decide a loom's status. Whenever none of them says otherwise, it runs. */
export interface History {
  /** Until this instant the loom is new: idle, with no capacity. */
  wokeAt: number;
  stoppages: readonly StoppageSpan[];
  periods: readonly StatusSpan[];
}

/** The time of something that has not happened. */
export const NEVER = Infinity;

/** Later than any record. A device's clock may run a little ahead, so "now" is not late enough. */
export const LATEST = Number.MAX_SAFE_INTEGER;

export const periodAt = <Period extends StatusSpan>(
  { periods }: { periods: readonly Period[] },
  kind: StatusSpan['kind'],
  at: number,
) => periods.find((period) => period.kind === kind && contains(period, at));

/** The idle and retired periods: the time in which a loom has no capacity. */
export const timeOffOf = (history: History) =>
  history.periods.filter((period) => period.kind !== 'offline');

/** The status that a loom would have if it were not offline. */
export const baseStatusAt = (history: History, at: number): Exclude<LoomStatus, 'offline'> => {
  if (at < history.wokeAt || spanAt(timeOffOf(history), at)) return 'idle';
  const stoppage = spanAt(history.stoppages, at);
  if (!stoppage) return 'running';
  return stoppage.breakdownAt !== null && stoppage.breakdownAt <= at ? 'breakdown' : 'stopped';
};

export const statusAt = (history: History, at: number): LoomStatus =>
  periodAt(history, 'offline', at) ? 'offline' : baseStatusAt(history, at);

export const timelineOf = (history: History, window: Span) => {
  const breakdowns = history.stoppages.flatMap(({ breakdownAt }) => breakdownAt ?? []);
  const pieces = cutAtEdges(window, [
    ...history.stoppages,
    ...history.periods,
    ...[history.wokeAt, ...breakdowns].map((startAt) => ({ startAt, endAt: OPEN })),
  ]);

  const timeline: (Span & { status: LoomStatus })[] = [];
  for (const piece of pieces) {
    const status = statusAt(history, piece.startAt);
    const previous = timeline[timeline.length - 1];
    if (previous?.status === status) previous.endAt = piece.endAt;
    else timeline.push({ ...piece, status });
  }
  return timeline;
};

/** When the latest status began, if these records reach back that far. */
export const latestStatusSince = (history: History) => {
  const period = periodAt(history, 'offline', LATEST) ?? spanAt(history.periods, LATEST);
  if (period) return period.startAt;
  const stoppage = spanAt(history.stoppages, LATEST);
  if (stoppage) return stoppage.breakdownAt ?? stoppage.startAt;
  const ends = [...history.stoppages, ...history.periods].map((record) => record.endAt);
  return ends.length > 0 ? Math.max(...ends) : null;
};
