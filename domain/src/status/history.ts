import type { LoomStatus } from '../contracts/looms';
import { contains, cutAtEdges, lengthOf, OPEN, spanAt, without, type Span } from '../spans';

export interface StoppageSpan extends Span {
  /** Figures do without it. */
  id?: string;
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
  const stoppages = history.stoppages.filter((stoppage) => contains(stoppage, at));
  if (stoppages.length === 0) return 'running';
  const isBroken = stoppages.some(({ breakdownAt }) => breakdownAt !== null && breakdownAt <= at);
  return isBroken ? 'breakdown' : 'stopped';
};

export const awakePartOf = (history: History, { startAt, endAt }: Span): Span => ({
  startAt: Math.max(startAt, history.wokeAt),
  endAt,
});

/** The parts of a span in which a loom has capacity. */
export const workingTimeIn = (history: History, span: Span) =>
  without(awakePartOf(history, span), timeOffOf(history));

/** The parts of a span in which it ran. */
export const runningTimeIn = (history: History, span: Span) =>
  without(awakePartOf(history, span), [...timeOffOf(history), ...history.stoppages]);

/** Earliest first and then longest, with a fixed order for equals. */
export const inOrderOfStart = <Stop extends StoppageSpan>(stoppages: readonly Stop[]) =>
  [...stoppages].sort((a, b) => {
    if (a.startAt !== b.startAt) return a.startAt - b.startAt;
    if (a.endAt !== b.endAt) return b.endAt - a.endAt;
    return `${b.reasonId ?? ''} ${b.id}`.localeCompare(`${a.reasonId ?? ''} ${a.id}`);
  });

/**
 * Stoppages may overlap, and a minute counts once: for the one that began first.
 * This gives each its own minutes, and leaves out those that lie inside a longer one.
 */
export const ownTimeOf = <Stop extends StoppageSpan>(stoppages: readonly Stop[]) => {
  const own: Stop[] = [];
  for (const stoppage of inOrderOfStart(stoppages)) {
    const coveredUntil = own[own.length - 1]?.endAt ?? stoppage.startAt;
    if (coveredUntil <= stoppage.startAt) own.push(stoppage);
    else if (coveredUntil < stoppage.endAt) own.push({ ...stoppage, startAt: coveredUntil });
  }
  return own;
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
  const ends = [...history.stoppages, ...history.periods]
    .filter((record) => lengthOf(record) > 0)
    .map((record) => record.endAt);
  return ends.length > 0 ? Math.max(...ends) : null;
};
