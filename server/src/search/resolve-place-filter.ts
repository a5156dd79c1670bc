import type { Place } from '@aste/domain/places/place';
import { findPlaceByCode } from '@aste/domain/places/place-list';
import { findPlacesByName } from '@aste/domain/places/resolve-place';
import type { PlaceFilter } from '@aste/domain/search';
import { InvalidRequestError } from '../http/problem.ts';

/** Returns the one place that a filter names. `field` is the path of the filter in the request, for the error. */
export function resolvePlaceFilter({ level, name, code }: PlaceFilter, field: string): Place {
  const candidates = code
    ? [findPlaceByCode(level, code)].filter((place) => place !== undefined)
    : findPlacesByName(level, name);
  const [place] = candidates;
  if (!place) {
    throw new InvalidRequestError({ field, code: 'place_unknown', message: `Unknown ${level} "${code || name}"` });
  }
  if (candidates.length > 1) {
    const choices = candidates.map((choice) => `${choice.name} (${choice.province}), code ${choice.code}`).join(' or ');
    throw new InvalidRequestError({ field, code: 'place_ambiguous', message: `"${name}" is ambiguous: ${choices}` });
  }
  return place;
}
