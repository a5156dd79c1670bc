import { getCircleBounds, isInsideBounds, ITALY_BOUNDS, type Point } from '@aste/domain/geometry';
import type { Town } from '@aste/domain/places/place';
import { findTownByCode } from '@aste/domain/places/place-list';
import { findPlacesByName, findTowns } from '@aste/domain/places/resolve-place';
import { memoize } from '../memoize.ts';
import { getCellText, isNoValue, removeFootnoteMark } from './cell-text.ts';
import { parseDecimal } from './parse-numbers.ts';
import type { RowReader } from './row-reader.ts';

/** The widest towns, such as Roma and Ravenna, reach about this far from their centre. */
const MAX_TOWN_RADIUS_M = 27_000;
const MAX_NAME_LENGTH = 200;

const COUNTRY_SUFFIX = /(,| -) ?ital(ia|y)$/i;
const PROVINCE_SUFFIX = /(?: ?\(([^()]+)\)|(?:, ?| - | )([A-Z]{2}))$/;
const POSTCODE_SUFFIX = /,? \d{5}$/;
const HAMLET_SEPARATOR = /,| [-–] | \(?(?:fraz|frazione|loc|localit[àa])[. ]/i;
const ADDRESS_SEPARATOR = /,|\d(?:\/?[a-z]\b)?|\bsnc\b/i;

const findTownsByKey = memoize((key) => {
  const [name = '', province] = key.split('\0');
  return findTowns({ name, province });
});

function findNamedTowns(name: string, province: string): Town[] {
  return findTownsByKey(`${name}\0${province}`);
}

/** Returns "Monza (MB)" for "Via Roma 1, 20900 Monza MB, Italia". For "Via Roma" it returns "Via Roma", not a town. */
function extractTownName(address: string): string {
  const text = address.replace(/\s+/g, ' ').replace(COUNTRY_SUFFIX, '').replace(POSTCODE_SUFFIX, '');
  const suffix = PROVINCE_SUFFIX.exec(text);
  const tail = text.slice(0, suffix?.index).replace(POSTCODE_SUFFIX, '').split(ADDRESS_SEPARATOR).at(-1) ?? '';
  // A dash usually ends the street, but can be part of a town's name.
  const name = findNamedTowns(tail, '').length > 0 ? tail : tail.replace(/^.* [-–] /, '');
  return suffix ? `${name.trim()} (${suffix[1] ?? suffix[2]})` : name.trim();
}

function formatTowns(towns: Town[]): string {
  return towns.map((town) => `${town.name} (${town.province})`).join(', ');
}

function readPlaceName(reader: RowReader, field: 'city' | 'province'): string {
  const text = getCellText(reader.values[field]).slice(0, MAX_NAME_LENGTH);
  // "NA" is Napoli, and "None" is a town unless the row also writes it for a missing province.
  const isRealName =
    field === 'province' ? /^na$/i.test(text) : /^none$/i.test(text) && reader.values.province !== text;
  return isNoValue(text) && !isRealName ? '' : removeFootnoteMark(text);
}

/** A town cell may add a hamlet or a street on either side: "Monza - San Rocco", "Via Roma 1, Monza". */
function listCandidateNames(city: string, address: string): string[] {
  if (city === '') return [extractTownName(address.slice(-MAX_NAME_LENGTH))];
  if (findNamedTowns(city, '').length > 0) return [city];
  return [city.split(HAMLET_SEPARATOR)[0] ?? '', extractTownName(city)];
}

function narrowByRegion(towns: Town[], reader: RowReader): Town[] {
  if (towns.length < 2) return towns;
  const [region] = findPlacesByName('region', reader.getText('region') ?? '');
  const townsInRegion = towns.filter((town) => town.region_code === region?.code);
  return townsInRegion.length > 0 ? townsInRegion : towns;
}

export function readTown(reader: RowReader): Town | null {
  const city = readPlaceName(reader, 'city');
  const province = readPlaceName(reader, 'province');
  const names = listCandidateNames(city, reader.getText('address') ?? '');
  const towns = narrowByRegion([...new Set(names.flatMap((name) => findNamedTowns(name, province)))], reader);
  const namesakes = [...new Set(names.flatMap((name) => findNamedTowns(name.replace(/ ?\(.*/, ''), '')))];

  const codedTown = reader.readOptional('town_code', (code) => findTownByCode(code) ?? null);
  if (codedTown && (namesakes.length === 0 || namesakes.includes(codedTown))) return codedTown;
  if (towns.length > 1) return reader.reject('city', 'ambiguous_town', { towns: formatTowns(towns) });
  if (towns[0]) return towns[0];
  if (namesakes.length > 0) return reader.reject('city', 'town_outside_province', { towns: formatTowns(namesakes) });
  return reader.reject('city', city === '' ? 'missing_value' : 'unknown_town');
}

function parseCoordinatePair(text: string): Point | null {
  const [lat, lng, extra] = text.match(/-?\d+(?:[.,]\d+)?/g)?.map(parseDecimal) ?? [];
  return lat == null || lng == null || extra !== undefined ? null : [lng, lat];
}

/** Returns the exact position of the lot, or null if it has none that lies near its town. */
export function readPosition(reader: RowReader, town: Town): Point | null {
  if (reader.getText('position') === 'town') return null;
  const [lng, lat] = reader.readOptional('coordinates', parseCoordinatePair) ?? [
    reader.readOptional('lng', parseDecimal),
    reader.readOptional('lat', parseDecimal),
  ];
  if (lng === null || lat === null) return null;
  const isPlaceholder = Math.abs(lng) <= 1 && Math.abs(lat) <= 1;
  if (isPlaceholder) return null;

  const townBounds = getCircleBounds([town.lng, town.lat], MAX_TOWN_RADIUS_M);
  const isNearTown = (point: Point): boolean =>
    isInsideBounds(point, townBounds) && isInsideBounds(point, ITALY_BOUNDS);
  if (isNearTown([lng, lat])) return [lng, lat];
  if (!isNearTown([lat, lng])) return reader.warn('lat', 'coordinates_outside_town', { town: town.name });
  reader.warn('lat', 'coordinates_swapped');
  return [lat, lng];
}
