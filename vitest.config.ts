import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** These files run Metro for minutes. The default order, by file size, would start them last. */
const SLOW_FILES = ['test/phone-build/bundles.test.ts', 'dev/test/main.test.ts'];

class SlowFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const isSlow = ({ moduleId }: TestSpecification) => SLOW_FILES.some((filePath) => moduleId.endsWith(filePath));
    return [...files.filter(isSlow), ...(await super.sort(files.filter((file) => !isSlow(file))))];
  }
}

export default defineConfig({
  test: {
    include: ['{domain,server,dev,bench,web}/test/**/*.test.ts', 'test/phone-build/*.test.ts'],
    globalSetup: ['server/test/support/global-setup.ts'],
    setupFiles: ['test/fast-check-setup.ts'],
    // A zone far from Europe/Rome exposes code that depends on the process time zone.
    env: { TZ: 'America/Los_Angeles' },
    // No test mocks a module, so each worker loads the server once instead of once for every file.
    isolate: false,
    sequence: { sequencer: SlowFirstSequencer },
    // The default leaves one of two cores idle. More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
