import type { Write } from '@weftwatch/domain/contracts/fields';
import { MAX_CLOCK_LEAD } from '@weftwatch/domain/limits';

import type { LoomFields } from '../db/models/looms';

/**
 * A move with no time of its own comes after the loom's latest. That one can be a little ahead:
 * it won the race for the lock, or came from a fast clock.
 */
export const timeOfMove = (write: Write, at: number, loom: LoomFields) => {
  const lead = loom.statusSince.getTime() - at;
  return !write.at && lead > 0 && lead <= MAX_CLOCK_LEAD ? at + lead : at;
};
