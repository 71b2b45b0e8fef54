import type * as Api from '@weftwatch/domain/contracts/types';
import { Refusal } from '@weftwatch/domain/refusal';
import type { Transaction } from 'sequelize';

import { lock } from '../../db/locks';
import { RefreshToken } from '../../db/models/RefreshToken';
import { Session } from '../../db/models/Session';
import { hashSecret } from '../../secrets';
import type { Services } from '../../services';
import { endSessions, issueTokens, leaveSending } from './sessions';

const findChain = async (transaction: Transaction, refreshToken: string) => {
  const token = await RefreshToken.findByPk(hashSecret(refreshToken), { transaction });
  const session = token && (await Session.findByPk(token.sessionId, { lock, transaction }));
  return token && session ? { token, session } : null;
};

/**
 * Replies get lost on mill Wi-Fi, so a token works until its successor is used.
 * After that it can only be a copy, and using it revokes the chain.
 */
export const refresh = async (services: Services, refreshToken: string) => {
  const tokens = await services.db.sequelize.transaction(async (transaction) => {
    const chain = await findChain(transaction, refreshToken);
    if (!chain || chain.token.expiresAt.getTime() <= services.clock.now()) return null;

    const { token, session } = chain;
    if (token.generation < session.usedGeneration) {
      await endSessions(services, transaction, session.userId, { id: session.id });
      return null;
    }
    await session.update({ usedGeneration: token.generation }, { transaction });
    return issueTokens(services, transaction, session);
  });
  // Thrown out here, so that a revocation is committed.
  if (!tokens) throw new Refusal('not_signed_in');
  return tokens;
};

export const signOut = (services: Services, { refreshToken, keepSending }: Api.SignOut) =>
  services.db.sequelize.transaction(async (transaction) => {
    const session = (await findChain(transaction, refreshToken))?.session;
    if (!session) return;
    const leave = keepSending ? leaveSending : endSessions;
    await leave(services, transaction, session.userId, { id: session.id });
  });
