import { deleteSavedSearch, saveSearch, type SavedSearch } from '@aste/domain/api/saved-searches';
import { api } from '../../api/api.ts';
import { callApi } from '../../api/call-api.ts';
import type { ApiError } from '../../api/send-request.ts';
import { updateList, upsertItem } from '../../offline/list-thunks.ts';
import type { AppThunk } from '../../store/thunk.ts';

type SearchInput = Pick<SavedSearch, 'id' | 'name' | 'filters' | 'polygon' | 'alerts_on'>;

function applyChange(getItems: (items: SavedSearch[]) => SavedSearch[]): AppThunk {
  return async (dispatch) => {
    await dispatch(updateList('saved_searches', getItems));
    // A reload that started before the change would otherwise have the last word.
    dispatch(api.util.invalidateTags(['saved_searches']));
  };
}

export function putSearch({
  id,
  name,
  filters,
  polygon,
  alerts_on,
}: SearchInput): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch) => {
    const body = { name, filters, polygon, alerts_on };
    const { data, error } = await dispatch(callApi(saveSearch, { params: { id }, body }));
    if (error) return error;
    await dispatch(applyChange((items) => upsertItem(items, data)));
  };
}

export function deleteSearch(id: string): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch) => {
    const { error } = await dispatch(callApi(deleteSavedSearch, { params: { id } }));
    if (error) return error;
    await dispatch(applyChange((items) => items.filter((search) => search.id !== id)));
  };
}
