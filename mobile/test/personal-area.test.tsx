import { addFavourite, listFavourites } from '@aste/domain/api/favourites';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { pressControl } from './support/press-control.ts';
import { renderApp, storeSession } from './support/render-app.tsx';
import { startServer } from './support/start-server.ts';

// The real component, with its props recorded: its gesture needs the UI thread.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.fn(jest.requireActual('react-native-gesture-handler/ReanimatedSwipeable').default),
);

/** Sets what NetInfo reports to the running app, and to the next one. */
function setAirplaneMode(isOn) {
  const state = { isConnected: !isOn, isInternetReachable: !isOn };
  NetInfo.addEventListener.mock.lastCall?.[0](state);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener(state);
    return () => NetInfo.addEventListener.mockClear();
  });
}

beforeEach(() => setAirplaneMode(false));

async function submitCredentials({ email, password }) {
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('button', 'Sign in');
}

/** Opens the personal area of a user with one favourite. */
async function openFavourites() {
  const server = await startServer();
  const [lot, user] = await Promise.all([server.addLot({ description: 'Terzo piano.' }), server.addUser()]);
  await user.call(addFavourite, { params: { id: lot.id } });
  const db = await storeSession(user);
  await renderApp(server, { db, location: '/personal' });
  await screen.findByText('1 favourite');
  return { server, db, user };
}

async function restartOffline() {
  const { server, db, user } = await openFavourites();
  await cleanup();
  setAirplaneMode(true);
  await renderApp(server, { db, device: { fetch: () => Promise.reject(new TypeError('Network request failed')) } });
  return { server, db, user };
}

test("check 7: a visitor's heart asks for a sign-in, and is in Favourites afterwards", async () => {
  const server = await startServer();
  const [lot, user] = await Promise.all([server.addLot(), server.addUser()]);
  await renderApp(server);

  await pressControl('button', 'Add to favourites');
  await submitCredentials(user);
  await pressControl('tab', 'Personal area');

  expect(await screen.findByText('1 favourite')).toBeOnTheScreen();
  await waitFor(async () => expect((await user.call(listFavourites)).items).toMatchObject([{ property_id: lot.id }]));
  expect(await getItemAsync('refresh_token')).toEqual(expect.any(String));
});

test('a completed swipe removes a favourite', async () => {
  const { user } = await openFavourites();

  await act(() => ReanimatedSwipeable.mock.lastCall[0].onSwipeableOpen('left'));

  expect(await screen.findByText('Tap the heart on any property')).toBeOnTheScreen();
  await waitFor(async () => expect((await user.call(listFavourites)).items).toHaveLength(0));
});

test('check 11: reopened in airplane mode, the app opens favourites and disables search', async () => {
  await restartOffline();

  expect(await screen.findByText('Offline – showing saved data')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search is unavailable offline' })).toBeDisabled();
  await pressControl('tab', 'Personal area');
  await pressControl('link', /Starting price/);
  expect(await screen.findByText('Terzo piano.')).toBeOnTheScreen();
});

test('a heart removed offline is sent after the next start', async () => {
  const { server, db, user } = await restartOffline();
  await pressControl('tab', 'Personal area');
  await pressControl('button', 'Remove from favourites');
  await screen.findByText('1 change waiting for a connection');

  await cleanup();
  setAirplaneMode(false);
  await renderApp(server, { db });

  await waitFor(async () => expect((await user.call(listFavourites)).items).toHaveLength(0));
});

test('signing out removes the token, the cache and an exported file from the phone', async () => {
  const server = await startServer();
  const db = globalThis.testHost.openDatabase();
  const user = await server.addUser();
  await renderApp(server, { db, location: '/account' });
  await pressControl('link', 'Sign in or register');
  await submitCredentials(user);
  await pressControl('button', 'Export my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const exportedFile = new File(shareAsync.mock.lastCall[0]);
  expect(await exportedFile.text()).toContain(user.email);

  await pressControl('button', 'Sign out');

  await waitFor(() => expect(exportedFile.exists).toBe(false));
  expect(await getItemAsync('refresh_token')).toBeNull();
  expect(db.executeSync('SELECT key FROM cache_entry').rows).toHaveLength(0);
});
