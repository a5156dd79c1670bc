import { createApp } from '../../src/app.ts';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { addLots } from './add-lots.ts';
import { createApiClient } from './api-client.ts';
import { createTestDatabase } from './test-database.ts';

/**
 * Starts the real application on a loopback port, over a database of its own. `extendApp` can add routes before it
 * listens; other options override those of createApp. Works under any test runner.
 */
export async function startTestServer({ extendApp, ...overrides } = {}) {
  const database = await createTestDatabase();
  const logger = overrides.logger ?? createLogger('error');
  const pool = createPool(database.url, logger);
  const services = {
    db: createDatabase(pool),
    pool,
    logger,
    now: () => new Date(),
    site: {
      public_url: '',
      is_demo: false,
      map_style_urls: { light: '/dev/map/light.json', dark: '/dev/map/dark.json' },
    },
    publicRateLimit: 1_000_000,
    trustedProxies: 'loopback',
    ...overrides,
  };
  const app = await createApp(services);
  await extendApp?.(app, services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  services.site.public_url = url;

  return {
    ...createApiClient(url),
    url,
    databaseUrl: database.url,
    db: services.db,
    services,
    addLots: (lots) => addLots(services, lots),
    addLot: async (lot = {}) => (await addLots(services, [lot]))[0],
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await services.db.destroy();
      await database.drop();
    },
  };
}
