// The only entry to the place list, and only through import(). Metro moves a module that two async chunks share into
// the initial download.
export { findPlaceByCode, getPlaceBounds } from '@aste/domain/places/place-list';
export { searchPlaces } from '@aste/domain/places/search-places';
