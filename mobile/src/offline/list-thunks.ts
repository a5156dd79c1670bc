import type { ApiThunk } from '../api/call-api.ts';
import { SIGNED_OUT_ERROR } from '../api/send-request.ts';
import { selectUserId } from '../session/session-slice.ts';
import type { AppThunk } from '../store/thunk.ts';
import type { List, ListItems, ListName, Lists } from './cache.ts';
import { offlineSlice, selectFavouriteQueue, selectLists } from './offline-slice.ts';

/** Copies the cached lists and heart queue of the signed-in user into the store. */
export function restoreLists(): AppThunk {
  return async (dispatch, getState, { cache }) => {
    const before = getState();
    const userId = selectUserId(before);
    if (!userId) return;
    const [favourites, saved_searches, contact_requests, favouriteQueue = []] = await Promise.all([
      cache.read('favourites', userId),
      cache.read('saved_searches', userId),
      cache.read('contact_requests', userId),
      cache.read('heart_queue', userId),
    ]);

    const after = getState();
    const isStale =
      selectUserId(after) !== userId ||
      selectLists(after) !== selectLists(before) ||
      selectFavouriteQueue(after) !== selectFavouriteQueue(before);
    if (isStale) return dispatch(restoreLists());
    dispatch(offlineSlice.actions.setLists({ favourites, saved_searches, contact_requests }));
    dispatch(offlineSlice.actions.setFavouriteQueue(favouriteQueue));
  };
}

/** Changes a list of the signed-in user in the cache, the store and other tabs. `getNext` must be idempotent. */
function updateList<Name extends ListName>(
  name: Name,
  getNext: (list: List<ListItems[Name]>) => List<ListItems[Name]>,
): AppThunk {
  const getNextList = (list: List<unknown> = { items: [] }) => getNext(list as Lists[Name]) as Lists[ListName];
  return async (dispatch, getState, { cache, device }) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    // The cache comes first, so that a list that the user has seen is there after a restart.
    await cache.update<ListName>(name, userId, getNextList);
    if (selectUserId(getState()) !== userId) return;
    dispatch(offlineSlice.actions.setLists({ [name]: getNextList(selectLists(getState())[name]) }));
    device.tabs?.notify();
  };
}

/** Changes some items of a list. It keeps `synced_at`, because the other items are no fresher than before. */
export function updateItems<Name extends ListName>(
  name: Name,
  getItems: (items: ListItems[Name][]) => ListItems[Name][],
): AppThunk {
  return updateList(name, (list) => ({ ...list, items: getItems(list.items) }));
}

/**
 * Runs `task` after the earlier tasks of the list `name`, unless the user has changed by then. Every reload and change
 * goes through here, so an older response never overwrites a newer one.
 */
export function runListTask<Data>(name: ListName, task: ApiThunk<Data>): ApiThunk<Data> {
  return (dispatch, getState, { cache }) => {
    const userId = selectUserId(getState());
    return cache.runWithListLock(name, async () =>
      selectUserId(getState()) === userId ? dispatch(task) : { error: SIGNED_OUT_ERROR },
    );
  };
}

/** Replaces the copy of a list on the device with the response to `call`. */
export function reloadList<Name extends ListName>(
  name: Name,
  call: ApiThunk<{ items: ListItems[Name][] }>,
): ApiThunk<null> {
  return runListTask(name, async (dispatch, _getState, { clock }) => {
    const { data, error } = await dispatch(call);
    if (error) return { error };
    const list = { items: data.items, synced_at: new Date(clock.getTime()).toISOString() };
    await dispatch(updateList(name, () => list));
    return { data: null };
  });
}

/** Sends a change with `call`, and applies its response to the copy of the list on the device. */
export function sendListChange<Name extends ListName, Data>(
  name: Name,
  call: ApiThunk<Data>,
  applyResponse: (items: ListItems[Name][], data: Data) => ListItems[Name][],
): ApiThunk<Data> {
  return runListTask(name, async (dispatch) => {
    const result = await dispatch(call);
    if (!result.error) await dispatch(updateItems(name, (items) => applyResponse(items, result.data)));
    return result;
  });
}

function getItemId(item: ListItems[ListName]): string {
  return 'id' in item ? item.id : item.property_id;
}

/** Replaces the element of `items` that has the id of `item`, or else puts `item` first. */
export function upsertItem<Item extends ListItems[ListName]>(items: Item[], item: Item): Item[] {
  const isSameItem = (other: Item) => getItemId(other) === getItemId(item);
  return items.some(isSameItem) ? items.map((other) => (isSameItem(other) ? item : other)) : [item, ...items];
}
