import { CATEGORY_LABELS, OCCUPANCY_LABELS, RIGHT_SOLD_LABELS, SUBTYPE_LABELS } from '@aste/domain/labels';
import { formatArea, formatEuro } from '@aste/domain/numbers';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import type { Filters, PlaceFilter } from '@aste/domain/search';
import type { Translator } from '../../i18n/texts.ts';
import type { CurrentSearch } from './search-slice.ts';
import type { searchTexts } from './texts.ts';

type SearchTranslator = Translator<typeof searchTexts>;

interface ActiveFilter {
  label: string;
  /** The fields to overwrite in order to remove this filter. */
  removalPatch: Filters;
}

export function formatPlace({ level, name }: PlaceFilter, { t }: SearchTranslator): string {
  return level === 'province' ? t('province', { name }) : name;
}

/** Returns a label for each geographic part of `search`. */
export function listLocationLabels({ filters, polygon }: CurrentSearch, translator: SearchTranslator): string[] {
  const labels = (filters.places ?? []).map((place) => formatPlace(place, translator));
  if (filters.near) labels.push(translator.t('near', { name: filters.near.name, radius: filters.near.radius_km }));
  if (polygon) labels.push(translator.t('drawnArea'));
  return labels;
}

/** Adds the town to `results`, such as "22 auctions", when it is the only location of `search`. */
export function formatResultsTitle(results: string, search: CurrentSearch, translator: SearchTranslator): string {
  const [place] = search.filters.places ?? [];
  if (place?.level !== 'city' || listLocationLabels(search, translator).length > 1) return results;
  return translator.t(place.name.startsWith('A') ? 'resultsInTownWithA' : 'resultsInTown', {
    results,
    town: place.name,
  });
}

/** Returns every filter that is not geographic. */
export function listActiveFilters(filters: Filters, { t, language }: SearchTranslator): ActiveFilter[] {
  function formatRange<Value>(
    [min, max]: (Value | null | undefined)[],
    formatValue: (value: Value) => string,
    [minKey, maxKey]: ['min', 'max'] | ['from', 'until'] = ['min', 'max'],
  ) {
    if (min != null && max != null) return `${formatValue(min)} – ${formatValue(max)}`;
    if (min != null) return t(minKey, { value: formatValue(min) });
    return max == null ? '' : t(maxKey, { value: formatValue(max) });
  }

  function listValues<Value>(
    field: keyof Filters,
    values: Value[] | null | undefined,
    getLabel: (value: Value) => string,
  ) {
    return (values ?? []).map((value) => ({
      label: getLabel(value),
      removalPatch: { [field]: values?.filter((other) => other !== value) },
    }));
  }

  const formatDay = (day: string) => formatRomeDateTime(day, { language, style: 'short', hasTime: false });
  const priceRange = formatRange([filters.price_min, filters.price_max], (price) => formatEuro(price, language));
  const isOnMinimumOffer = priceRange !== '' && filters.price_basis === 'minimum_offer';

  const candidates: ActiveFilter[] = [
    ...listValues('categories', filters.categories, (category) => CATEGORY_LABELS[category][language]),
    ...listValues('subtypes', filters.subtypes, (subtype) => SUBTYPE_LABELS[subtype][language]),
    {
      label: isOnMinimumOffer ? t('onMinimumOffer', { range: priceRange }) : priceRange,
      removalPatch: { price_min: null, price_max: null, price_basis: null },
    },
    {
      label: formatRange([filters.area_min, filters.area_max], (area) => formatArea(area, language)),
      removalPatch: { area_min: null, area_max: null },
    },
    {
      label: formatRange([filters.date_from, filters.date_to], formatDay, ['from', 'until']),
      removalPatch: { date_from: null, date_to: null },
    },
    { label: filters.text ? `“${filters.text}”` : '', removalPatch: { text: null } },
    ...listValues('occupancies', filters.occupancies, (occupancy) => OCCUPANCY_LABELS[occupancy][language]),
    {
      label: filters.whole_ownership_only ? RIGHT_SOLD_LABELS.whole[language] : '',
      removalPatch: { whole_ownership_only: null },
    },
    ...listValues('courts', filters.courts, (court) => court),
    { label: filters.show_past ? t('pastIncluded') : '', removalPatch: { show_past: null } },
  ];
  return candidates.filter(({ label }) => label !== '');
}

export function countFilters(search: CurrentSearch, translator: SearchTranslator): number {
  return listLocationLabels(search, translator).length + listActiveFilters(search.filters, translator).length;
}
