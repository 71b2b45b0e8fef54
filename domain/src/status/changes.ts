import type { History, StatusSpan, StoppageSpan } from './history';

export type Cause = Pick<StoppageSpan, 'reasonId' | 'breakdownAt'>;

export interface StoppageRecord extends StoppageSpan {
  id: string;
  kind: 'stoppage';
  note: string;
  /** `null` when a gateway reported it. */
  enteredBy: string | null;
  floorStopId: string | null;
  /** Set when nobody said that the loom ran again: the end is a guess, or the loom was set idle. */
  endedBy: 'guess' | 'idle' | null;
  /** What a gateway said, kept once a person's reason or kind has taken its place. */
  reported: Cause | null;
  /** Where that reason came from: a person's stoppage, a floor stop, or a change to this stoppage itself. */
  explainedBy: string | null;
}

export interface PeriodRecord extends StatusSpan {
  id: string;
  /** Set on idle time that a person entered. */
  enteredBy?: string;
  /** Set on idle time that arrived late, with no end, and was ended at the loom's next record. */
  endedBy?: 'guess' | null;
}

export type HistoryRecord = StoppageRecord | PeriodRecord;

/** A history with all that is stored about each record. Rules need this; figures need less. */
export interface FullHistory extends History {
  stoppages: readonly StoppageRecord[];
  periods: readonly PeriodRecord[];
}

/** What a rule decided about one loom's history. The server stores it. */
export interface Changes {
  added?: HistoryRecord[];
  changed?: HistoryRecord[];
  voided?: HistoryRecord[];
  wokeAt?: number;
  /** When it was started, by hand or by its gateway. Unlike a count or a stop, that cannot be voided. */
  startedAt?: number;
}

export const recordsIn = ({ added = [], changed = [], voided = [] }: Changes) => [
  ...added,
  ...changed,
  ...voided,
];

export const hasChanges = (changes: Changes) =>
  recordsIn(changes).length > 0 || changes.wokeAt !== undefined || changes.startedAt !== undefined;

/** Several steps as one. A record that more than one of them touched appears once, as it ended up. */
export const combine = (steps: readonly Changes[]): Changes => {
  const added = new Map<string, HistoryRecord>();
  const changed = new Map<string, HistoryRecord>();
  let wokeAt: number | undefined;
  let startedAt: number | undefined;
  for (const step of steps) {
    for (const record of step.added ?? []) added.set(record.id, record);
    for (const record of step.changed ?? []) {
      (added.has(record.id) ? added : changed).set(record.id, record);
    }
    wokeAt = step.wokeAt ?? wokeAt;
    startedAt = step.startedAt ?? startedAt;
  }
  const voided = steps.flatMap((step) => step.voided ?? []);
  return { added: [...added.values()], changed: [...changed.values()], voided, wokeAt, startedAt };
};

export const applyChanges = (history: FullHistory, changes: Changes): FullHistory => {
  if (!hasChanges(changes)) return history;
  const { added = [], changed = [], voided = [], wokeAt = history.wokeAt } = changes;
  const records = [...history.stoppages, ...history.periods, ...added]
    .filter((record) => !voided.some(({ id }) => id === record.id))
    .map((record) => changed.find(({ id }) => id === record.id) ?? record);
  return {
    wokeAt,
    stoppages: records.filter((record) => record.kind === 'stoppage'),
    periods: records.filter((record) => record.kind !== 'stoppage'),
  };
};

/** Applies a second rule to the history as some changes leave it. */
export const andThen = (
  history: FullHistory,
  first: Changes,
  rule: (history: FullHistory) => Changes,
) => combine([first, rule(applyChanges(history, first))]);
