import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runEntryPoint } from '@aste/server/run-entry-point';
import open from 'open';
import { startApiServer } from './api-server.ts';
import { DEMO_USER } from './demo-user.ts';
import { buildWebBundle, startExpoServer, type ExpoServer } from './expo-server.ts';
import { MAILBOX_PATH } from './mailbox/mailbox-routes.ts';
import { findFreePort, getLocalNetworkAddress, LOOPBACK_HOST } from './network.ts';
import { prepareDatabase } from './prepare-database.ts';
import { parseDevelopmentSettings } from './settings.ts';
import { DEMO_CODE_PATH, DEMO_STAFF } from './staff/demo-staff.ts';

const COPY_MAP_WORKER_SCRIPT = path.join(import.meta.dirname, '../web/scripts/copy-map-worker.mts');

const expoServers: ExpoServer[] = [];

/** Does not wait for requests or an import: PostgreSQL rolls back their open transactions. */
async function shutDown(): Promise<void> {
  await Promise.all(expoServers.map((server) => server.stop()));
  process.exit();
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => void shutDown());

await runEntryPoint(async () => {
  const { phone: isForPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const settings = parseDevelopmentSettings(process.env);
  const host = isForPhone ? '0.0.0.0' : LOOPBACK_HOST;
  const port = await findFreePort(host, settings.PORT);
  const publicUrl = `http://localhost:${port}`;
  const phoneHost = isForPhone ? (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLocalNetworkAddress()) : null;
  await prepareDatabase(settings.DATABASE_URL);

  console.log('Starting. The first run loads the demo catalogue and builds the app, which takes a minute or two.');
  execFileSync(process.execPath, [COPY_MAP_WORKER_SCRIPT]);
  // With lazy bundles, Expo reloads an offline page in a loop.
  const web = await startExpoServer('web', ['--localhost'], { ...process.env, EXPO_NO_METRO_LAZY: '1' });
  expoServers.push(web);
  let phoneHint = 'run "npm run dev -- --phone" to reach it from a development build on this network';
  if (phoneHost) {
    const environment = {
      ...process.env,
      REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
      EXPO_PUBLIC_API_URL: `http://${phoneHost}:${port}`,
    };
    const mobile = await startExpoServer('mobile', ['--dev-client'], environment);
    expoServers.push(mobile);
    await mobile.waitUntilListening();
    phoneHint = `open http://${phoneHost}:${mobile.port} in the development build`;
  }
  const [{ isDemo }, isBundleBuilt] = await Promise.all([
    startApiServer({ settings, host, port, publicUrl, webUrl: web.url }),
    web.waitUntilListening().then(() => buildWebBundle(web)),
  ]);

  if (!isDemo) console.log('This database holds imported lots, so the demo catalogue is not loaded.');
  if (!isBundleBuilt) console.log('The app does not build. Open it to see the error.');
  const staffHint = isDemo
    ? `${DEMO_STAFF.email} / ${DEMO_STAFF.password} / the code at ${publicUrl}${DEMO_CODE_PATH}`
    : 'run the CLI line with "staff add EMAIL"';
  // A URL that the developer set reaches the command line too, and may hold a password.
  const databaseSetting = process.env.DATABASE_URL ? '' : `DATABASE_URL='${settings.DATABASE_URL}' `;
  console.log(`
  App       ${publicUrl}
  API docs  ${publicUrl}/api/docs
  Mailbox   ${publicUrl}${MAILBOX_PATH}
  Sign in   ${isDemo ? `${DEMO_USER.email} / ${DEMO_USER.password}` : 'register in the app'}
  Staff     ${publicUrl}/staff
            ${staffHint}
  CLI       ${databaseSetting}PUBLIC_URL=${publicUrl} npm run cli -- --help
  Phone     ${phoneHint}

Press Ctrl-C to stop.`);
  if (process.stdout.isTTY && process.env.BROWSER !== 'none') await open(publicUrl);

  throw await Promise.race(expoServers.map((server) => server.failure));
});
