import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { Member } from '@weftwatch/domain/contracts/members';
import { chunk, difference, keyBy } from 'es-toolkit';

import type { Snapshot } from '../redux/snapshot';
import { keysUnder, readAllUnder, type KeyValueStore } from './stores';

// The snapshot is only a copy. To change its shape, change the number, and the old one is dropped.
const ALL = 'snapshot/';
const prefixOf = ({ factoryId, userId }: Member) => `${ALL}3/${factoryId}/${userId}/`;

// Android cannot read back a value of more than about 2 MB.
const TILES_PER_KEY = 500;

export const saveSnapshot = async (store: KeyValueStore, member: Member, snapshot: Snapshot) => {
  const { tiles, ...rest } = snapshot;
  const prefix = prefixOf(member);
  const pairs = chunk(Object.values(tiles), TILES_PER_KEY).map((some, index): [string, string] => [
    `${prefix}tiles/${index}`,
    JSON.stringify(some),
  ]);
  pairs.push([`${prefix}rest`, JSON.stringify(rest)]);

  await store.multiSet(pairs);
  await store.multiRemove(
    difference(
      await keysUnder(store, ALL),
      pairs.map(([key]) => key),
    ),
  );
};

export const readSnapshot = async (
  store: KeyValueStore,
  member: Member,
): Promise<Snapshot | null> => {
  const [rest] = await readAllUnder<Omit<Snapshot, 'tiles'>>(store, `${prefixOf(member)}rest`);
  const tiles = await readAllUnder<Tile[]>(store, `${prefixOf(member)}tiles/`);
  return rest ? { ...rest, tiles: keyBy(tiles.flat(), (tile) => tile.id) } : null;
};

export const clearSnapshots = async (store: KeyValueStore) =>
  store.multiRemove(await keysUnder(store, ALL));
