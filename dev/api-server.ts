import { createApp } from '@aste/server/app';
import { createDatabase, createPool } from '@aste/server/db/database';
import { migrateDatabase } from '@aste/server/db/migrate';
import { openJobQueue, startJobs } from '@aste/server/jobs';
import { createLogger } from '@aste/server/logger';
import { scheduleJob } from '@aste/server/schedule-job';
import type { Services } from '@aste/server/services';
import { registerLotPage } from '@aste/server/site/lot-page';
import { BASE_MAP_STYLE_PATHS } from './base-map/base-map-routes.ts';
import { loadDemoCatalogue } from './catalogue/load-demo-catalogue.ts';
import { registerDemoRoutes } from './demo-routes.ts';
import { addDemoUser } from './demo-user.ts';
import { createMailbox } from './mailbox/mailbox.ts';
import { registerMailboxRoutes } from './mailbox/mailbox-routes.ts';
import { registerServiceWorkerRoute } from './service-worker/service-worker-route.ts';
import type { DevelopmentSettings } from './settings.ts';
import { addDemoRequests } from './staff/demo-requests.ts';
import { addDemoStaff, registerDemoCodeRoute } from './staff/demo-staff.ts';
import { registerStaffDevSite } from './staff/staff-dev-site.ts';
import { registerWebProxy } from './web-proxy.ts';

interface ApiServerOptions {
  settings: DevelopmentSettings;
  host: string;
  port: number;
  publicUrl: string;
  /** The Expo server that handles whatever the API does not. */
  webUrl: string;
}

/** Starts the real API and jobs with the development stand-ins. */
export async function startApiServer(options: ApiServerOptions): Promise<{ isDemo: boolean }> {
  const { settings, host, port, publicUrl, webUrl } = options;
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  const db = createDatabase(pool);
  const now = (): Date => new Date();
  await migrateDatabase(db);
  const isDemo = await loadDemoCatalogue({ db, pool, now });
  const queue = await openJobQueue(settings.DATABASE_URL, logger);
  const mailbox = createMailbox();

  const services: Services = {
    db,
    pool,
    queue,
    mailer: mailbox,
    logger,
    now,
    site: {
      public_url: publicUrl,
      is_demo: isDemo,
      map_style_urls: BASE_MAP_STYLE_PATHS,
      operator: { name: 'Aste Demo', email: 'info@aste.example' },
    },
    appSecret: settings.APP_SECRET,
    photos: { directory: settings.PHOTO_DIRECTORY, hosts: settings.PHOTO_HOSTS },
  };
  // An account with a published password belongs only beside invented lots.
  if (isDemo) {
    await addDemoUser(services);
    await addDemoStaff(services);
    await addDemoRequests(services);
  }

  const app = await createApp({ ...services, publicRateLimit: settings.PUBLIC_RATE_LIMIT, trustedProxies: 'loopback' });
  registerDemoRoutes(app);
  registerMailboxRoutes(app, mailbox, services);
  registerDemoCodeRoute(app, services);
  await registerStaffDevSite(app);
  registerLotPage(app, services, async () => (await fetch(webUrl, { headers: { accept: 'text/html' } })).text());
  registerServiceWorkerRoute(app);
  await registerWebProxy(app, webUrl);

  await startJobs(queue, services);
  // Runs before the morning's alerts, which then have new lots to announce.
  await scheduleJob(queue, logger, {
    name: 'top-up-demo-catalogue',
    cron: '0 6 * * *',
    run: () => loadDemoCatalogue(services),
  });
  await app.listen({ host, port });
  return { isDemo };
}
