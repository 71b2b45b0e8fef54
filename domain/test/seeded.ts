/** The same cases on every run. `SEED=7 RUNS=20 npx vitest run` tries twenty times as many others. */
export const seeded = (runs) => ({
  seed: Number(process.env.SEED ?? 1),
  numRuns: runs * Number(process.env.RUNS ?? 1),
});
