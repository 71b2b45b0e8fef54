import type * as Api from '@weftwatch/domain/contracts/types';
import { MINUTE, SECOND } from '@weftwatch/domain/time';
import { errors, jwtVerify, SignJWT } from 'jose';

import { Member } from '../../db/models/Member';
import { Session } from '../../db/models/Session';
import { keyedHash } from '../../secrets';
import type { Services } from '../../services';
import { presentMember } from './listMembers';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

interface Claims extends Partial<Pick<Api.Member, 'factoryId' | 'role'>> {
  sub: string;
  sid: string;
}

export interface Caller {
  userId: string;
  sessionId: string;
  member: Api.Member | null;
  expiresAt: number;
}

const signingKey = ({ tokenSecret }: Services) => keyedHash(tokenSecret, 'access tokens');

export const signAccessToken = (services: Services, claims: Claims) =>
  new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(new Date(services.clock.now()))
    .setExpirationTime(new Date(services.clock.now() + ACCESS_TOKEN_LIFE))
    .sign(signingKey(services));

const readClaims = async (services: Services, token: string) => {
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(services.clock.now()) };
    return (await jwtVerify<Claims & { exp: number }>(token, signingKey(services), options))
      .payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
};

/** Whose token this is. `null` once it has expired, or they signed out, left or changed role. */
export const callerWith = async (
  services: Services,
  token: string,
  { isFloorWrite = false } = {},
): Promise<Caller | null> => {
  const claims = await readClaims(services, token);
  if (!claims) return null;

  const { sub: userId, sid: sessionId, factoryId, role, exp } = claims;
  const [session, member] = await Promise.all([
    Session.findByPk(sessionId, { raw: true }),
    factoryId && Member.findOne({ where: { userId, factoryId, role, active: true }, raw: true }),
  ]);
  if (!session || (session.sendsOnly && !isFloorWrite) || (factoryId && !member)) return null;
  return {
    userId,
    sessionId,
    member: member ? presentMember(member) : null,
    expiresAt: exp * SECOND,
  };
};
