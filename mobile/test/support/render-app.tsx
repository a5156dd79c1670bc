import { readdirSync } from 'node:fs';
import path from 'node:path';
import { render } from '@testing-library/react-native';
import { createApp } from '../../src/create-app.tsx';
import { createPhoneDevice } from '../../src/native/phone-device.ts';
import { phoneRefreshTokenStore } from '../../src/native/refresh-token-store.ts';
import { createSqliteStorage } from '../../src/native/sqlite-storage.ts';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');

// Real responses arrive at any time, so updates outside act() are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const ROUTE_FILES = readdirSync(ROUTES_DIRECTORY, { recursive: true }).filter((file) => /\.tsx?$/.test(file));

/** The equivalent of Metro's `require.context` for the routes. */
const routes = Object.assign((file) => jest.requireActual(path.join(ROUTES_DIRECTORY, file)), {
  keys: () => ROUTE_FILES.map((file) => `./${file}`),
});

/** Stores the session of `user` on the phone, as an earlier sign-in does. Returns the `db` for `renderApp`. */
export async function storeSession({ session }) {
  const db = globalThis.testHost.openDatabase();
  createSqliteStorage(db).preferences.setItem('account', JSON.stringify(session.account));
  await phoneRefreshTokenStore.set(session.refresh_token);
  return db;
}

/** Renders the whole app with the phone's adapters. `device` overrides some of them; an earlier `db` makes it a restart. */
export function renderApp(server, { location = '/', device = {}, db = globalThis.testHost.openDatabase() } = {}) {
  const App = createApp({ ...createPhoneDevice(server.url, db), fetch: globalThis.testHost.fetch, ...device }, routes);
  return render(<App location={location} />);
}
