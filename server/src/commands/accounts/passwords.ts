import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';

import { newSecret } from '../../secrets';

// Keyboards compose the same accented or Indic letter in different ways.
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id, at the library's default cost. */
export const hashPassword = (password: string) => hash(normalised(password));

const decoyHash = once(() => hashPassword(newSecret()));

/** Takes as long with no user, so that the delay does not tell which accounts exist. */
export const isPasswordOf = async (
  user: { passwordHash: string | null } | null,
  password: string,
) => verify(user?.passwordHash ?? (await decoyHash()), normalised(password));
