import { existsSync } from 'node:fs';
import path from 'node:path';
import { createApp } from './app.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { openJobQueue, startJobs } from './jobs.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { runEntryPoint } from './run-entry-point.ts';
import type { Services } from './services.ts';
import { buildSite, parseSettings, settingsSchema } from './settings.ts';
import { registerAppLinkRoutes } from './site/app-links.ts';
import { registerWebApp } from './site/web-app.ts';
import { registerStaffSite } from './staff/site.ts';

const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../web/dist');
const STAFF_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../backoffice/dist');

await runEntryPoint(async () => {
  const settings = parseSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  const db = createDatabase(pool);
  await migrateDatabase(db);
  const queue = await openJobQueue(settings.DATABASE_URL, logger);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);

  const services: Services = {
    db,
    pool,
    queue,
    mailer,
    logger,
    now: () => new Date(),
    site: buildSite(settings),
    photos: { directory: settings.PHOTO_DIRECTORY, hosts: settings.PHOTO_HOSTS },
    appSecret: settings.APP_SECRET,
  };
  const app = await createApp({
    ...services,
    publicRateLimit: settings.PUBLIC_RATE_LIMIT,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  registerAppLinkRoutes(app, settings);
  if (existsSync(STAFF_BUILD_DIRECTORY)) await registerStaffSite(app, STAFF_BUILD_DIRECTORY);
  if (existsSync(WEB_BUILD_DIRECTORY)) await registerWebApp(app, services, WEB_BUILD_DIRECTORY);
  else logger.warn('Serving the API only: run "npm run build" to build the web app');

  await startJobs(queue, services);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  async function shutDown(): Promise<void> {
    await app.close();
    await queue.stop();
    mailer[Symbol.dispose]();
    await db.destroy();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void runEntryPoint(shutDown));
});
