import { createSearchParams, formatSearchQuery, parseSearchParams, type ParsedSearch } from '@aste/domain/search-url';
import { useGlobalSearchParams, usePathname, useRouter } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useSearch } from '../features/search/use-search.ts';
import { useTexts } from '../i18n/texts.ts';
import { useToast } from '../ui/toast.tsx';
import { TABS } from './tabs.ts';
import { navigationTexts } from './texts.ts';

/** Keeps the search and the URL of the list or the map equal, whichever of them changes. */
export function SearchUrlSync(): ReactNode {
  const { t } = useTexts(navigationTexts);
  const showToast = useToast();
  const router = useRouter();
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const { search, sort, restoreSearch } = useSearch();
  const storeParams = createSearchParams({ search, sort });
  const storeQuery = formatSearchQuery(storeParams);
  const urlQuery = formatSearchQuery(params);
  const tab = TABS.find(({ href }) => href === pathname);
  const previousTab = useRef(tab);
  /** The last query that the store and the URL agreed on. */
  const syncedQuery = useRef(storeQuery);

  const applyLink = useEffectEvent((link: ParsedSearch) => {
    const query = formatSearchQuery(createSearchParams(link));
    if (link.hasInvalidValues) showToast(t('invalidLink'));
    if (query !== storeQuery) restoreSearch(link);
    if (tab?.hasSearch) {
      syncedQuery.current = query;
      if (query !== urlQuery) router.setParams(createSearchParams(link));
    }
    return query;
  });

  const openLink = useEffectEvent(async () => {
    const link = parseSearchParams(params);
    const query = applyLink(link);
    if (!link.search.filters.places && !link.search.filters.near) return;
    // The results do not wait for the place list. If its download fails, the server still checks the places.
    const placeChunk = await import('../features/search/place-chunk.ts').catch(() => null);
    if (placeChunk && syncedQuery.current === query) applyLink(parseSearchParams(params, placeChunk.resolvePlace));
  });

  const synchronize = useEffectEvent(() => {
    if (!tab) return;
    const isSameTab = tab === previousTab.current;
    previousTab.current = tab;
    const hasStoreChanged = storeQuery !== syncedQuery.current;
    if (!tab.hasSearch) {
      // The personal area can start a search, from the top bar or from a saved one.
      if (hasStoreChanged) router.navigate(`/${storeQuery}`);
      return;
    }

    if (urlQuery === storeQuery) syncedQuery.current = storeQuery;
    // Navigating adds a history entry, so that Back returns to the previous search.
    else if (hasStoreChanged && isSameTab) router.navigate(tab.href + storeQuery);
    // A link to another tab keeps the search unless it has its own.
    else if (hasStoreChanged || (urlQuery === '' && !isSameTab)) router.setParams(storeParams);
    else void openLink();
  });
  useLayoutEffect(() => synchronize(), [tab, urlQuery, storeQuery]);
  return null;
}
