import { addFavourite, listFavourites, removeFavourite } from '@aste/domain/api/favourites';
import { nanoid } from '@reduxjs/toolkit';
import { api } from '../api/api.ts';
import { callApi } from '../api/call-api.ts';
import type { ApiError, ApiResult } from '../api/send-request.ts';
import { createLock } from '../device/create-lock.ts';
import { selectUserId } from '../session/session-slice.ts';
import type { AppThunk } from '../store/thunk.ts';
import type { HeartChange } from './cache.ts';
import { updateList } from './list-thunks.ts';
import { appendChange, offlineSlice, selectHeartQueue } from './offline-slice.ts';

/** Sending the change again would get the same response. */
const PERMANENT_STATUSES = [400, 404, 409];

function updateQueue(userId: string, getNext: (queue: HeartChange[]) => HeartChange[]): AppThunk {
  return async (dispatch, getState, { cache, device }) => {
    if (selectUserId(getState()) !== userId) return;
    dispatch(offlineSlice.actions.setHeartQueue(getNext(selectHeartQueue(getState()))));
    await cache.update('heart_queue', userId, (queue = []) => getNext(queue));
    device.tabs?.notify();
  };
}

/** Every heart goes through the queue, online too: it shows at once, and is sent as soon as possible. */
export function enqueueHeart(heart: Pick<HeartChange, 'lot' | 'isFavourite'>): AppThunk {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    const change = { ...heart, id: nanoid() };
    await dispatch(updateQueue(userId, (queue) => appendChange(queue, change)));
    dispatch(api.util.invalidateTags(['favourites']));
  };
}

function sendChange(userId: string, { id, lot, isFavourite }: HeartChange): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch) => {
    const { error } = await dispatch(callApi(isFavourite ? addFavourite : removeFavourite, { params: { id: lot.id } }));
    if (!error?.problem || !PERMANENT_STATUSES.includes(error.problem.status)) return error;
    dispatch(offlineSlice.actions.setRefusal(error.problem.code));
    await dispatch(updateQueue(userId, (queue) => queue.filter((change) => change.id !== id)));
  };
}

/** Sends the queued hearts of `userId`, then reloads the favourites. */
export function syncFavourites(userId: string): AppThunk<Promise<ApiResult<null>>> {
  // RTK Query runs one sync at a time in this tab. The lock stops another tab from replaying an older change over it.
  return (dispatch, getState, { cache, device }) => {
    const runExclusive = createLock(device, 'favourites');
    return runExclusive(async () => {
      const queue = (await cache.read('heart_queue', userId)) ?? [];
      // Removals go first, because they make room under the limit.
      const changes = queue.sort((first, second) => Number(first.isFavourite) - Number(second.isFavourite));
      for (const change of changes) {
        if (selectUserId(getState()) !== userId) return { data: null };
        const error = await dispatch(sendChange(userId, change));
        if (error) return { error };
      }

      const { data, error } = await dispatch(callApi(listFavourites, {}));
      if (error) return { error };
      // A change leaves the queue only once the list reflects it, so that its heart never flickers.
      await dispatch(updateList('favourites', () => data.items));
      const sentIds = new Set(changes.map(({ id }) => id));
      if (sentIds.size > 0)
        await dispatch(updateQueue(userId, (current) => current.filter(({ id }) => !sentIds.has(id))));
      return { data: null };
    });
  };
}
