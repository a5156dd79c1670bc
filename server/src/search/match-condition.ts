import { sql, type RawBuilder } from 'kysely';
import type { Criteria } from './criteria.ts';

type Sql = RawBuilder<unknown>;
type CriterionName = keyof Criteria;

/** Returns the SQL operand of a criterion, or undefined if the search is known not to use it. */
type GetOperand = (name: CriterionName) => Sql | undefined;

export const PLACE_COLUMNS = ['region_code', 'province', 'town_code'] as const;
type PlaceColumn = (typeof PLACE_COLUMNS)[number];

/** Codes of different levels never collide: towns have six digits, regions two digits, and provinces two letters. */
export function getPlaceColumn(code: string): PlaceColumn {
  if (code.length === 6) return 'town_code';
  return /^\d/.test(code) ? 'region_code' : 'province';
}

/** Groups codes by the column that holds them, from regions down to towns. No group is empty. */
export function groupPlaceCodes(codes: string[]): { column: PlaceColumn; codes: string[] }[] {
  return PLACE_COLUMNS.map((column) => ({
    column,
    codes: codes.filter((code) => getPlaceColumn(code) === column),
  })).filter((group) => group.codes.length > 0);
}

const castToList = (value: Sql): Sql => sql`${value}::text[]`;
const castToNumber = (value: Sql): Sql => sql`${value}::double precision`;

/** Converts the value of each criterion to the operand that its condition uses. */
const OPERAND_CONVERTERS: Record<CriterionName, (value: Sql) => Sql> = {
  place_codes: castToList,
  near_point: (value) => sql`${value}::geography`,
  near_radius_m: castToNumber,
  categories: castToList,
  subtypes: castToList,
  courts: castToList,
  occupancies: castToList,
  is_whole_ownership: (value) => sql`${value}::boolean`,
  starting_price_min: castToNumber,
  starting_price_max: castToNumber,
  lowest_offer_min: castToNumber,
  lowest_offer_max: castToNumber,
  area_min: castToNumber,
  area_max: castToNumber,
  date_from: (day) => sql`(${day}::date::timestamp at time zone 'Europe/Rome')`,
  date_to: (day) => sql`((${day}::date + 1)::timestamp at time zone 'Europe/Rome')`,
  words: (text) => sql`plainto_tsquery('italian', normalize_search_text(${text}))`,
  case_reference: (value) => sql`${value}::tsquery`,
  polygon: (value) => sql`${value}::geometry`,
  west: castToNumber,
  south: castToNumber,
  east: castToNumber,
  north: castToNumber,
};

/** Defines what it means for the search_entry row `entry` to match a search. Every kind of search goes through here. */
function buildCondition(getOperand: GetOperand, placeColumns: readonly PlaceColumn[]): Sql {
  // An operand that is null at run time does not filter. PostgreSQL folds that test away for a bound parameter.
  function filterBy(name: CriterionName, buildTest: (operand: Sql) => Sql): Sql[] {
    const operand = getOperand(name);
    return operand ? [sql`(${operand} is null or ${buildTest(operand)})`] : [];
  }

  return sql.join(
    [
      buildLocationCondition(getOperand, placeColumns),
      ...filterBy('categories', (values) => sql`entry.category = any(${values})`),
      ...filterBy('subtypes', (values) => sql`entry.subtype = any(${values})`),
      ...filterBy('courts', (values) => sql`entry.court = any(${values})`),
      ...filterBy('occupancies', (values) => sql`entry.occupancy = any(${values})`),
      ...filterBy('is_whole_ownership', () => sql`entry.is_whole_ownership`),
      ...filterBy('starting_price_min', (min) => sql`entry.starting_price_eur >= ${min}`),
      ...filterBy('starting_price_max', (max) => sql`entry.starting_price_eur <= ${max}`),
      ...filterBy('lowest_offer_min', (min) => sql`entry.lowest_offer_eur >= ${min}`),
      ...filterBy('lowest_offer_max', (max) => sql`entry.lowest_offer_eur <= ${max}`),
      ...filterBy('area_min', (min) => sql`entry.area_m2 >= ${min}`),
      ...filterBy('area_max', (max) => sql`entry.area_m2 <= ${max}`),
      ...filterBy('date_from', (dayStart) => sql`entry.auction_at >= ${dayStart}`),
      ...filterBy('date_to', (dayEnd) => sql`entry.auction_at < ${dayEnd}`),
      // Text made only of stop words gives an empty query, which would match nothing.
      ...filterBy('words', (query) => sql`numnode(${query}) = 0 or entry.words @@ ${query}`),
      ...filterBy('case_reference', (query) => sql`entry.words @@ ${query}`),
      ...filterBy('west', (west) => sql`entry.lng >= ${west}`),
      ...filterBy('south', (south) => sql`entry.lat >= ${south}`),
      ...filterBy('east', (east) => sql`entry.lng <= ${east}`),
      ...filterBy('north', (north) => sql`entry.lat <= ${north}`),
      ...filterBy('polygon', (polygon) => sql`ST_Intersects(${polygon}, entry.mercator)`),
    ],
    sql` and `,
  );
}

