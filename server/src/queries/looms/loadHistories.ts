import { NEVER } from '@weftwatch/domain/status/history';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { selectFullHistories } from '../../db/sql/read/selectFullHistories';

type HistoryLoom = Pick<LoomRow, 'id' | 'wokeAt'>;

/** One loom's history, out of what `selectHistories` or `selectFullHistories` found. */
export const historyOf = <Stop, Period>(
  loom: HistoryLoom,
  found: Map<string, { stoppages: readonly Stop[] | null; periods: readonly Period[] | null }>,
) => ({
  wokeAt: loom.wokeAt?.getTime() ?? NEVER,
  stoppages: found.get(loom.id)?.stoppages ?? [],
  periods: found.get(loom.id)?.periods ?? [],
});

/** Each loom with its history from an instant on, which is what a rule for that instant must see. */
export const loadHistories = async <Given extends HistoryLoom>(
  context: Context,
  looms: readonly Given[],
  from: number,
) => {
  const found = await selectFullHistories(
    context,
    looms.map(({ id }) => ({ loomId: id, from })),
  );
  return looms.map((loom) => ({ loom, history: historyOf(loom, found) }));
};

export const loadHistory = async (context: Context, loom: HistoryLoom, from: number) =>
  historyOf(loom, await selectFullHistories(context, [{ loomId: loom.id, from }]));
