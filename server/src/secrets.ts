import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

/** For refresh tokens, invites and gateway credentials. */
export const newSecret = () => randomBytes(32).toString('base64url');

/** These secrets are too long to guess, so a fast hash is enough. */
export const hashSecret = (secret: string) => createHash('sha256').update(secret).digest('hex');

/** A value that only a holder of the server's secret can work out. */
export const keyedHash = (tokenSecret: string, text: string) =>
  createHmac('sha256', tokenSecret).update(text).digest();

/** For a code that a person types. */
export const newDigits = (length: number) => String(randomInt(10 ** length)).padStart(length, '0');

/** A plain hash of a few digits could be reversed by trying them all. */
export const hashDigits = (tokenSecret: string, text: string) =>
  keyedHash(tokenSecret, text).toString('hex');
