import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev}/**/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // Each file has a server of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
  },
});
