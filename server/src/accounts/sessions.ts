import type { Tokens } from '@weftwatch/domain/contracts/accounts';
import { DAY } from '@weftwatch/domain/time';
import type { Transaction, WhereOptions } from 'sequelize';

import { idsOf } from '../db/byLoom';
import type { SessionRow } from '../db/models/credentials';
import { announce } from '../live/announce';
import { presentMember } from '../members/listMembers';
import { hashSecret, newSecret } from '../secrets';
import type { Services } from '../services';
import { signAccessToken } from './accessTokens';

const REFRESH_TOKEN_LIFE = 90 * DAY;

export const findMembership = ({ db }: Services, transaction: Transaction, userId: string) =>
  db.Member.findOne({ where: { userId, active: true }, transaction });

/** The next generation of a session's tokens, for the user's membership as it now stands. */
export const issueTokens = async (
  services: Services,
  transaction: Transaction,
  session: SessionRow,
): Promise<Tokens> => {
  const member = await findMembership(services, transaction, session.userId);
  const refreshToken = newSecret();
  await services.db.RefreshToken.create(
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

export const openSession = async (services: Services, transaction: Transaction, userId: string) => {
  const session = await services.db.Session.create({ userId, usedGeneration: 0 }, { transaction });
  return issueTokens(services, transaction, session);
};

/** Signs a user out of some sessions, or all: their tokens, sockets and push token go too. */
export const endSessions = async (
  services: Services,
  transaction: Transaction,
  userId: string,
  which: WhereOptions = {},
) => {
  const { db } = services;
  const ids = idsOf(await db.Session.findAll({ where: { ...which, userId }, transaction }));
  await db.Session.destroy({ where: { id: ids }, transaction });
  await db.Member.update(
    { pushToken: null },
    { where: { userId, pushSessionId: ids }, transaction },
  );

  const member = await findMembership(services, transaction, userId);
  if (member)
    await announce({ db, transaction, factory: { id: member.factoryId } }, 'members', [userId]);
};
