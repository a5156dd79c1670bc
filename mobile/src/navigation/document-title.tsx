import { formatEuro } from '@aste/domain/numbers';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useGlobalSearchParams, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { usePropertyQuery } from '../features/property/property-api.ts';
import { listActiveFilters, listLocationLabels } from '../features/search/active-filters.ts';
import { searchTexts } from '../features/search/texts.ts';
import { useSearch } from '../features/search/use-search.ts';
import { useTexts } from '../i18n/texts.ts';
import { joinFacts } from '../ui/join-facts.ts';
import { titleTexts } from './texts.ts';

type RouteName = keyof typeof titleTexts.entries;

const LOT_ROUTES: RouteName[] = ['property/[id]', 'costs/[id]', 'plan/[id]', 'note/[id]'];

function useRouteName(): RouteName {
  const name =
    useSegments()
      .filter((segment) => segment !== '(tabs)')
      .join('/') || 'index';
  return name in titleTexts.entries ? (name as RouteName) : '+not-found';
}

function useTitleParts(): (string | undefined)[] {
  const { t, language } = useTexts(titleTexts);
  const searchTranslator = useTexts(searchTexts);
  const { search } = useSearch();
  const routeName = useRouteName();
  const { id } = useGlobalSearchParams<{ id?: string }>();
  const { currentData: lot } = usePropertyQuery(id && LOT_ROUTES.includes(routeName) ? id : skipToken);

  if (routeName === 'index' || routeName === 'map') {
    const filterLabels = listActiveFilters(search.filters, searchTranslator).map(({ label }) => label);
    return [...listLocationLabels(search, searchTranslator), ...filterLabels, t(routeName)];
  }
  if (routeName === 'property/[id]' && lot) return [lot.title, formatEuro(lot.starting_price_eur, language)];
  return [t(routeName), lot?.title];
}

/** Reports the title of the active screen. */
export function DocumentTitle({ onChange }: { onChange: (title: string) => void }): ReactNode {
  const title = joinFacts([...useTitleParts(), 'Aste']);
  useEffect(() => onChange(title), [onChange, title]);
  return null;
}
