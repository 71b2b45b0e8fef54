import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { Member } from '@weftwatch/domain/contracts/members';
import { chunk, difference, keyBy } from 'es-toolkit';

import type { Snapshot } from '../redux/snapshot';
import { keysUnder, readAllUnder, type KeyValueStore } from './stores';

// The snapshot is only a copy. To change its shape, change the number, and the old one is dropped.
const VERSION = 4;
const ALL = 'snapshot/';
const prefixOf = ({ factoryId }: Member) => `${ALL}${VERSION}/${factoryId}/`;

// Android cannot read back a value of more than about 2 MB.
const TILES_PER_KEY = 500;
const MOST_ALERTS = 500;

/** Tiles are saved once for the factory. Everything else is saved for each member. */
export const saveSnapshot = async (store: KeyValueStore, member: Member, snapshot: Snapshot) => {
  const { tiles, ...rest } = snapshot;
  const prefix = prefixOf(member);
  const pairs = chunk(Object.values(tiles), TILES_PER_KEY).map((some, index): [string, string] => [
    `${prefix}tiles/${index}`,
    JSON.stringify(some),
  ]);
  pairs.push([
    `${prefix}of/${member.userId}`,
    JSON.stringify({
      ...rest,
      alerts: { ...rest.alerts, items: rest.alerts.items.slice(0, MOST_ALERTS) },
    }),
  ]);

  await store.multiSet(pairs);
  const staleKeys = difference(
    await keysUnder(store, ALL),
    pairs.map(([key]) => key),
  );
  await store.multiRemove(staleKeys.filter((key) => !key.startsWith(`${prefix}of/`)));
};

export const readSnapshot = async (
  store: KeyValueStore,
  member: Member,
): Promise<Snapshot | null> => {
  const [rest] = await readAllUnder<Omit<Snapshot, 'tiles'>>(
    store,
    `${prefixOf(member)}of/${member.userId}`,
  );
  const tiles = await readAllUnder<Tile[]>(store, `${prefixOf(member)}tiles/`);
  return rest ? { ...rest, tiles: keyBy(tiles.flat(), (tile) => tile.id) } : null;
};

export const clearSnapshots = async (store: KeyValueStore) =>
  store.multiRemove(await keysUnder(store, ALL));
