import path from 'node:path';
import { registerBaseMapRoutes } from '@aste/dev/base-map/base-map-routes';
import { registerWebApp } from '@aste/server/site/web-app';
import { registerStaffSite } from '@aste/server/staff/site';
import { startTestServer } from '@aste/server/test/support/test-server';
import { test as baseTest, expect } from '@playwright/test';

const WEB_BUILD_DIRECTORY = process.env.WEB_BUILD_DIRECTORY ?? path.join(import.meta.dirname, '../../web/dist');
const STAFF_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../backoffice/dist');

/** Gives each test the real server, with an empty database of its own, serving the production build of the web app. */
export const test = baseTest.extend({
  /** Overrides for startTestServer. */
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer({
      async extendApp(app, services) {
        registerBaseMapRoutes(app);
        await registerStaffSite(app, STAFF_BUILD_DIRECTORY);
        await registerWebApp(app, services, WEB_BUILD_DIRECTORY);
      },
      ...serverOptions,
    });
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
