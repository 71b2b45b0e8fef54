import type { Member, Profile, ProfileChange } from '@weftwatch/domain/contracts/members';
import { orNotFound } from '@weftwatch/domain/refusal';

import { sql, type Connection } from '../db/sql';
import type { Services } from '../services';
import { presentMember } from './listMembers';

export const presentProfile = ({ push }: Services, member: Member): Profile => ({
  ...presentMember(member),
  pushAvailable: push !== null,
});

/** Phones are shared. A token belongs to whoever gave it last, so claims on it take turns. */
const freePushToken = async (connection: Connection, pushToken: string) => {
  const { db, transaction } = connection;
  await sql(connection, 'SELECT pg_advisory_xact_lock(hashtext($pushToken))', { pushToken });
  await db.Member.update({ pushToken: null }, { where: { pushToken }, transaction });
};

export const editProfile = (
  { db }: Services,
  { userId, factoryId }: Member,
  sessionId: string,
  change: ProfileChange,
) =>
  db.sequelize.transaction(async (transaction) => {
    const { name, pushToken } = change;
    if (pushToken) await freePushToken({ db, transaction }, pushToken);
    if (name) await db.User.update({ name }, { where: { id: userId }, transaction });

    const member = orNotFound(
      await db.Member.findOne({ where: { userId, factoryId }, transaction }),
    );
    if (pushToken) member.set({ pushSessionId: sessionId });
    return member.set(change).save({ transaction });
  });
