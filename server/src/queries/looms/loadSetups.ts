import { setupAt, setupsFrom, type Setup, type Setups } from '@weftwatch/domain/setups';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { LoomSetup } from '../../db/models/LoomSetup';
import { groupByLoom, idsOf } from '../../db/rows';

/** By loom, its whole timeline. A loom that was never changed has none. */
export const loadSetups = async ({ transaction }: Context, loomIds: string[]) => {
  if (loomIds.length === 0) return new Map<string, Setups>();
  const changes = await LoomSetup.findAll({
    where: { loomId: loomIds, voidedAt: null },
    attributes: ['loomId', 'at', 'styleId', 'picksPerMetre', 'ratedPicksPerMin'],
    order: ['at', 'position'],
    raw: true,
    transaction,
  });
  const byLoom = groupByLoom(changes.map((change) => ({ ...change, at: change.at.getTime() })));
  return new Map([...byLoom].map(([loomId, ofLoom]) => [loomId, setupsFrom(ofLoom)]));
};

/** The set-ups that looms have given up since an instant. Most have given up none, and need no query. */
export const loadPastSetups = async (
  context: Context,
  looms: readonly { id: string; setupChangedAt: Date | number | null }[],
  since: number,
) => {
  const changed = looms.filter(
    ({ setupChangedAt }) => setupChangedAt !== null && setupChangedAt.valueOf() > since,
  );
  const timelines = await loadSetups(context, idsOf(changed));
  return new Map(
    [...timelines].map(([loomId, { past }]) => [loomId, past.filter(({ endAt }) => endAt > since)]),
  );
};

export const setupsOf = (
  loom: Setup & { id: string },
  pastSetups: Map<string, Setups['past']>,
): Setups => ({
  current: loom,
  past: pastSetups.get(loom.id) ?? [],
});

export const findSetupAt = async (context: Context, loom: LoomRow, at: number) =>
  setupAt(setupsOf(loom, await loadPastSetups(context, [loom], at)), at);
