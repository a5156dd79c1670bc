// The only entry to the place list, and only through import(). Metro moves a module that two async chunks share into
// the initial download.
import { findPlaceByCode } from '@aste/domain/places/place-list';
import { findPlacesByName } from '@aste/domain/places/resolve-place';
import type { PlaceFilter } from '@aste/domain/search';

export { findPlaceByCode, getPlaceBounds } from '@aste/domain/places/place-list';
export { searchPlaces } from '@aste/domain/places/search-places';

/** Returns undefined for an unknown code, and for a name that is unknown or ambiguous. */
export function resolvePlace({ level, name, code }: PlaceFilter): PlaceFilter | undefined {
  if (code) return findPlaceByCode(level, code);
  const places = findPlacesByName(level, name);
  return places.length === 1 ? places[0] : undefined;
}
