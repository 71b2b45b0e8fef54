import { readAllUnder, type KeyValueStore } from '../storage/stores';
import type { QueuedWrite } from './writes';

// These outlive releases. A change of shape needs a new version, and a migration in `read`.
const VERSION = 1;

interface SavedWrite {
  version: number;
  write: QueuedWrite;
}

/** One member's writes on disk, each under its own key, so that saving one never touches another. */
export const savedWrites = (store: KeyValueStore, userId: string) => {
  const prefix = `outbox/${userId}/`;
  return {
    save: (write: QueuedWrite) =>
      store.setItem(
        prefix + write.id,
        JSON.stringify({ version: VERSION, write } satisfies SavedWrite),
      ),

    remove: (ids: string[]) => store.multiRemove(ids.map((id) => prefix + id)),

    /** What a newer release saved stays on disk, untouched, for that release. */
    read: async () =>
      (await readAllUnder<SavedWrite>(store, prefix))
        .filter(({ version }) => version === VERSION)
        .map(({ write }) => write),
  };
};
