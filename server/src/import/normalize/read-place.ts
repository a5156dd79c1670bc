import { getCircleBounds, isInsideBounds, ITALY_BOUNDS, type Point } from '@aste/domain/geometry';
import type { Town } from '@aste/domain/places/place';
import { findTownByCode } from '@aste/domain/places/place-list';
import { findPlacesByName, findTowns } from '@aste/domain/places/resolve-place';
import { memoize } from '../memoize.ts';
import { getCellText, isNoValue, removeFootnoteMark, toPlainText } from './cell-text.ts';
import { parseDecimal } from './parse-numbers.ts';
import type { RowReader } from './row-reader.ts';

/** The widest towns, such as Roma and Ravenna, reach about this far from their centre. */
const MAX_TOWN_RADIUS_M = 27_000;
const MAX_NAME_LENGTH = 200;

const COUNTRY_SUFFIX = /((,| -) ?ital(ia|y)| \(ital(ia|y)\))?\.?$/i;
const PROVINCE_SUFFIX = /(?: ?\(([^()]+)\)|(?:, ?| - | )([A-Z]{2}))$/;
const POSTCODE_SUFFIX = /,? \d{5}$/;
const HAMLET_SEPARATOR = /,| [-–] | \(?(?:fraz|frazione|loc|localit[àa])[. ]/i;
const DASH = / [-–] /;
const ADDRESS_SEPARATOR = /,|\d(?:\/?[a-z]\b)?|\bs\.?n\.?c\b\.?/i;

const findTownsByKey = memoize((key) => {
  const [name = '', province] = key.split('\0');
  return findTowns({ name, province });
});

function findNamedTowns(name: string, province: string): Town[] {
  return findTownsByKey(`${name}\0${province}`);
}

function isTownName(name: string): boolean {
  return findNamedTowns(name, '').length > 0;
}

function splitAddress(address: string): string[] {
  // A dash usually ends the street, but can be part of a town's name.
  const splitAtDash = (part: string): string[] => (DASH.test(part) && !isTownName(part) ? part.split(DASH) : [part]);
  return address
    .split(ADDRESS_SEPARATOR)
    .flatMap(splitAtDash)
    .map((part) => part.trim());
}

/** Returns "Monza (MB)" for "Via Roma 1, 20900 Monza MB, Italia". For "Via Roma" it returns "Via Roma", not a town. */
function extractTownName(address: string): string {
  const text = address.replace(/\s+/g, ' ').replace(COUNTRY_SUFFIX, '').replace(POSTCODE_SUFFIX, '');
  const suffix = PROVINCE_SUFFIX.exec(text);
  const parts = splitAddress(text.slice(0, suffix?.index).replace(POSTCODE_SUFFIX, ''));
  let name = parts.pop() ?? '';
  if (!isTownName(name) && findPlacesByName('region', name).length > 0) name = parts.pop() ?? '';
  // In "Rho, Milano" the last name is the province.
  const previousName = parts.at(-1) ?? '';
  if (name !== '' && previousName !== '' && findNamedTowns(previousName, name).length > 0)
    return `${previousName} (${name})`;
  return suffix ? `${name} (${suffix[1] ?? suffix[2]})` : name;
}

function formatTowns(towns: Town[]): string {
  return towns.map((town) => `${town.name} (${town.province})`).join(', ');
}

function readPlaceName(reader: RowReader, field: 'city' | 'province'): string {
  const text = toPlainText(getCellText(reader.values[field]).slice(0, MAX_NAME_LENGTH));
  // "NA" is Napoli, and "None" is a town unless the row also writes it for a missing province.
  const isRealName =
    field === 'province' ? /^na$/i.test(text) : /^none$/i.test(text) && reader.values.province !== text;
  return isNoValue(text) && !isRealName ? '' : removeFootnoteMark(text);
}

/** A town cell may add a hamlet or a street on either side: "Monza - San Rocco", "Via Roma 1, Monza". */
function listCandidateNames(city: string, address: string): string[] {
  if (city === '') return [extractTownName(address.slice(-MAX_NAME_LENGTH))];
  if (isTownName(city)) return [city];
  const [firstName = ''] = city.split(HAMLET_SEPARATOR);
  const lastName = extractTownName(city);
  return lastName.startsWith(`${firstName} (`) && isTownName(lastName) ? [lastName] : [firstName, lastName];
}

const findCandidateTowns = memoize((key) => {
  const [city = '', province = '', address = ''] = key.split('\0');
  const names = listCandidateNames(city, address);
  return {
    townsInProvince: [...new Set(names.flatMap((name) => findNamedTowns(name, province)))],
    namesakes: [...new Set(names.flatMap((name) => findNamedTowns(name.replace(/ ?\(.*/, ''), '')))],
  };
});

function narrowByRegion(towns: Town[], reader: RowReader): Town[] {
  if (towns.length < 2) return towns;
  const [region] = findPlacesByName('region', reader.getText('region') ?? '');
  const townsInRegion = towns.filter((town) => town.region_code === region?.code);
  return townsInRegion.length > 0 ? townsInRegion : towns;
}

export function readTown(reader: RowReader): Town | null {
  const city = readPlaceName(reader, 'city');
  const province = readPlaceName(reader, 'province');
  const address = city === '' ? (reader.getText('address') ?? '') : '';
  const { townsInProvince, namesakes } = findCandidateTowns(`${city}\0${province}\0${address}`);
  const towns = narrowByRegion(townsInProvince, reader);

  const codedTown = reader.readOptional('town_code', (code) => findTownByCode(code) ?? null);
  if (codedTown && (namesakes.length === 0 || namesakes.includes(codedTown))) return codedTown;
  if (towns.length > 1) return reader.reject('city', 'ambiguous_town', { towns: formatTowns(towns) });
  if (towns[0]) return towns[0];
  if (namesakes.length > 0) return reader.reject('city', 'town_outside_province', { towns: formatTowns(namesakes) });
  if (city !== '') return reader.reject('city', 'unknown_town');
  return reader.reject('city', reader.getText('address') === null ? 'missing_value' : 'no_town_in_address');
}

function parseCoordinatePair(text: string): Point | null {
  const [lat, lng, extra] = text.match(/-?\d+(?:[.,]\d+)?/g)?.map(parseDecimal) ?? [];
  return lat == null || lng == null || extra !== undefined ? null : [lng, lat];
}

/** Returns the exact position of the lot, or null if it has none that lies near its town. */
export function readPosition(reader: RowReader, town: Town): Point | null {
  if (/^(town|comune)$/i.test(reader.getText('position') ?? '')) return null;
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
