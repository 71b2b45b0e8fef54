import type * as Api from '@weftwatch/domain/contracts/types';
import { DAY } from '@weftwatch/domain/time';
import type { Attributes, Transaction, WhereOptions } from 'sequelize';

import { Member } from '../../db/models/Member';
import { RefreshToken } from '../../db/models/RefreshToken';
import { Session } from '../../db/models/Session';
import { signAccessToken } from '../../queries/accounts/accessTokens';
import { presentMember } from '../../queries/accounts/listMembers';
import { hashSecret, newSecret } from '../../secrets';
import type { Services } from '../../services';
import { publish } from '../notices/publish';

const REFRESH_TOKEN_LIFE = 90 * DAY;

export const findMembership = (transaction: Transaction | undefined, userId: string) =>
  Member.findOne({ where: { userId, active: true }, transaction });

/** The next generation of a session's tokens, for the user's membership as it now stands. */
export const issueTokens = async (
  services: Services,
  transaction: Transaction,
  session: Session,
): Promise<Api.Tokens> => {
  const member = await findMembership(transaction, session.userId);
  const refreshToken = newSecret();
  await RefreshToken.create(
    {
      hash: hashSecret(refreshToken),
      sessionId: session.id,
      generation: session.usedGeneration + 1,
      expiresAt: new Date(services.clock.now() + REFRESH_TOKEN_LIFE),
    },
    { transaction },
  );
  const accessToken = await signAccessToken(services, {
    sub: session.userId,
    sid: session.id,
    factoryId: member?.factoryId,
    role: member?.role,
  });
  return { accessToken, refreshToken, member: member && presentMember(member) };
};

export const openSession = async (
  services: Services,
  transaction: Transaction,
  userId: string,
  how: Partial<Pick<Attributes<Session>, 'madeWith' | 'deviceId'>> = {},
) => {
  const session = await Session.create({ userId, usedGeneration: 0, ...how }, { transaction });
  return issueTokens(services, transaction, session);
};

/** Closes those of a user's sockets whose tokens are no longer good. */
export const recheckSockets = async (
  { db }: Pick<Services, 'db'>,
  transaction: Transaction | undefined,
  userId: string,
) => {
  const member = await findMembership(transaction, userId);
  if (member)
    await publish({ db, transaction, factory: { id: member.factoryId } }, 'members', [userId]);
};

/** Signs a user out of some sessions, which may still send the writes that wait on their phones. */
export const leaveSending = async (
  services: Services,
  transaction: Transaction,
  userId: string,
  which: WhereOptions,
) => {
  await Session.update(
    { signedOutAt: new Date(services.clock.now()), pushToken: null },
    { where: { ...which, userId, signedOutAt: null }, transaction },
  );
  await recheckSockets(services, transaction, userId);
};

/** Signs a user out of some sessions, or all: their tokens, sockets and push tokens go too. */
export const endSessions = async (
  services: Services,
  transaction: Transaction,
  userId: string,
  which: WhereOptions = {},
) => {
  await Session.destroy({ where: { ...which, userId }, transaction });
  await recheckSockets(services, transaction, userId);
};
