import { addFavourite, listFavourites, updateFavourite } from '@aste/domain/api/favourites';
import { listSavedSearches } from '@aste/domain/api/saved-searches';
import { callApi } from '../src/api/call-api.ts';
import { createClock } from '../src/clock/clock.ts';
import { createSearch, updateSearch } from '../src/features/saved-searches/saved-search-thunks.ts';
import { sendDetails } from '../src/features/watching/use-save-details.ts';
import { phoneRefreshTokenStore } from '../src/native/refresh-token-store.ts';
import { createSqliteStorage } from '../src/native/sqlite-storage.ts';
import { createCache } from '../src/offline/cache.ts';
import { enqueueFavouriteChange, flushFavouriteQueue } from '../src/offline/favourite-queue.ts';
import { reloadList, restoreLists } from '../src/offline/list-thunks.ts';
import { offlineSlice } from '../src/offline/offline-slice.ts';
import { clearSession, expireSession, startSession } from '../src/session/session-thunks.ts';
import { createTokens } from '../src/session/tokens.ts';
import { createStore } from '../src/store/store.ts';

const SYNCED_AT = '2026-02-15T08:00:00.000Z';

let server, lot, otherLot;

// Each test has a user of its own, so they share one server.
beforeAll(async () => {
  server = await globalThis.testHost.startServer();
  [lot, otherLot] = await server.addLots([{}, {}]);
});

/** Returns the store of an app in which a new user is signed in. */
async function startApp() {
  const user = await server.addUser();
  const fetch = jest.fn(globalThis.testHost.fetch);
  const storage = createSqliteStorage(globalThis.testHost.openDatabase());
  const device = { apiUrl: server.url, fetch, refreshTokenStore: phoneRefreshTokenStore, ...storage };
  const cache = createCache(device);
  const store = createStore({ device, cache, clock: createClock(), tokens: createTokens(device) });
  await store.dispatch(startSession(user.session));
  return { ...store, user, fetch, cache, storage: device.storage };
}

function reloadFavourites() {
  return reloadList('favourites', callApi(listFavourites, {}));
}

function setFavourite({ id }, isFavourite) {
  return enqueueFavouriteChange({ lot: { id }, isFavourite });
}

/** Holds back the next response. Resolves, once the server has sent it, to the function that delivers it. */
function holdNextResponse(fetch) {
  return new Promise((resolve) => {
    fetch.mockImplementationOnce(async (...request) => {
      const response = await globalThis.testHost.fetch(...request);
      await new Promise(resolve);
      return response;
    });
  });
}

test.each([
  [true, 'PATCH'],
  [false, 'DELETE'],
])('setting a heart to %s costs one %s request', async (isFavourite, method) => {
  const { dispatch, fetch } = await startApp();

  await dispatch(setFavourite(lot, isFavourite));

  expect(fetch.mock.calls).toMatchObject([[`${server.url}/api/v1/favourites/${lot.id}`, { method }]]);
});

test('after overlapping hearts, the store and the cache equal the list on the server', async () => {
  const { dispatch, getState, cache, user } = await startApp();
  await user.call(updateFavourite, { params: { id: lot.id }, body: { note: 'Damp cellar' } });
  await dispatch(reloadFavourites());
  await dispatch(setFavourite(lot, false));

  await Promise.all(
    [setFavourite(otherLot, false), setFavourite(otherLot, true), setFavourite(lot, true)].map(dispatch),
  );

  const { items } = await user.call(listFavourites);
  expect(items).toMatchObject([{ note: 'Damp cellar' }, { property_id: otherLot.id }]);
  expect(getState().offline).toMatchObject({ lists: { favourites: { items } }, favouriteQueue: [] });
  expect((await cache.read('favourites', user.id)).items).toEqual(items);
});

