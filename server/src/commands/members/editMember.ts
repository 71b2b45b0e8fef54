import type * as Api from '@weftwatch/domain/contracts/types';
import { canManage, canSupervise, worksLooms } from '@weftwatch/domain/permissions';
import { fieldRefusal, orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { compact } from 'es-toolkit';
import { Op, type WhereOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import { lock, lockFactory } from '../../db/locks';
import { Invite } from '../../db/models/Invite';
import { JoinCode } from '../../db/models/JoinCode';
import { Member } from '../../db/models/Member';
import { Session } from '../../db/models/Session';
import { presentMember } from '../../queries/accounts/listMembers';
import { checkShiftsExist } from '../../queries/schedule/listShifts';
import { releaseLooms } from '../assignments/releaseLooms';
import { publish, publishResync } from '../notices/publish';
import { tellNamesakesApart } from './staffNumbers';

/** A join code or a PIN is only ever an operator's, and so is a session that was made with one. */
const endAccessWithoutPassword = async ({ transaction }: Context, member: Member) => {
  const { userId } = member;
  await member.update({ pin: null }, { transaction });
  await JoinCode.destroy({ where: { userId }, transaction });
  await Session.destroy({ where: { userId, madeWith: ['code', 'pin'] }, transaction });
};

const revokeInvites = (context: Context, which: WhereOptions<Invite>[]) =>
  Invite.update({ state: 'revoked' }, within(context, { [Op.or]: which, state: 'pending' }));

export const editMember = async (context: Context, userId: string, change: Api.MemberChange) => {
  const { transaction } = context;
  // Under this lock, two managers who step down at once cannot each count on the other staying.
  await lockFactory(context, context.factory.id);
  const member = orNotFound(await Member.findOne({ ...within(context, { userId }), lock }));
  const before = presentMember(member);
  if (change.shiftIds) await checkShiftsExist(context, change.shiftIds);
  await member.update(change, { transaction });

  if (canSupervise(member) && !member.email) throw fieldRefusal('needs_password', 'role');
  const managers = await Member.count(within(context, { role: 'manager', active: true }));
  if (managers === 0) throw new Refusal('last_manager');

  if (!member.active)
    await revokeInvites(context, compact([{ userId }, member.email && { email: member.email }]));
  // An invite from release 1.0.0 does not say who sent it, so it may be theirs.
  if (before.active && canManage(before) && !(member.active && canManage(member)))
    await revokeInvites(context, [{ sentBy: userId }, { sentBy: null }]);
  if (worksLooms(before) && !worksLooms(member)) {
    await releaseLooms(context, userId);
    await endAccessWithoutPassword(context, member);
  }

  await tellNamesakesApart(context);
  await publish(context, 'members', [userId]);
  await publishResync(context);
  return presentMember(await member.reload({ transaction }));
};
