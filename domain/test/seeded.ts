/**
 * The same cases on every run, and other cases for each `variant`.
 * `SEED=7 RUNS=20 npx vitest run --testTimeout=0` tries twenty times as many new ones.
 */
export const seeded = (runs, variant = 0) => ({
  seed: Number(process.env.SEED ?? 1) * 100 + variant,
  numRuns: runs * Number(process.env.RUNS ?? 1),
});
