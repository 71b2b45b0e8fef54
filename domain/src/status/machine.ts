import { contains, OPEN, type Span } from '../spans';
import { restsOf, spellAt, type History, type Spell, type StoppageSpan } from './history';

// The moves of the status machine, for people and gateways alike. Records may arrive in any order,
// so each move applies at its own time. A move returns a new history and keeps untouched records
// as the same objects, which is how the caller finds what to store.

export const wake = (history: History, from: number): History =>
  from < history.wokeAt ? { ...history, wokeAt: from } : history;

/** A late record ends where the next stored one starts, so none ever overlap. */
const untilNextRecord = <T extends Span>(history: History, record: T): T => {
  const laterStarts = [...history.stoppages, ...restsOf(history)]
    .map((other) => other.startAt)
    .filter((startAt) => startAt > record.startAt);
  return { ...record, endAt: Math.min(record.endAt, ...laterStarts) };
};

export const addStoppage = (history: History, stoppage: StoppageSpan): History => ({
  ...history,
  stoppages: [...history.stoppages, untilNextRecord(history, stoppage)],
});

export const changeStoppage = (
  history: History,
  stoppage: StoppageSpan,
  change: Partial<StoppageSpan>,
): History => ({
  ...history,
  stoppages: history.stoppages.map((other) =>
    other === stoppage ? { ...stoppage, ...change } : other,
  ),
});

/** Ends the stoppage that holds this instant. So of two ends, the earlier wins. */
export const endStoppageAt = (history: History, at: number): History => {
  const stoppage = history.stoppages.find((other) => contains(other, at));
  return stoppage ? changeStoppage(history, stoppage, { endAt: at }) : history;
};

export const removeStoppage = (history: History, id: string): History => ({
  ...history,
  stoppages: history.stoppages.filter((stoppage) => stoppage.id !== id),
});

export const beginSpell = (history: History, kind: Spell['kind'], at: number, endAt = OPEN) => {
  if (spellAt(history, kind, at)) return history;
  const spell = { kind, startAt: at, endAt };
  // Only idle time is entered late. The server itself says when a loom is offline or retired.
  const added = kind === 'idle' ? untilNextRecord(history, spell) : spell;
  return { ...history, spells: [...history.spells, added] };
};

export const endSpell = (history: History, kind: Spell['kind'], at: number): History => {
  const spell = spellAt(history, kind, at);
  if (!spell) return history;
  const spells = history.spells.map((other) => (other === spell ? { ...spell, endAt: at } : other));
  return { ...history, spells };
};
