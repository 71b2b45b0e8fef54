import { createHash } from 'node:crypto';

export const digestOf = (...seed: (string | number)[]) =>
  createHash('sha256').update(seed.join('/')).digest();

/** Dice that fall the same way whenever they are given the same seed. */
export const seededRandom = (...seed: (string | number)[]) => {
  let throws = 0;
  const next = () => digestOf(...seed, throws++).readUInt32BE() / 2 ** 32;
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)],
  };
};

export type Random = ReturnType<typeof seededRandom>;
