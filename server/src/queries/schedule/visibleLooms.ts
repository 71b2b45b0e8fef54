import { canSupervise } from '@weftwatch/domain/permissions';

import type { MemberContext } from '../../db/context';
import { loadOwnLoomIds } from './loadOperatorPeriods';

/** The looms whose alerts and unexplained stoppages the member sees. `null` means all. */
export const visibleLoomIds = async (context: MemberContext) =>
  canSupervise(context.member) ? null : loadOwnLoomIds(context, context.member.userId);
