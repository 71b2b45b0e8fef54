import type { Member, MemberChange } from '@weftwatch/domain/contracts/members';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { releaseLooms } from '../assignments/releaseLooms';
import { within } from '../db/scope';
import { changeSettings } from '../factory/changeSettings';
import { announce } from '../live/announce';
import type { Services } from '../services';
import { checkShiftsExist } from '../shifts/listShifts';

const worksLooms = ({ role, active }: Member) => role === 'operator' && active;

/** Changes come one at a time, so two managers cannot both be the last but one to step down. */
export const editMember = (
  services: Services,
  caller: Member,
  userId: string,
  change: MemberChange,
) =>
  changeSettings(services, caller, async (scope) => {
    const { db, transaction } = scope;
    const member = orNotFound(await db.Member.findOne(within(scope, { userId })));
    const workedLooms = worksLooms(member);
    if (change.shiftIds) await checkShiftsExist(scope, change.shiftIds);

    await member.update(change, { transaction });
    const managers = await db.Member.count(within(scope, { role: 'manager', active: true }));
    if (managers === 0) throw new Refusal('last_manager');

    if (!member.active) {
      await member.update({ pushToken: null }, { transaction });
      const waysBackIn = within(scope, { email: member.email, state: 'pending' });
      await db.Invite.update({ state: 'revoked' }, waysBackIn);
    }
    if (workedLooms && !worksLooms(member)) await releaseLooms(scope, userId);
    await announce(scope, 'members', [userId]);
    return member;
  });
