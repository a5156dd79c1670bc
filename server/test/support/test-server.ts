import { createMailbox } from '../../../dev/mailbox/mailbox.ts';
import { createApp } from '../../src/app.ts';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { openJobQueue, startMailWorker } from '../../src/jobs.ts';
import { createLogger } from '../../src/logger.ts';
import { startUploadWorker } from '../../src/staff/imports/upload-queue.ts';
import { addLots, updateLot } from './add-lots.ts';
import { createApiClient } from './api-client.ts';
import { addStaff } from './staff.ts';
import { createTestDatabase } from './test-database.ts';
import { addUser, waitForLinkToken } from './users.ts';

/**
 * Starts the real application on a loopback port, over a database of its own. `extendApp` can add routes before it
 * listens; `sharedDatabaseUrl` makes it a second copy of another server; other options override those of createApp.
 * Mail goes to `mailbox`, and no scheduled job runs. Works under any test runner.
 */
export async function startTestServer({ extendApp, sharedDatabaseUrl, ...overrides } = {}) {
  const database = sharedDatabaseUrl ? { url: sharedDatabaseUrl } : await createTestDatabase();
  const logger = overrides.logger ?? createLogger('error');
  const pool = createPool(database.url, logger);
  const mailbox = createMailbox();
  const services = {
    db: createDatabase(pool),
    pool,
    queue: await openJobQueue(database.url, logger),
    mailer: mailbox,
    logger,
    now: () => new Date(),
    site: {
      public_url: '',
      is_demo: false,
      map_style_urls: { light: '/dev/map/light.json', dark: '/dev/map/dark.json' },
      operator: { name: 'Aste Test S.r.l.', email: 'operator@example.test' },
    },
    photos: { directory: '/nonexistent', hosts: [] },
    appSecret: 'test-secret-with-at-least-32-characters',
    publicRateLimit: 1_000_000,
    trustedProxies: 'loopback',
    ...overrides,
  };
  const app = await createApp(services);
  await extendApp?.(app, services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  services.site.public_url = url;
  await startMailWorker(services);
  await startUploadWorker(services);

  return {
    ...createApiClient(url),
    url,
    databaseUrl: database.url,
    db: services.db,
    services,
    addLots: (lots, options) => addLots(services, lots, options),
    addLot: async (lot = {}) => (await addLots(services, [lot]))[0],
    updateLot: (id, fields, options) => updateLot(services, id, fields, options),
    mailbox,
    addUser: (options) => addUser(url, mailbox, options),
    addStaff: (options) => addStaff(services, options),
    waitForLinkToken: (email, appPath, index) => waitForLinkToken(mailbox, email, appPath, index),
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await services.queue.stop();
      await services.db.destroy();
      await database.drop?.();
    },
  };
}
