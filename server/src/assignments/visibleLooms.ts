import { canSupervise, type Actor } from '@weftwatch/domain/permissions';

import type { Scope } from '../db/scope';
import { loadOwnLooms } from './loadHoldings';

/** The looms whose alerts and open questions a member sees. `null` means all. */
export const visibleLoomIds = async (scope: Scope, member: Actor) =>
  canSupervise(member) ? null : (await loadOwnLooms(scope, member.userId))(member.userId);
