import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { aborted } from 'node:util';
import { createApp } from './app.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { openJobQueue, startJobs } from './jobs.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { createMetricsApp } from './metrics.ts';
import { runEntryPoint } from './run-entry-point.ts';
import type { Services } from './services.ts';
import { buildSite, parseSettings, settingsSchema } from './settings.ts';
import { registerAppLinkRoutes } from './site/app-links.ts';
import { registerWebApp } from './site/web-app.ts';
import { registerStaffSite } from './staff/site.ts';

const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../web/dist');
const STAFF_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../backoffice/dist');
const REQUEST_STATEMENT_TIMEOUT_MS = 30_000;
const JOB_SHUTDOWN_TIMEOUT_MS = 20_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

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
  // Requests have a pool of their own, so that jobs neither take their connections nor share their timeout.
  const requestPool = createPool(settings.DATABASE_URL, logger, REQUEST_STATEMENT_TIMEOUT_MS);
  const requestServices = { ...services, pool: requestPool, db: createDatabase(requestPool) };
  const app = await createApp({
    ...requestServices,
    publicRateLimit: settings.PUBLIC_RATE_LIMIT,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  registerAppLinkRoutes(app, settings);
  if (existsSync(STAFF_BUILD_DIRECTORY)) await registerStaffSite(app, STAFF_BUILD_DIRECTORY);
  if (existsSync(WEB_BUILD_DIRECTORY)) await registerWebApp(app, requestServices, WEB_BUILD_DIRECTORY);
  else logger.warn('Serving the API only: run "npm run build" to build the web app');

  if (settings.METRICS_PORT !== undefined) {
    const metricsApp = createMetricsApp(app, requestServices);
    const metricsUrl = await metricsApp.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT });
    logger.info(`Serving metrics at ${metricsUrl}/metrics`);
  }

  const shutdown = new AbortController();
  // The listeners stay, because a signal to the process group arrives a second time through npm.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutdown.abort());
  await startJobs(queue, services, shutdown.signal);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  await aborted(shutdown.signal, app);
  logger.info('Shutting down');
  // Closing ends only the connections that are idle now. This ends the others after their response.
  app.server.keepAliveTimeout = 1;
  const drained = Promise.all([app.close(), queue.stop({ timeout: JOB_SHUTDOWN_TIMEOUT_MS, close: false })]);
  await Promise.race([drained, sleep(SHUTDOWN_TIMEOUT_MS)]);
  // Ending the pools would wait for a running import. Exiting rolls it back, and its job is retried.
  process.exit();
});
