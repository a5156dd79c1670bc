import path from 'node:path';
import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config.ts';

export default defineConfig(testConfig, {
  testDir: '.',
  globalSetup: path.join('..', testConfig.globalSetup),
  timeout: 1_500_000,
  expect: { timeout: 120_000 },
  use: { locale: 'it-IT', deviceScaleFactor: 1.5, hasBaseMap: true, actionTimeout: 120_000 },
});
