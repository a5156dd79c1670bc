import path from 'node:path';
import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config.ts';

export default defineConfig(testConfig, {
  testDir: '.',
  globalSetup: path.join('..', testConfig.globalSetup),
  timeout: 600_000,
  use: { locale: 'it-IT', deviceScaleFactor: 1.5, hasBaseMap: true, actionTimeout: 60_000 },
});
