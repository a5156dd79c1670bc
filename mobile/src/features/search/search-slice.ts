import type { Point } from '@aste/domain/geometry';
import type { Filters, Sort } from '@aste/domain/search';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CurrentSearch {
  filters: Filters;
  polygon: Point[] | null;
}

export interface SearchState {
  search: CurrentSearch;
  sort: Sort;
  /** True while the map is in drawing mode. */
  isDrawing: boolean;
}

export const EMPTY_SEARCH: CurrentSearch = { filters: {}, polygon: null };

const initialState: SearchState = { search: EMPTY_SEARCH, sort: 'auction_date', isDrawing: false };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    setSearch(state, { payload }: PayloadAction<CurrentSearch>) {
      state.search = payload;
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
