import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    setupFiles: 'test/support/setup.ts',
    // Importing the server and copying the database for every file takes as long as most tests.
    isolate: false,
    reporters: 'dot',
    // Each worker holds connection pools, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
