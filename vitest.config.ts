import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{core,station,server,dev}/src/**/*.test.ts',
      'test/{insights,native,server,station,system,upgrade,windows}/**/*.test.ts',
    ],
    globalSetup: 'test/prepare.ts',
    // Keeps two cores busy while one test waits, and stays within PostgreSQL's 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
