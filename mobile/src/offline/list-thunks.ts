import { selectUserId } from '../session/session-slice.ts';
import type { AppThunk } from '../store/thunk.ts';
import type { ListItems, ListName, Lists } from './cache.ts';
import { offlineSlice, selectHeartQueue, selectLists } from './offline-slice.ts';

/** Copies the cached lists and heart queue of the signed-in user into the store. */
export function restoreLists(): AppThunk {
  return async (dispatch, getState, { cache }) => {
    const before = getState();
    const userId = selectUserId(before);
    if (!userId) return;
    const [favourites, saved_searches, contact_requests, heartQueue = []] = await Promise.all([
      cache.read('favourites', userId),
      cache.read('saved_searches', userId),
      cache.read('contact_requests', userId),
      cache.read('heart_queue', userId),
    ]);

    const after = getState();
    const isStale =
      selectUserId(after) !== userId ||
      selectLists(after) !== selectLists(before) ||
      selectHeartQueue(after) !== selectHeartQueue(before);
    if (isStale) return dispatch(restoreLists());
    dispatch(offlineSlice.actions.setLists({ favourites, saved_searches, contact_requests }));
    dispatch(offlineSlice.actions.setHeartQueue(heartQueue));
  };
}

/** Replaces a list of the signed-in user in the store, the cache and other tabs. */
export function updateList<Name extends ListName>(
  name: Name,
  getItems: (items: ListItems[Name][]) => ListItems[Name][],
): AppThunk {
  return async (dispatch, getState, { cache, clock, device }) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    const items = getItems(selectLists(getState())[name]?.items ?? []);
    const list = { items, synced_at: new Date(clock.getTime()).toISOString() } as Lists[ListName];
    // The cache comes first, so that a list that the user has seen is there after a restart.
    await cache.write<ListName>(name, userId, list);
    if (selectUserId(getState()) === userId) dispatch(offlineSlice.actions.setLists({ [name]: list }));
    device.tabs?.notify();
  };
}

/** Replaces the element of `items` that has the id of `item`, or else puts `item` first. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [item, ...items];
  return items.map((other) => (other.id === item.id ? item : other));
}
