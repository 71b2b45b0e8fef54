import { overlap, spanAround, type Span } from '@weftwatch/domain/spans';
import {
  applyChanges,
  hasChanges,
  recordsIn,
  type Changes,
  type FullHistory,
} from '@weftwatch/domain/status/changes';
import { LATEST, latestStatusSince, statusAt } from '@weftwatch/domain/status/history';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { idsOf } from '../../db/rows';
import { markStale, type LoomSpan } from '../../db/sql/write/figureCache';
import {
  insertPeriods,
  insertStoppages,
  updateLoomStatuses,
  updatePeriods,
  updateStoppages,
} from '../../db/sql/write/storeHistories';

/** What a rule made of one locked loom's history. */
export interface LoomChanges {
  loom: Pick<LoomRow, 'id' | 'status' | 'statusSince'>;
  /** The history before the changes, from `at` on. */
  history: FullHistory;
  at: number;
  changes: Changes;
}

const saveRecords = async (context: Context, updates: LoomChanges[]) => {
  const changed = updates.flatMap(({ changes }) => changes.changed ?? []);
  const added = updates.flatMap(({ loom, changes }) =>
    (changes.added ?? []).map((record) => ({ loomId: loom.id, ...record })),
  );

  // Ends go first, since the database allows a loom one open stoppage.
  await updateStoppages(
    context,
    changed.filter((record) => record.kind === 'stoppage'),
  );
  await insertStoppages(
    context,
    added.filter((record) => record.kind === 'stoppage'),
  );
  await updatePeriods(
    context,
    changed.filter((record) => record.kind !== 'stoppage'),
  );
  await insertPeriods(
    context,
    added.filter((record) => record.kind !== 'stoppage'),
  );
};

const newStatusOf = ({ loom, history, at, changes }: LoomChanges) => {
  const after = applyChanges(history, changes);
  const status = statusAt(after, LATEST);
  // A batch may wake a new loom later than its first reading.
  const changedAt = after.wokeAt < history.wokeAt ? Math.max(at, after.wokeAt) : at;
  const withoutRecords = status === loom.status ? loom.statusSince.getTime() : changedAt;
  return {
    id: loom.id,
    status,
    since: latestStatusSince(after) ?? withoutRecords,
    wokeAt: after.wokeAt,
    startedAt: changes.startedAt,
  };
};

/** The time whose figures change: each record's, before and after, and that of stoppages it meets. */
const affectedTimeOf = ({ loom, history, changes }: LoomChanges): LoomSpan[] => {
  const records = recordsIn(changes);
  const ids = new Set(idsOf(records));
  const spans: Span[] = [
    ...records,
    ...[...history.stoppages, ...history.periods].filter(({ id }) => ids.has(id)),
  ];
  const { wokeAt = history.wokeAt } = changes;
  if (wokeAt !== history.wokeAt) {
    spans.push({
      startAt: Math.min(wokeAt, history.wokeAt),
      endAt: Math.max(wokeAt, history.wokeAt),
    });
  }
  if (spans.length === 0) return [];

  const own = spanAround(spans);
  const met = history.stoppages.filter((stoppage) => overlap(stoppage, own) > 0);
  return [{ loomId: loom.id, ...spanAround([own, ...met]) }];
};

/** Stores the added and changed records and each loom's status, and marks their figures stale. */
export const saveChanges = async (context: Context, allUpdates: LoomChanges[]) => {
  const updates = allUpdates.filter(({ changes }) => hasChanges(changes));
  await saveRecords(context, updates);
  await updateLoomStatuses(context, updates.map(newStatusOf));
  await markStale(context, updates.flatMap(affectedTimeOf));
};
