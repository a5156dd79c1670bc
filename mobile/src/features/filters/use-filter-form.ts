import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useTexts } from '../../i18n/texts.ts';
import { useResultCountQuery } from '../search/search-api.ts';
import { EMPTY_SEARCH, type CurrentSearch } from '../search/search-slice.ts';
import { createDraft, parseDraft, type FilterSectionProps } from './filter-draft.ts';
import { filterTexts } from './texts.ts';

const DEBOUNCE_MS = 400;

interface FilterForm {
  sectionProps: FilterSectionProps;
  /** Null while a field is invalid. */
  validSearch: CurrentSearch | null;
  /** The number of matches of `validSearch`; undefined until it is known. */
  resultCount: number | undefined;
  isDirty: boolean;
  reset: () => void;
}

export function useFilterForm(appliedSearch: CurrentSearch): FilterForm {
  const { language } = useTexts(filterTexts);
  const appliedDraft = createDraft(appliedSearch, language);
  const [draft, setDraft] = useState(appliedDraft);
  const { search } = parseDraft(draft);

  // An amount such as "200." is invalid only until the next key, so errors wait for a pause, as the count does.
  const [debouncedDraft] = useDebounce(draft, DEBOUNCE_MS);
  const debounced = parseDraft(debouncedDraft);
  const { currentData: resultCount } = useResultCountQuery(debounced.search ?? skipToken);
  const isSameSearch = (other: CurrentSearch | null) => JSON.stringify(other) === JSON.stringify(search);

  return {
    sectionProps: {
      draft,
      errors: search ? {} : debounced.errors,
      onChange: (patch) => setDraft((current) => ({ ...current, ...patch })),
    },
    validSearch: search,
    resultCount: isSameSearch(debounced.search) ? resultCount : undefined,
    isDirty: !isSameSearch(parseDraft(appliedDraft).search),
    reset: () => setDraft(createDraft(EMPTY_SEARCH, language)),
  };
}
