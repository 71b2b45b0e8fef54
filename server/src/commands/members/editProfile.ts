import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import type { Connection } from '../../db/context';
import { Member } from '../../db/models/Member';
import { User } from '../../db/models/User';
import { lockName } from '../../db/sql/write/postgres';
import { presentMember } from '../../queries/accounts/listMembers';
import type { Services } from '../../services';

export const presentProfile = ({ push }: Services, member: Api.Member): Api.Profile => ({
  ...presentMember(member),
  pushAvailable: push !== null,
});

/** Phones are shared. A token belongs to whoever gave it last, so claims on it take turns. */
const freePushToken = async (connection: Connection, pushToken: string) => {
  const { transaction } = connection;
  await lockName(connection, pushToken);
  await Member.update({ pushToken: null }, { where: { pushToken }, transaction });
};

export const editProfile = (
  { db }: Services,
  { userId, factoryId }: Api.Member,
  sessionId: string,
  change: Api.ProfileChange,
) =>
  db.sequelize.transaction(async (transaction) => {
    const { name, pushToken } = change;
    if (pushToken) await freePushToken({ db, transaction }, pushToken);
    if (name) await User.update({ name }, { where: { id: userId }, transaction });

    const member = orNotFound(await Member.findOne({ where: { userId, factoryId }, transaction }));
    if (pushToken) member.set({ pushSessionId: sessionId });
    return member.set(change).save({ transaction });
  });
