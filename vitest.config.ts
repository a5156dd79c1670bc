import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev,bench,web}/test/**/*.test.ts', 'test/phone-build/*.test.ts'],
    globalSetup: ['server/test/support/global-setup.ts'],
    setupFiles: ['test/fast-check-setup.ts'],
    // A zone far from Europe/Rome exposes code that depends on the process time zone.
    env: { TZ: 'America/Los_Angeles' },
    // The default leaves one of two cores idle. More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
