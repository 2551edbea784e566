import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    setupFiles: 'test/support/resetModules.ts',
    isolate: false,
    // Each worker holds connection pools, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
