import { startTestServer } from '@aste/server/test/support/test-server';
import { test as baseTest, expect } from '@playwright/test';
import { BLANK_MAP_STYLE_PATH, serveBuilds } from './serve-builds.ts';

/** Gives each test the real server, with an empty database of its own, serving the production build of the web app. */
export const test = baseTest.extend({
  /** Overrides for startTestServer. */
  serverOptions: [{}, { option: true }],
  /** Software WebGL draws the base map slowly, so the map is blank by default. */
  hasBaseMap: [false, { option: true }],

  async server({ serverOptions, hasBaseMap }, provide) {
    const server = await startTestServer({ extendApp: serveBuilds, ...serverOptions });
    if (!hasBaseMap) server.services.site.map_style_urls = { light: BLANK_MAP_STYLE_PATH, dark: BLANK_MAP_STYLE_PATH };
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
