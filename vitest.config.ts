import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Small files go last by default, and this one would then run alone for minutes. */
class BundlesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification): number =>
      moduleId.includes('phone-bundles') ? 0 : 1;
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  test: {
    include: [
      '{core,station,server,dev}/src/**/*.test.ts',
      'test/{insights,server,station,system,upgrade,windows}/**/*.test.ts',
    ],
    globalSetup: 'test/prepare.ts',
    // Uses both of two cores, and stays within PostgreSQL's default of 100 connections on many.
    maxWorkers: Math.min(availableParallelism(), 3),
    sequence: { sequencer: BundlesFirst },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
