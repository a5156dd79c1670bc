import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: '../server/test/support/global-setup.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // A zone far from Europe/Rome exposes any time that the app shows in the zone of the device.
    timezoneId: 'America/Los_Angeles',
    // page.route does not see the requests that a service worker answers. Offline tests allow it again.
    serviceWorkers: 'block',
    // Tests then wait for no animation, and the map renders no frames between two views.
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
