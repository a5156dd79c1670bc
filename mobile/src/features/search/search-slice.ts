import type { Point } from '@aste/domain/geometry';
import type { Sort } from '@aste/domain/search';
import { DEFAULT_SORT, type SortedSearch } from '@aste/domain/search-url';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type CurrentSearch = SortedSearch['search'];

export interface SearchState extends SortedSearch {
  /** True while the map is in drawing mode. */
  isDrawing: boolean;
}

export const EMPTY_SEARCH: CurrentSearch = { filters: {}, polygon: null };

const initialState: SearchState = { search: EMPTY_SEARCH, sort: DEFAULT_SORT, isDrawing: false };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    setSearch(state, { payload }: PayloadAction<CurrentSearch>) {
      state.search = payload;
    },
    restoreSearch(state, { payload }: PayloadAction<SortedSearch>) {
      state.search = payload.search;
      state.sort = payload.sort;
    },
    setPolygon(state, { payload }: PayloadAction<Point[] | null>) {
      state.search.polygon = payload;
    },
    setSort(state, { payload }: PayloadAction<Sort>) {
      state.sort = payload;
    },
    setIsDrawing(state, { payload }: PayloadAction<boolean>) {
      state.isDrawing = payload;
    },
  },
});
