import { useTexts } from '../../i18n/texts.ts';
import { listActiveFilters, listLocationLabels } from '../search/active-filters.ts';
import type { CurrentSearch } from '../search/search-slice.ts';
import { searchTexts } from '../search/texts.ts';
import { savedSearchTexts } from './texts.ts';

/** Returns a label for each part of `search`, places first. */
export function useSearchSummary(search: CurrentSearch): string[] {
  const { t } = useTexts(savedSearchTexts);
  const translator = useTexts(searchTexts);
  const locationLabels = listLocationLabels(search, translator);
  return [
    ...(locationLabels.length > 0 ? locationLabels : [t('allItaly')]),
    ...listActiveFilters(search.filters, translator).map(({ label }) => label),
  ];
}
