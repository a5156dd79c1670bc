import type { Property } from '@aste/domain/property';
import type { Listing, RowLocation } from './listing.ts';
import { inferFacts } from './normalize/infer-facts.ts';

export type ListingPreview = RowLocation & Omit<Property, 'created_at' | 'updated_at' | 'is_redacted' | 'auctions'>;

/** Returns a row as it was read, under the API's field names. Its `id` is the source's. */
export function previewListing({ source_key, lot, sale }: Listing, location: RowLocation): ListingPreview {
  const {
    exact_lat,
    exact_lng,
    town_lat,
    town_lng,
    source_photos,
    address,
    region_code,
    case_number,
    case_year,
    inferred_fields,
    ...facts
  } = inferFacts(lot);
  return {
    ...location,
    id: source_key,
    ...facts,
    lat: exact_lat ?? town_lat,
    lng: exact_lng ?? town_lng,
    position: exact_lat === null ? 'town' : 'exact',
    photos: source_photos,
    ...sale,
    status: sale.status ?? 'scheduled',
  };
}
