import { startTestServer } from '@aste/server/test/support/test-server';
import { test as baseTest, expect } from '@playwright/test';
import { serveBuilds } from './serve-builds.ts';

/** Gives each test the real server, with an empty database of its own, serving the production build of the web app. */
export const test = baseTest.extend({
  /** Overrides for startTestServer. */
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer({ extendApp: serveBuilds, ...serverOptions });
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async page({ page }, provide) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
