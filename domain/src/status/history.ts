import type { LoomStatus } from '../contracts/looms';
import { contains, cutAtEdges, OPEN, spanAt, type Span } from '../spans';

export interface StoppageSpan extends Span {
  id: string;
  /** When it became a breakdown. `null` on a plain stop. */
  breakdownAt: number | null;
  reasonId: string | null;
  /** On one that a person is entering. It is stored with it, and plays no part in the rules. */
  entry?: { enteredBy: string; note: string; floorStopId?: string };
}

export interface Spell extends Span {
  kind: 'idle' | 'offline' | 'retired';
}

/** The records that decide a loom's status. Whenever none of them says otherwise, it runs. */
export interface History {
  /** Until this instant the loom is new: idle, with no capacity. */
  wokeAt: number;
  stoppages: readonly StoppageSpan[];
  spells: readonly Spell[];
}

export const NEVER = Infinity;

/** Later than any record. A device's clock may run a little ahead, so "now" is not late enough. */
export const LATEST = Number.MAX_SAFE_INTEGER;

export const spellAt = (history: History, kind: Spell['kind'], at: number) =>
  history.spells.find((spell) => spell.kind === kind && contains(spell, at));

/** The idle and retired spells: the time in which a loom has no capacity. */
export const restsOf = (history: History) =>
  history.spells.filter((spell) => spell.kind !== 'offline');

/** The status that "offline" covers without ending it. */
export const baseStatusAt = (history: History, at: number): Exclude<LoomStatus, 'offline'> => {
  if (at < history.wokeAt || spanAt(restsOf(history), at)) return 'idle';
  const stoppage = spanAt(history.stoppages, at);
  if (!stoppage) return 'running';
  return at >= (stoppage.breakdownAt ?? NEVER) ? 'breakdown' : 'stopped';
};

export const statusAt = (history: History, at: number): LoomStatus =>
  spellAt(history, 'offline', at) ? 'offline' : baseStatusAt(history, at);

export const timelineOf = (history: History, window: Span) => {
  const breakdowns = history.stoppages.map(({ breakdownAt }) => breakdownAt ?? NEVER);
  const pieces = cutAtEdges(window, [
    ...history.stoppages,
    ...history.spells,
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
  const spell = spellAt(history, 'offline', LATEST) ?? spanAt(history.spells, LATEST);
  if (spell) return spell.startAt;
  const stoppage = spanAt(history.stoppages, LATEST);
  if (stoppage) return stoppage.breakdownAt ?? stoppage.startAt;
  const ends = [...history.stoppages, ...history.spells].map((record) => record.endAt);
  return ends.length > 0 ? Math.max(...ends) : null;
};
