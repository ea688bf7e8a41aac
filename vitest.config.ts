import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{core,station,server,dev}/src/**/*.test.ts',
      'test/{insights,server,station,system,upgrade,windows}/**/*.test.ts',
    ],
    globalSetup: 'test/prepare.ts',
    // Uses both of two cores, and stays within PostgreSQL's default of 100 connections on many.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