test('entries of format version 1 open whole, and a queued heart joins the list without renewing its date', async () => {
  const { dispatch, getState, storage, user } = await startApp();
  await user.call(addFavourite, { params: { id: otherLot.id } });
  const storeEntry = (kind, value) => storage.set(`${kind}:${user.id}`, JSON.stringify({ version: 1, value }));
  await storeEntry('favourites', { items: (await user.call(listFavourites)).items, synced_at: SYNCED_AT });
  await storeEntry('heart_queue', [{ id: 'change', lot: { id: lot.id }, isFavourite: true }]);

  await Promise.all([dispatch(restoreLists()), dispatch(flushFavouriteQueue())]);

  const { items } = await user.call(listFavourites);
  expect(items).toHaveLength(2);
  expect(getState().offline.lists.favourites).toEqual({ items, synced_at: SYNCED_AT });
});

test('a heart does not mark a list that was never loaded as synced', async () => {
  const { dispatch, getState } = await startApp();

  await dispatch(setFavourite(lot, true));

  expect(getState().offline.lists.favourites).toEqual({ items: [expect.objectContaining({ property_id: lot.id })] });
});

test('a slow reload does not overwrite a later note', async () => {
  const { dispatch, getState, fetch, user } = await startApp();
  const heldResponse = holdNextResponse(fetch);
  const reload = dispatch(reloadFavourites());
  const deliverResponse = await heldResponse;

  const save = dispatch(sendDetails(lot.id, { note: 'Damp cellar' }));
  // A round trip, in which a save that did not wait for the reload would finish.
  await user.call(updateFavourite, { params: { id: lot.id }, body: {} });
  deliverResponse();
  await Promise.all([reload, save]);

  expect(getState().offline.lists.favourites.items).toMatchObject([{ note: 'Damp cellar' }]);
});

test('a removal that is still queued does not undo a later plan step', async () => {
  const { dispatch, user } = await startApp();
  dispatch(offlineSlice.actions.setIsOnline(false));
  await dispatch(setFavourite(lot, false));

  await dispatch(sendDetails(lot.id, { plan_ticks: { visit: true } }));
  await dispatch(flushFavouriteQueue());

  expect((await user.call(listFavourites)).items).toMatchObject([{ plan_ticks: { visit: true } }]);
});

test('a change that waits for a reload is not sent for the next user', async () => {
  const { dispatch, fetch, cache, user } = await startApp();
  const nextUser = await server.addUser();
  const heldResponse = holdNextResponse(fetch);
  const tasks = [dispatch(reloadFavourites()), dispatch(sendDetails(lot.id, { note: 'Damp cellar' }))];
  const deliverResponse = await heldResponse;

  await dispatch(clearSession());
  await dispatch(startSession(nextUser.session));
  deliverResponse();
  await Promise.all(tasks);

  expect((await nextUser.call(listFavourites)).items).toEqual([]);
  expect(await cache.read('favourites', user.id)).toBeUndefined();
});

test('a rename keeps an alert switch that is still being sent', async () => {
  const { dispatch, user } = await startApp();
  const id = '6f1f5a52-3c0e-4b7a-9a55-0d6f4c1b2e01';
  const search = { id, name: 'Plots', filters: {}, polygon: null, alerts_on: true };
  await dispatch(createSearch(search));

  await Promise.all([updateSearch(search, { alerts_on: false }), updateSearch(search, { name: 'Orti' })].map(dispatch));

  expect((await user.call(listSavedSearches)).items).toMatchObject([{ name: 'Orti', alerts_on: false }]);
});

test('a 401 refreshes the session and repeats the call', async () => {
  const { dispatch, user } = await startApp();
  await dispatch(startSession({ ...user.session, access_token: 'expired' }));

  await dispatch(setFavourite(lot, true));

  expect((await user.call(listFavourites)).items).toMatchObject([{ property_id: lot.id }]);
});

test('a heart queued before the session expired never lands in another account', async () => {
  const { dispatch, user } = await startApp();
  const nextUser = await server.addUser();
  dispatch(offlineSlice.actions.setIsOnline(false));
  await dispatch(setFavourite(lot, true));
  await dispatch(expireSession(user.session.account));

  await dispatch(startSession(nextUser.session));
  await dispatch(flushFavouriteQueue());

  expect((await nextUser.call(listFavourites)).items).toEqual([]);
});
