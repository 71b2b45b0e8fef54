import { MAX_CLOCK_LEAD } from '@weftwatch/domain/limits';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';

/**
 * The time of a change of status that gives none. It comes after the loom's latest change, which
 * can be a little ahead of now: that one got the lock first, or came from a fast clock.
 */
export const timeOfChange = ({ now }: Context, loom: LoomRow) => {
  const latest = loom.statusSince.getTime();
  return now < latest && latest <= now + MAX_CLOCK_LEAD ? latest : now;
};
