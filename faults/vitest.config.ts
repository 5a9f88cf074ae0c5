import { defineConfig } from 'vitest/config';

// One file at a time: they share a PostgreSQL, and one of them restarts it.
export default defineConfig({
  test: {
    include: ['faults/*.test.ts'],
    fileParallelism: false,
    reporters: ['verbose'],
    testTimeout: 600_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 90_000, interval: 100 } },
  },
});
