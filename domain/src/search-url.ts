import type { Point } from './geometry.ts';
import { PLACE_LEVELS, type PlaceLevel } from './places/place.ts';
import { polygonSchema } from './polygon.ts';
import { filtersSchema, SORTS, type Filters, type PlaceFilter, type Sort } from './search.ts';

export const DEFAULT_SORT: Sort = 'auction_date';

export interface SortedSearch {
  search: { filters: Filters; polygon: Point[] | null };
  sort: Sort;
}

export interface ParsedSearch extends SortedSearch {
  /** True when an invalid value was dropped. Unknown parameters, such as tracking codes, do not count. */
  hasInvalidValues: boolean;
}

/** Returns the place with its official name and code, or undefined if it does not exist. */
type PlaceResolver = (place: PlaceFilter) => PlaceFilter | undefined;

type QueryParams = Record<string, string | string[] | undefined>;

const parseNumber = (text: string) => (/^\d/.test(text) ? Number(text) : NaN);
const parseBoolean = (text: string) => (['true', 'false'].includes(text) ? text === 'true' : text);

/** Each value of a list repeats its parameter. */
const LIST_PARAMS = [
  ['category', 'categories'],
  ['subtype', 'subtypes'],
  ['court', 'courts'],
  ['occupancy', 'occupancies'],
] as const;

const SCALAR_PARAMS = [
  ['price_min', parseNumber],
  ['price_max', parseNumber],
  ['price_basis', String],
  ['area_min', parseNumber],
  ['area_max', parseNumber],
  ['date_from', String],
  ['date_to', String],
  ['text', String],
  ['whole_ownership_only', parseBoolean],
  ['show_past', parseBoolean],
] as const;

const SEARCH_PARAM_NAMES = [
  ...PLACE_LEVELS,
  'near',
  'radius_km',
  ...[...LIST_PARAMS, ...SCALAR_PARAMS].map(([name]) => name),
  'sort',
  'polygon',
];

function listValues(params: QueryParams, name: string): string[] {
  return [...new Set([params[name] ?? []].flat())];
}

/** The name lets a link open before the place list has loaded. */
function formatPlace({ name, code }: Omit<PlaceFilter, 'level'>): string {
  return code ? `${name}_${code}` : name;
}

function parsePlace(level: PlaceLevel, text: string): PlaceFilter {
  const [name = '', code] = text.split('_');
  return code ? { level, name, code } : { level, name };
}

/** Repeats the first point at the end, so that a truncated URL cannot pass for a smaller area. */
function formatPolygon(points: Point[]): string {
  return [...points, ...points.slice(0, 1)].map((point) => point.join('-')).join('_');
}

function parsePolygon(text: string): Point[] | undefined {
  const pairs = text.split('_');
  if (pairs.pop() !== pairs[0]) return undefined;
  return polygonSchema.safeParse(pairs.map((pair) => pair.split('-').map(parseNumber))).data;
}

/** Returns the search parameters of `params` in a fixed order, as "?name=value…", or "" if there are none. */
export function formatSearchQuery(params: QueryParams): string {
  const entries = SEARCH_PARAM_NAMES.flatMap((name) =>
    listValues(params, name).map((value): [string, string] => [name, value]),
  );
  return entries.length > 0 ? `?${new URLSearchParams(entries).toString()}` : '';
}

/** An unset parameter is present as undefined, so that merging the result into other parameters removes it. */
export function createSearchParams({ search: { filters, polygon }, sort }: SortedSearch): QueryParams {
  const params: QueryParams = {};
  for (const level of PLACE_LEVELS) {
    params[level] = filters.places?.filter((place) => place.level === level).map(formatPlace);
  }
  params.near = filters.near ? formatPlace(filters.near) : undefined;
  params.radius_km = filters.near?.radius_km.toString();
  for (const [name, field] of LIST_PARAMS) params[name] = filters[field] ?? undefined;
  for (const [name] of SCALAR_PARAMS) {
    const value = filters[name];
    params[name] = value || value === 0 ? String(value) : undefined;
  }
  params.sort = sort === DEFAULT_SORT ? undefined : sort;
  params.polygon = polygon ? formatPolygon(polygon) : undefined;
  return params;
}

/** Reads a search from the parameters of a URL. It keeps every valid value, whatever the others are. */
export function parseSearchParams(params: QueryParams, resolvePlace: PlaceResolver = (place) => place): ParsedSearch {
  let filters: Filters = {};
  let hasInvalidValues = false;

  /** Returns the last value that `parseValue` accepts. */
  function readParam<Value>(name: string, parseValue: (text: string) => Value | undefined) {
    const values = listValues(params, name).map(parseValue);
    if (values.includes(undefined)) hasInvalidValues = true;
    return values.findLast((value) => value !== undefined);
  }

  function addFilter(patch: object) {
    const { data } = filtersSchema.safeParse({ ...filters, ...patch });
    filters = data ?? filters;
    return data;
  }

  for (const level of PLACE_LEVELS) {
    readParam(level, (text) => {
      const place = resolvePlace(parsePlace(level, text));
      return place && addFilter({ places: [...(filters.places ?? []), place] });
    });
  }
  readParam('near', (text) => {
    const town = resolvePlace(parsePlace('city', text));
    return town && addFilter({ near: { ...town, radius_km: readParam('radius_km', parseNumber) } });
  });
  for (const [name, field] of LIST_PARAMS) {
    readParam(name, (text) => addFilter({ [field]: [...(filters[field] ?? []), text] }));
  }
  for (const [name, parseValue] of SCALAR_PARAMS) readParam(name, (text) => addFilter({ [name]: parseValue(text) }));

  const polygon = readParam('polygon', parsePolygon) ?? null;
  const sort = readParam('sort', (text) => SORTS.find((name) => name === text)) ?? DEFAULT_SORT;
  return { search: { filters, polygon }, sort, hasInvalidValues };
}
