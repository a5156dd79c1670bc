import { getBounds, getCircleBounds, type Bounds, type Point } from '../geometry.ts';
import type { Place, PlaceLevel, Town } from './place.ts';
import { listPlaceRecords } from './place-records.ts';

const CODE_LENGTHS: Record<PlaceLevel, number> = { region: 2, province: 2, city: 6 };

let places: Place[] | undefined;
let towns: Town[] | undefined;
let placesByCode: Map<string, Place> | undefined;

export function listPlaces(): readonly Place[] {
  places ??= listPlaceRecords().map((record) => record.place);
  return places;
}

export function listTowns(): readonly Town[] {
  towns ??= listPlaces().filter((place) => place.level === 'city');
  return towns;
}

/** `code` may lack its leading zeros, be in lower case, or be a town's superseded ISTAT code. */
export function findPlaceByCode(level: PlaceLevel, code: string): Place | undefined {
  placesByCode ??= new Map(
    listPlaceRecords().flatMap(({ place, formerCodes }) =>
      [place.code, ...formerCodes].map((key): [string, Place] => [key, place]),
    ),
  );
  const place = placesByCode.get(code.trim().toUpperCase().padStart(CODE_LENGTHS[level], '0'));
  return place?.level === level ? place : undefined;
}

export function findTownByCode(code: string): Town | undefined {
  const place = findPlaceByCode('city', code);
  return place?.level === 'city' ? place : undefined;
}

/** The list has no boundaries, so the radius is estimated from the population: 3 km for a village, 15 km for Rome. */
function getTownBounds({ lat, lng, population }: Town): Bounds {
  return getCircleBounds([lng, lat], 2750 + 7 * Math.sqrt(population));
}

/** Returns an approximate box for fitting a map to `place`. It is not exact enough for filtering. */
export function getPlaceBounds(place: Place): Bounds {
  if (place.level === 'city') return getTownBounds(place);
  const corners = listTowns()
    .filter((town) => (place.level === 'region' ? town.region_code : town.province) === place.code)
    .map(getTownBounds)
    .flatMap(([west, south, east, north]): Point[] => [
      [west, south],
      [east, north],
    ]);
  return getBounds(corners);
}
