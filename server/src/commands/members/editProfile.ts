import type * as Api from '@weftwatch/domain/contracts/types';
import { Op } from 'sequelize';

import type { Connection, MemberContext } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { Session } from '../../db/models/Session';
import { User } from '../../db/models/User';
import { lockName } from '../../db/sql/write/postgres';
import { findMember, presentMember } from '../../queries/accounts/listMembers';
import type { Services } from '../../services';
import { publishResync } from '../notices/publish';
import { tellNamesakesApart } from './staffNumbers';

export const presentProfile = ({ push }: Services, member: Api.Member): Api.Profile => ({
  ...member,
  pushAvailable: push !== null,
});

/** Phones change hands. A token belongs to the sign-in that gave it last, so claims on it take turns. */
const freePushToken = async (connection: Connection, pushToken: string, sessionId: string) => {
  await lockName(connection, pushToken);
  await Session.update(
    { pushToken: null },
    { where: { pushToken, id: { [Op.ne]: sessionId } }, transaction: connection.transaction },
  );
};

export const editProfile = async (
  context: MemberContext,
  sessionId: string,
  { pushToken, pushPlatform, ...change }: Api.ProfileChange,
) => {
  const {
    transaction,
    member: { userId },
  } = context;
  if (change.name) await lockFactory(context, context.factory.id);
  const member = await findMember(context, userId);
  await member.update(change, { transaction });
  if (change.name) {
    await User.update({ name: change.name }, { where: { id: userId }, transaction });
    await tellNamesakesApart(context);
    await publishResync(context);
  }

  if (pushToken) await freePushToken(context, pushToken, sessionId);
  await Session.update(
    { pushToken, pushPlatform },
    { where: { id: sessionId, signedOutAt: null }, transaction },
  );
  return presentMember(await member.reload({ transaction }));
};
