import { extractCaseReference } from '@aste/domain/case-reference';
import { normalizeCourtName } from '@aste/domain/court';
import { getBounds, getCircleBounds, projectToMercator, type Bounds, type Point } from '@aste/domain/geometry';
import type { Search } from '@aste/domain/search';
import { intersectBounds } from './bounds.ts';
import { resolvePlaceFilter } from './resolve-place-filter.ts';

/** A search reduced to flat values that compare directly with search_entry. An undefined value does not filter. */
export interface Criteria {
  place_codes?: string[];
  /** EWKT point. */
  near_point?: string;
  near_radius_m?: number;
  categories?: string[];
  subtypes?: string[];
  courts?: string[];
  occupancies?: string[];
  is_whole_ownership?: true;
  starting_price_min?: number;
  starting_price_max?: number;
  lowest_offer_min?: number;
  lowest_offer_max?: number;
  area_min?: number;
  area_max?: number;
  date_from?: string;
  date_to?: string;
  words?: string;
  case_reference?: string;
  /** EWKT polygon in Web Mercator. */
  polygon?: string;
  west?: number;
  south?: number;
  east?: number;
  north?: number;
}

function omitIfEmpty<Value extends string | string[]>(value: Value | null | undefined): Value | undefined {
  return value?.length ? value : undefined;
}

function toMercatorPolygon(points: Point[]): string {
  const ring = [...points, ...points.slice(0, 1)].map((point) => projectToMercator(point).join(' '));
  return `SRID=3857;POLYGON((${ring.join(',')}))`;
}

export function restrictToBounds(criteria: Criteria, bounds: Bounds): Criteria {
  const currentBounds: Bounds = [
    criteria.west ?? -180,
    criteria.south ?? -90,
    criteria.east ?? 180,
    criteria.north ?? 90,
  ];
  const [west, south, east, north] = intersectBounds(currentBounds, bounds);
  return { ...criteria, west, south, east, north };
}

/** Resolves names to codes and shapes to geometry. Throws InvalidRequestError for an unknown or ambiguous place. */
export function buildCriteria({ polygon, bbox, ...search }: Search & { bbox?: Bounds | null }): Criteria {
  const filters = search.filters ?? {};
  const places = (filters.places ?? []).map((place, index) => resolvePlaceFilter(place, `filters.places.${index}`));
  const { caseReference, remainingText } = extractCaseReference(filters.text ?? '');
  const priceName = filters.price_basis === 'minimum_offer' ? 'lowest_offer' : 'starting_price';

  const criteria: Criteria = {
    place_codes: omitIfEmpty(places.map((place) => place.code)),
    categories: omitIfEmpty(filters.categories),
    subtypes: omitIfEmpty(filters.subtypes),
    courts: omitIfEmpty(filters.courts?.map(normalizeCourtName)),
    occupancies: omitIfEmpty(filters.occupancies),
    is_whole_ownership: filters.whole_ownership_only || undefined,
    [`${priceName}_min`]: filters.price_min ?? undefined,
    [`${priceName}_max`]: filters.price_max ?? undefined,
    area_min: filters.area_min ?? undefined,
    area_max: filters.area_max ?? undefined,
    date_from: filters.date_from ?? undefined,
    date_to: filters.date_to ?? undefined,
    words: omitIfEmpty(remainingText),
    case_reference: caseReference ?? undefined,
  };

  // The bounds of a shape add no restriction of their own; they let the query use the (lat, lng) index.
  const boundsList = bbox ? [bbox] : [];
  if (polygon) {
    criteria.polygon = toMercatorPolygon(polygon);
    boundsList.push(getBounds(polygon));
  }
  if (filters.near) {
    const { lng, lat } = resolvePlaceFilter({ ...filters.near, level: 'city' }, 'filters.near');
    criteria.near_point = `SRID=4326;POINT(${lng} ${lat})`;
    criteria.near_radius_m = filters.near.radius_km * 1000;
    if (places.length === 0) boundsList.push(getCircleBounds([lng, lat], criteria.near_radius_m));
  }
  return boundsList.reduce(restrictToBounds, criteria);
}
