import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_CLOCK_LEAD } from '@weftwatch/domain/limits';

import type { LoomRow } from '../../db/models/Loom';
import type { WriteContext } from './writeOnce';

/**
 * When a change of status applies. One with no time of its own comes after the loom's latest, which
 * can be a little ahead of it: that one got the lock first, or came from a fast clock.
 */
export const timeOfChange = ({ madeAt }: WriteContext, write: Api.Write, loom: LoomRow) => {
  const latest = loom.statusSince.getTime();
  const isJustAhead = madeAt < latest && latest <= madeAt + MAX_CLOCK_LEAD;
  return !write.at && isJustAhead ? latest : madeAt;
};
