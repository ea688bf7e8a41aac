import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{core,station,server,dev}/src/**/*.test.ts',
      'test/{server,station,system}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
