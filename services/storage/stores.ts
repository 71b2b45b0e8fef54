import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** The keychain or keystore. */
export interface SecretStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

export const keysUnder = async (store: KeyValueStore, prefix: string) =>
  (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

export const readAllUnder = async <Value>(store: KeyValueStore, prefix: string) => {
  const pairs = await store.multiGet(await keysUnder(store, prefix));
  return pairs.flatMap(([, text]) => (text ? [JSON.parse(text) as Value] : []));
};

/** The keychain throws when it cannot decrypt, as after a restore. That secret is then as good as gone. */
export const readSecret = (secrets: SecretStore, key: string) =>
  secrets.getItemAsync(key).catch(() => null);
