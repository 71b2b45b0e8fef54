import type { Member, Profile, ProfileChange } from '@weftwatch/domain/contracts/members';
import { orNotFound } from '@weftwatch/domain/refusal';

import type { Services } from '../services';
import { presentMember } from './listMembers';

export const presentProfile = ({ push }: Services, member: Member): Profile => ({
  ...presentMember(member),
  pushAvailable: push !== null,
});

export const editProfile = (
  { db }: Services,
  { userId, factoryId }: Member,
  sessionId: string,
  change: ProfileChange,
) =>
  db.sequelize.transaction(async (transaction) => {
    const { name, pushToken } = change;
    // Phones are shared. A token belongs to whoever signed in on it last.
    if (pushToken)
      await db.Member.update({ pushToken: null }, { where: { pushToken }, transaction });
    if (name) await db.User.update({ name }, { where: { id: userId }, transaction });

    const member = orNotFound(
      await db.Member.findOne({ where: { userId, factoryId }, transaction }),
    );
    if (pushToken) member.set({ pushSessionId: sessionId });
    return member.set(change).save({ transaction });
  });