/** A box that contains the circle. Up to 200 km north of Italy, a degree is longer than these divisors, in metres. */
function buildCircleBoxCondition(point: Sql, radius: Sql): Sql {
  const [lng, lat] = [sql`ST_X(${point}::geometry)`, sql`ST_Y(${point}::geometry)`];
  return sql`
    entry.lat between ${lat} - ${radius} / 110000 and ${lat} + ${radius} / 110000
    and entry.lng between ${lng} - ${radius} / 72000 and ${lng} + ${radius} / 72000`;
}

/** The places and the radius of a search are alternatives. */
function buildLocationCondition(getOperand: GetOperand, placeColumns: readonly PlaceColumn[]): Sql {
  const codes = getOperand('place_codes');
  const point = getOperand('near_point');
  const radius = getOperand('near_radius_m');

  const alternatives = [sql`(${codes ?? sql`null`} is null and ${point ?? sql`null`} is null)`];
  if (codes) alternatives.push(...placeColumns.map((column) => sql`entry.${sql.id(column)} = any(${codes})`));
  if (point && radius) {
    // Beside places, the criteria have no bounds of their own to spare most lots the distance test.
    const isInsideBox = codes ? buildCircleBoxCondition(point, radius) : sql`true`;
    alternatives.push(sql`(${isInsideBox} and ST_DWithin(entry.location, ${point}, ${radius}))`);
  }
  return sql`(${sql.join(alternatives, sql` or `)})`;
}

/** Builds the condition on `entry` for one search, with its values as bound parameters. */
export function buildMatchCondition(criteria: Criteria): Sql {
  // An OR across columns rules out an index-only scan, so only the columns that can hold one of the codes are tested.
  const placeColumns = groupPlaceCodes(criteria.place_codes ?? []).map(({ column }) => column);
  return buildCondition(
    (name) => (criteria[name] === undefined ? undefined : OPERAND_CONVERTERS[name](sql.val(criteria[name]))),
    placeColumns,
  );
}

/** Builds a select list that converts a jsonb `Criteria` value into one operand column per criterion. */
export function buildOperandColumns(criteria: Sql): Sql {
  return sql.join(
    Object.entries(OPERAND_CONVERTERS).map(([name, convert]) => {
      const key = sql.lit(name);
      const value =
        convert === castToList
          ? sql`case when ${criteria} ? ${key} then array(select jsonb_array_elements_text(${criteria} -> ${key})) end`
          : sql`(${criteria} ->> ${key})`;
      return sql`${convert(value)} as ${sql.id(name)}`;
    }),
  );
}

/** Builds the condition on `entry` for the rows of `table`, which has the columns of buildOperandColumns. */
export function buildStoredMatchCondition(table: string): Sql {
  return buildCondition((name) => sql.id(table, name), PLACE_COLUMNS);
}

/** Builds the condition that `entry` is scheduled and not yet past at `instant`. */
export function buildUpcomingCondition(instant: Date): Sql {
  return sql`(entry.is_live and entry.ends_at > ${instant})`;
}
