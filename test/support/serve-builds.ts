import path from 'node:path';
import { registerDemoRoutes } from '@aste/dev/demo-routes';
import { registerWebApp } from '@aste/server/site/web-app';
import { registerStaffSite } from '@aste/server/staff/site';

const WEB_BUILD_DIRECTORY = process.env.WEB_BUILD_DIRECTORY ?? path.join(import.meta.dirname, '../../web/dist');
const STAFF_BUILD_DIRECTORY =
  process.env.STAFF_BUILD_DIRECTORY ?? path.join(import.meta.dirname, '../../backoffice/dist');
export const BLANK_MAP_STYLE_PATH = '/blank-map-style.json';

/** The `extendApp` of a test server that serves the production builds, with the demo base map and photos. */
export async function serveBuilds(app, services) {
  registerDemoRoutes(app);
  app.get(BLANK_MAP_STYLE_PATH, () => ({ version: 8, sources: {}, layers: [] }));
  await registerStaffSite(app, STAFF_BUILD_DIRECTORY);
  await registerWebApp(app, services, WEB_BUILD_DIRECTORY);
}
