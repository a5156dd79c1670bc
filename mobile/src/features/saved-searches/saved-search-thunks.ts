import { deleteSavedSearch, saveSearch, type SavedSearch } from '@aste/domain/api/saved-searches';
import { callApi, type ApiThunk } from '../../api/call-api.ts';
import { sendListChange, upsertItem } from '../../offline/list-thunks.ts';
import { selectLists } from '../../offline/offline-slice.ts';

type SearchInput = Pick<SavedSearch, 'id' | 'name' | 'filters' | 'polygon' | 'alerts_on'>;

function putSearch({ id, name, filters, polygon, alerts_on }: SearchInput): ApiThunk<SavedSearch> {
  return callApi(saveSearch, { params: { id }, body: { name, filters, polygon, alerts_on } });
}

export function createSearch(search: SearchInput): ApiThunk {
  return sendListChange('saved_searches', putSearch(search), upsertItem);
}

export function updateSearch(search: SavedSearch, changes: Partial<Pick<SavedSearch, 'name' | 'alerts_on'>>): ApiThunk {
  // The call replaces the whole search, so it starts from the result of any change that was still being sent.
  const putChanges: ApiThunk<SavedSearch> = (dispatch, getState) => {
    const latest = selectLists(getState()).saved_searches?.items.find(({ id }) => id === search.id) ?? search;
    return dispatch(putSearch({ ...latest, ...changes }));
  };
  return sendListChange('saved_searches', putChanges, upsertItem);
}

export function deleteSearch(id: string): ApiThunk {
  return sendListChange('saved_searches', callApi(deleteSavedSearch, { params: { id } }), (items) =>
    items.filter((search) => search.id !== id),
  );
}
