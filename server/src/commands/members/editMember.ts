import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { Invite } from '../../db/models/Invite';
import { Member } from '../../db/models/Member';
import { presentMember } from '../../queries/accounts/listMembers';
import { checkShiftsExist } from '../../queries/schedule/listShifts';
import { releaseLooms } from '../assignments/releaseLooms';
import { publish, publishResync } from '../notices/publish';

const worksLooms = ({ role, active }: Api.Member) => role === 'operator' && active;

export const editMember = async (context: Context, userId: string, change: Api.MemberChange) => {
  const { transaction } = context;
  // Under this lock, two managers who step down at once cannot each count on the other staying.
  await lockFactory(context, context.factory.id);
  const member = orNotFound(await Member.findOne(within(context, { userId })));
  const workedLooms = worksLooms(member);
  if (change.shiftIds) await checkShiftsExist(context, change.shiftIds);

  await member.update(change, { transaction });
  const managers = await Member.count(within(context, { role: 'manager', active: true }));
  if (managers === 0) throw new Refusal('last_manager');

  if (!member.active) {
    await member.update({ pushToken: null }, { transaction });
    const waysBackIn = within(context, { email: member.email, state: 'pending' });
    await Invite.update({ state: 'revoked' }, waysBackIn);
  }
  if (workedLooms && !worksLooms(member)) await releaseLooms(context, userId);
  await publish(context, 'members', [userId]);
  await publishResync(context);
  return presentMember(member);
};
