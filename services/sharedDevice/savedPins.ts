import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { NO_TRIES, type PinTries } from '@weftwatch/domain/pinTries';
import { getRandomBytes } from 'expo-crypto';

import { readSecret, type SecretStore } from '../storage/stores';

// No number of rounds could protect so few digits. The keychain does, so these stay quick on an old tablet.
const ROUNDS = 1000;

/** What lets an operator switch in with no connection. */
export interface SavedPin {
  salt: string;
  hash: string;
  /** The server's `pinSetAt` when this was saved. */
  setAt: string | null;
  tries: PinTries;
}

const hashOf = (pin: string, salt: string) => bytesToHex(pbkdf2(sha256, pin, salt, { c: ROUNDS }));

export const newSavedPin = (pin: string, setAt: string | null): SavedPin => {
  const salt = bytesToHex(getRandomBytes(16));
  return { salt, hash: hashOf(pin, salt), setAt, tries: NO_TRIES };
};

export const isSamePin = (saved: SavedPin, pin: string) => saved.hash === hashOf(pin, saved.salt);

export const savedPins = (secrets: SecretStore) => ({
  read: async (userId: string): Promise<SavedPin | null> =>
    JSON.parse((await readSecret(secrets, `pin.${userId}`)) ?? 'null'),
  save: (userId: string, pin: SavedPin) =>
    secrets.setItemAsync(`pin.${userId}`, JSON.stringify(pin)),
  remove: (userId: string) => secrets.deleteItemAsync(`pin.${userId}`),
});
