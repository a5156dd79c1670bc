import { createSearchParams, formatSearchQuery } from '@aste/domain/search-url';
import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { searchSlice, type SearchState } from './search-slice.ts';

/** Returns the search that the list and the map share, with its setters. The setters are stable. */
export function useSearch(): SearchState & typeof searchSlice.actions {
  const dispatch = useDispatch();
  const state = useSelector((rootState: { search: SearchState }) => rootState.search);
  const actions = useMemo(() => bindActionCreators(searchSlice.actions, dispatch), [dispatch]);
  return { ...state, ...actions };
}

/** Returns the current search as the query string of a link to the list or the map. */
export function useSearchQuery(): string {
  return formatSearchQuery(createSearchParams(useSearch()));
}
