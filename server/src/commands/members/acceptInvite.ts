import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';
import type { Transaction } from 'sequelize';

import { lock, lockFactory } from '../../db/locks';
import { Invite } from '../../db/models/Invite';
import { JoinCode } from '../../db/models/JoinCode';
import { Loom } from '../../db/models/Loom';
import { Member } from '../../db/models/Member';
import { User } from '../../db/models/User';
import { refuseIfFull } from '../../db/refuseIfFull';
import { hashSecret } from '../../secrets';
import type { Services } from '../../services';
import { hashPassword } from '../accounts/passwords';
import { endSessions, findMembership, openSession } from '../accounts/sessions';
import { publishResync } from '../notices/publish';
import { freeStaffNumbers, tellNamesakesApart } from './staffNumbers';

/** Someone who created a factory by mistake may leave it, if nothing else is in it. */
const leaveEmptyFactory = async (services: Services, transaction: Transaction, userId: string) => {
  const { db } = services;
  const member = await findMembership(transaction, userId);
  if (!member) return;

  const { factoryId } = member;
  await lockFactory({ db, transaction }, factoryId);
  const members = await Member.count({ where: { factoryId, active: true }, transaction });
  const looms = await Loom.count({ where: { factoryId }, transaction });
  if (members > 1 || looms > 0) throw new Refusal('already_in_factory');

  await member.update({ active: false }, { transaction });
  await Invite.update(
    { state: 'revoked' },
    { where: { factoryId, state: 'pending' }, transaction },
  );
};

/** The account that is to have the invite's e-mail: the operator whom it names, or the one that has it. */
const findAccount = async (
  services: Services,
  transaction: Transaction,
  { email, userId }: Invite,
) => {
  const known = await User.findOne({ where: { email }, lock, transaction });
  if (known) {
    await endSessions(services, transaction, known.id);
    await leaveEmptyFactory(services, transaction, known.id);
  }
  if (!userId) return known;

  await known?.update({ email: null, passwordHash: null }, { transaction });
  await JoinCode.destroy({ where: { userId }, transaction });
  await endSessions(services, transaction, userId, { madeWith: 'code' });
  return User.findByPk(userId, { transaction });
};

/** The token proves the mailbox, so it sets the password and ends the account's other sessions. */
export const acceptInvite = (services: Services, { token, name, password }: Api.AcceptInvite) =>
  services.db.sequelize.transaction(async (transaction) => {
    const { clock } = services;
    const where = { tokenHash: hashSecret(token), state: 'pending' };
    const invite = await Invite.findOne({ where, lock, transaction });
    if (!invite || invite.expiresAt.getTime() <= clock.now())
      throw fieldRefusal('bad_invite', 'token');
    await invite.update({ state: 'accepted' }, { transaction });

    const { factoryId, email, role } = invite;
    const details = { name, email, passwordHash: await hashPassword(password) };
    const known = await findAccount(services, transaction, invite);
    const user = known
      ? await known.update(details, { transaction })
      : await User.create({ ...details, createdAt: new Date(clock.now()) }, { transaction });

    const context = { db: services.db, transaction, factory: { id: factoryId } };
    await lockFactory(context, factoryId);
    const [member] = await Member.findOrBuild({
      where: { factoryId, userId: user.id },
      transaction,
    });
    if (member.isNewRecord) await refuseIfFull(context, 'members');
    member.staffNumber ??= (await freeStaffNumbers(context))();
    await member
      .set({ name, shownName: name, email, role, active: true, shiftIds: [] })
      .save({ transaction });
    await tellNamesakesApart(context);
    await publishResync(context);
    return openSession(services, transaction, user.id);
  });
