import { keysUnder, type KeyValueStore } from '../storage/stores';
import type { Author, QueuedWrite } from './writes';

// These outlive releases. A change of shape needs a new version, and a migration in `read`.
const VERSION = 1;
const ALL = 'outbox/';

interface SavedWrite {
  version: number;
  write: Omit<QueuedWrite, 'author'> & { author?: Author };
}

const keyOf = ({ author, id }: QueuedWrite) => `${ALL}${author.userId}/${id}`;

/** The phone's writes on disk, each under its own key, so that saving one never touches another. */
export const savedWrites = (store: KeyValueStore) => ({
  save: (write: QueuedWrite) =>
    store.setItem(keyOf(write), JSON.stringify({ version: VERSION, write } satisfies SavedWrite)),
  remove: (writes: QueuedWrite[]) => store.multiRemove(writes.map(keyOf)),
  /** What a newer release saved stays on disk, untouched, for that release. */
  read: async () =>
    (await store.multiGet(await keysUnder(store, ALL))).flatMap(([key, text]) => {
      const saved: SavedWrite | null = JSON.parse(text ?? 'null');
      const author = { userId: key.split('/')[1] };
      return saved?.version === VERSION ? [{ author, ...saved.write } as QueuedWrite] : [];
    }),
});
