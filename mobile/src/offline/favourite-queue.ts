import { removeFavourite, updateFavourite } from '@aste/domain/api/favourites';
import { nanoid } from '@reduxjs/toolkit';
import { callApi, type ApiThunk } from '../api/call-api.ts';
import { SIGNED_OUT_ERROR, type ApiError } from '../api/send-request.ts';
import { selectUserId } from '../session/session-slice.ts';
import type { AppThunk } from '../store/thunk.ts';
import type { FavouriteChange } from './cache.ts';
import { runListTask, updateItems, upsertItem } from './list-thunks.ts';
import { offlineSlice, selectFavouriteQueue, selectIsOnline } from './offline-slice.ts';

/** Sending the change again would get the same response. */
const PERMANENT_STATUSES = [400, 404, 409];

function updateQueue(userId: string, getNext: (queue: FavouriteChange[]) => FavouriteChange[]): AppThunk {
  return async (dispatch, getState, { cache, device }) => {
    if (selectUserId(getState()) !== userId) return;
    dispatch(offlineSlice.actions.setFavouriteQueue(getNext(selectFavouriteQueue(getState()))));
    await cache.update('heart_queue', userId, (queue = []) => getNext(queue));
    device.tabs?.notify();
  };
}

/** Every change goes through the queue, online too: it shows at once, and is sent as soon as possible. */
export function enqueueFavouriteChange(fields: Pick<FavouriteChange, 'lot' | 'isFavourite'>): AppThunk {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    const change = { ...fields, id: nanoid() };
    await dispatch(updateQueue(userId, (queue) => [...queue.filter(({ lot }) => lot.id !== change.lot.id), change]));
    if (selectIsOnline(getState())) await dispatch(flushFavouriteQueue());
  };
}

/** Sends one request, and applies it to the copy of the favourites on the device. */
function sendFavouriteChange({ lot, isFavourite }: FavouriteChange): AppThunk<Promise<ApiError | undefined>> {
  const params = { id: lot.id };
  return async (dispatch) => {
    if (isFavourite) {
      // Unlike addFavourite this returns the favourite, with the note that it had before an undone removal.
      const { data, error } = await dispatch(callApi(updateFavourite, { params, body: {} }));
      if (error) return error;
      await dispatch(updateItems('favourites', (items) => upsertItem(items, data)));
    } else {
      const { error } = await dispatch(callApi(removeFavourite, { params }));
      if (error) return error;
      await dispatch(updateItems('favourites', (items) => items.filter(({ property_id }) => property_id !== lot.id)));
    }
  };
}

/** Sends the queued changes of the signed-in user. It stops at the first error that a retry may overcome. */
export function flushFavouriteQueue(): ApiThunk<null> {
  return runListTask('favourites', async (dispatch, getState, { cache }) => {
    const userId = selectUserId(getState());
    if (!userId) return { error: SIGNED_OUT_ERROR };
    const queue = (await cache.read('heart_queue', userId)) ?? [];
    // Removals go first, because they make room under the limit.
    queue.sort((first, second) => Number(first.isFavourite) - Number(second.isFavourite));

    for (const change of queue) {
      if (selectUserId(getState()) !== userId) return { error: SIGNED_OUT_ERROR };
      const error = await dispatch(sendFavouriteChange(change));
      if (error) {
        if (!error.problem || !PERMANENT_STATUSES.includes(error.problem.status)) return { error };
        dispatch(offlineSlice.actions.setRefusal(error.problem.code));
      }
      // A change leaves the queue only once the list reflects it, so that its heart never flickers.
      await dispatch(updateQueue(userId, (current) => current.filter(({ id }) => id !== change.id)));
    }
    return { data: null };
  });
}

/** Runs `task` once the server has the queued changes, so that an earlier removal cannot undo what `task` saves. */
export function runAfterFavouriteQueue<Data>(task: ApiThunk<Data>): ApiThunk<Data> {
  return async (dispatch) => {
    const { error } = await dispatch(flushFavouriteQueue());
    return error ? { error } : dispatch(task);
  };
}
