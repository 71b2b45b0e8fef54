import { createHash, createHmac, randomBytes } from 'node:crypto';

/** For refresh tokens, invites and gateway credentials. */
export const newSecret = () => randomBytes(32).toString('base64url');

/** These secrets are too long to guess, so a fast hash is enough. */
export const hashSecret = (secret: string) => createHash('sha256').update(secret).digest('hex');

/** A value that only a holder of the server's secret can work out. */
export const keyedHash = (tokenSecret: string, text: string) =>
  createHmac('sha256', tokenSecret).update(text).digest();
