import { readdirSync } from 'node:fs';
import path from 'node:path';
import { cleanup, configure, render } from '@testing-library/react-native';
import { createApp } from '../../src/create-app.tsx';
import { createPhoneDevice } from '../../src/native/phone-device.ts';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');

configure({ asyncUtilTimeout: 20_000 });

// Real responses arrive at any time, so updates outside act() are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** The equivalent of Metro's `require.context` for the routes. */
const routes = Object.assign((file) => jest.requireActual(path.join(ROUTES_DIRECTORY, file)), {
  keys: () =>
    readdirSync(ROUTES_DIRECTORY, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => `./${file}`),
});

const runningServers = [];
afterEach(async () => {
  await cleanup();
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
});

/** Starts the real server over an empty database. It stops when the test ends. */
export async function startServer(options = {}) {
  const server = await globalThis.testHost.startServer(options);
  runningServers.push(server);
  return server;
}

/** Renders the whole app with the phone's adapters. `device` overrides some of them; an earlier `db` makes it a restart. */
export function renderApp(server, { location = '/', device = {}, db = globalThis.testHost.openDatabase() } = {}) {
  const App = createApp({ ...createPhoneDevice(server.url, db), fetch: globalThis.testHost.fetch, ...device }, routes);
  return render(<App location={location} />);
}
