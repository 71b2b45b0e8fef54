import { createHash } from 'node:crypto';

// Park and Miller's generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

export const digestOf = (...seed: (string | number)[]) =>
  createHash('sha256').update(seed.join('/')).digest();

/** Dice that fall the same way whenever they are given the same seed. */
export const seededRandom = (...seed: (string | number)[]) => {
  let state = 1 + (digestOf(...seed).readUInt32BE() % (MODULUS - 1));
  const next = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)],
  };
};

export type Random = ReturnType<typeof seededRandom>;
