import type * as Api from '@weftwatch/domain/contracts/types';
import { MINUTE, SECOND } from '@weftwatch/domain/time';
import { memoize } from 'es-toolkit';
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
  /** Such a session only sends the writes that were made by then. */
  signedOutAt: number | null;
}

// Given bytes, the library would import them again for every request.
const signingKeyOf = memoize((tokenSecret: string) =>
  crypto.subtle.importKey(
    'raw',
    keyedHash(tokenSecret, 'access tokens'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

export const signAccessToken = async (services: Services, claims: Claims) =>
  new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(new Date(services.clock.now()))
    .setExpirationTime(new Date(services.clock.now() + ACCESS_TOKEN_LIFE))
    .sign(await signingKeyOf(services.tokenSecret));

const readClaims = async (services: Services, token: string) => {
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(services.clock.now()) };
    const key = await signingKeyOf(services.tokenSecret);
    return (await jwtVerify<Claims & { exp: number }>(token, key, options)).payload;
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
  if (!session || (session.signedOutAt && !isFloorWrite) || (factoryId && !member)) return null;
  return {
    userId,
    sessionId,
    member: member ? presentMember(member) : null,
    expiresAt: exp * SECOND,
    signedOutAt: session.signedOutAt?.getTime() ?? null,
  };
};
