import { addFavourite, listFavourites } from '@aste/domain/api/favourites';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { setAirplaneMode } from './support/airplane-mode.ts';
import { pressControl } from './support/press-control.ts';
import { renderApp, storeSession } from './support/render-app.tsx';
import { submitCredentials } from './support/submit-credentials.ts';
import { createUnreliableNetwork } from './support/unreliable-network.ts';

// The real component, with its props recorded: its gesture needs the UI thread.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.fn(jest.requireActual('react-native-gesture-handler/ReanimatedSwipeable').default),
);

let server, lot;

// Each test has a user of its own, so they share one server.
beforeAll(async () => {
  server = await globalThis.testHost.startServer({ now: () => new Date('2027-02-15T08:00:00Z') });
  lot = await server.addLot({ description: 'Terzo piano.' });
});

async function addUserWithFavourites(lots) {
  const user = await server.addUser();
  for (const { id } of lots) await user.call(addFavourite, { params: { id } });
  return { user, db: await storeSession(user) };
}

async function openFavourites(lots = [lot]) {
  const { user, db } = await addUserWithFavourites(lots);
  await renderApp(server, { db, location: '/personal' });
  await screen.findByText(/^\d favourite/);
  return { db, user };
}

function listPrices() {
  return screen.getAllByText(/^€/).map(({ children }) => children[0]);
}

async function restartOffline() {
  const { db, user } = await openFavourites();
  await cleanup();
  setAirplaneMode(true);
  await renderApp(server, { db, device: { fetch: () => Promise.reject(new TypeError('Network request failed')) } });
  return { db, user };
}

test("a visitor's heart asks for a sign-in, and is in Favourites afterwards", async () => {
  const [user, plot] = await Promise.all([server.addUser(), server.addLot({ category: 'land', subtype: 'land' })]);
  await renderApp(server, { location: '/?category=land' });

  await pressControl('button', 'Add to favourites');
  await submitCredentials(user);
  await pressControl('tab', 'Personal area');

  expect(await screen.findByText('1 favourite')).toBeOnTheScreen();
  await waitFor(async () => expect((await user.call(listFavourites)).items).toMatchObject([{ property_id: plot.id }]));
  expect(await getItemAsync('refresh_token')).toEqual(expect.any(String));
});

test('a completed swipe removes a favourite', async () => {
  const { user } = await openFavourites();

  await act(() => ReanimatedSwipeable.mock.lastCall[0].onSwipeableOpen('left'));

  expect(await screen.findByText('Tap the heart on any property')).toBeOnTheScreen();
  await waitFor(async () => expect((await user.call(listFavourites)).items).toHaveLength(0));
});

test('reopened in airplane mode, the app opens favourites and disables search', async () => {
  await restartOffline();

  expect(await screen.findByText('Offline – showing saved data')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search is unavailable offline' })).toBeDisabled();
  await pressControl('tab', 'Personal area');
  await pressControl('link', /Starting price/);
  expect(await screen.findByText('Terzo piano.')).toBeOnTheScreen();
});

test('a heart removed offline is sent after the next start', async () => {
  const { db, user } = await restartOffline();
  await pressControl('tab', 'Personal area');
  await pressControl('button', 'Remove from favourites');
  await screen.findByText('1 change waiting for a connection');

  await cleanup();
  setAirplaneMode(false);
  await renderApp(server, { db });

  await waitFor(async () => expect((await user.call(listFavourites)).items).toHaveLength(0));
});

test('sold and withdrawn favourites stay with a badge, and a deleted one goes quietly', async () => {
  const [sold, withdrawn, deleted] = await server.addLots([{}, {}, {}]);
  const { db } = await addUserWithFavourites([sold, withdrawn, deleted]);
  await server.updateLot(sold.id, { status: 'sold' });
  await server.updateLot(withdrawn.id, { status: 'withdrawn' });
  await server.updateLot(deleted.id, { deleted_at: '2027-02-15T08:00:00Z' });

  await renderApp(server, { db, location: '/personal' });

  for (const text of ['2 favourites', 'Sold', 'Withdrawn']) expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a heart that the server refuses is rolled back with a notice', async () => {
  const deleted = await server.addLot();
  await openFavourites([deleted]);
  await pressControl('button', 'Remove from favourites');
  await server.updateLot(deleted.id, { deleted_at: '2027-02-15T08:00:00Z' });

  await pressControl('button', 'Undo');

  expect(await screen.findByText('Favourite not saved: the listing is no longer available')).toBeOnTheScreen();
  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

test('favourites sort by deadline or by price, with closed sales last', async () => {
  await openFavourites(
    await server.addLots([
      { starting_price_eur: 135_000, auction_at: '2027-03-18T09:30:00Z' },
      { starting_price_eur: 90_000, auction_at: '2027-06-17T08:30:00Z' },
      { starting_price_eur: 50_000, status: 'sold' },
    ]),
  );
  expect(listPrices()).toEqual(['€135,000', '€90,000', '€50,000']);

  await pressControl('button', /^Sort favourites/);
  await pressControl('radio', 'Price');

  expect(listPrices()).toEqual(['€90,000', '€135,000', '€50,000']);
});

test('signing out first sends a heart that is still queued', async () => {
  const { user, db } = await addUserWithFavourites([lot]);
  const network = createUnreliableNetwork();
  const failedRequest = network.failRequests('DELETE');
  await renderApp(server, { db, device: { fetch: network.fetch }, location: '/personal' });
  await pressControl('button', 'Remove from favourites');
  await failedRequest;
  await pressControl('link', 'Account and settings');
  network.restore();

  await pressControl('button', 'Sign out');

  await waitFor(async () => expect(await getItemAsync('refresh_token')).toBeNull());
  expect(await server.db.selectFrom('favourite').selectAll().where('user_id', '=', user.id).execute()).toHaveLength(0);
});
