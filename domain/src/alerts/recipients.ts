import { uniq } from 'es-toolkit';

import type { Alert } from '../contracts/alerts';
import type { Member } from '../contracts/members';
import { canManage } from '../permissions';

type Listener = Pick<Member, 'userId' | 'role' | 'shiftIds' | 'fitter' | 'ownStopsPush'>;

interface Occasion {
  type: Alert['type'];
  /** The shift under way, and who has the alert's loom in it. */
  shiftId?: string;
  operatorId?: string;
  escalates: boolean;
}

/** Who is pushed about a new alert. `listeners` are those who have push on, and a device that takes it. */
export const recipientsOf = <Given extends Listener>(
  listeners: readonly Given[],
  { type, shiftId, operatorId, escalates }: Occasion,
) => {
  const responders = listeners
    .filter(({ role, fitter }) => role === 'supervisor' || (fitter && type === 'breakdown'))
    .filter(({ shiftIds }) => shiftIds.length === 0 || shiftIds.some((id) => id === shiftId));
  const weavers = listeners.filter(
    ({ userId, ownStopsPush }) => ownStopsPush && userId === operatorId && type === 'stoppage',
  );
  const managersWait = escalates && responders.length > 0;

  return {
    managersWait,
    recipients: uniq([
      ...responders,
      ...weavers,
      ...(managersWait ? [] : listeners.filter(canManage)),
    ]),
  };
};
