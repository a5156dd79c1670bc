import type { PropertySummary } from '@aste/domain/property';
import { sql, type RawBuilder } from 'kysely';
import type { Pool } from 'pg';

const TIMESTAMP_COLUMNS = [
  'property.created_at',
  'property.updated_at',
  'auction.auction_at',
  'auction.offer_deadline_at',
];
const OTHER_COLUMNS = `
  property.id, property.title, property.category, property.subtype, property.city, property.province, property.region,
  entry.lat, entry.lng, case when entry.has_exact_position then 'exact' else 'town' end as position,
  property.area_m2, property.rooms, property.occupancy, property.right_sold, property.appraised_value_eur,
  property.court, property.case_code, property.lot_number,
  case when entry.is_redacted then '{}' else property.photos end as photos,
  auction.status, auction.auction_has_time, auction.offer_deadline_has_time,
  auction.starting_price_eur, auction.minimum_offer_eur, auction.minimum_raise_eur, auction.sale_price_eur,
  auction.sale_type, auction.sale_mode, auction.round_number, auction.official_url`;

const SUMMARY_JOINS = `
  join property on property.id = entry.property_id
  join auction on auction.id = entry.auction_id`;

/**
 * Builds a query that returns a PropertySummary for each search_entry row that `entries` selects.
 * `extraColumns`, and clauses appended to the query, can refer to `entry`, `property` and `auction`.
 */
export function selectPropertySummaries(
  entries: RawBuilder<unknown>,
  ...extraColumns: RawBuilder<unknown>[]
): RawBuilder<PropertySummary> {
  return sql`
    select ${sql.join([sql.raw(OTHER_COLUMNS), sql.raw(TIMESTAMP_COLUMNS.join()), ...extraColumns])}
    from (${entries}) entry ${sql.raw(SUMMARY_JOINS)}`;
}

/** Gives the text of Date.toISOString, which is how every other query returns a timestamp. */
function selectAsIsoText(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column.split('.')[1]}`;
}

// Prepared, because planning the join takes as long as running it.
const FIND_SUMMARIES_STATEMENT = {
  name: 'find-property-summaries',
  text: `
    select summary.id, to_json(summary)::text as json
    from unnest($1::uuid[]) requested (property_id)
    join search_entry entry using (property_id) ${SUMMARY_JOINS}
    cross join lateral (select ${OTHER_COLUMNS}, ${TIMESTAMP_COLUMNS.map(selectAsIsoText).join()}) summary`,
};

/** Returns the JSON text of each lot's PropertySummary, by id. Unknown and deleted ids are left out. */
export async function findSerializedSummaries(pool: Pool, propertyIds: string[]): Promise<Map<string, string>> {
  if (propertyIds.length === 0) return new Map();
  const { rows } = await pool.query<{ id: string; json: string }>({
    ...FIND_SUMMARIES_STATEMENT,
    values: [propertyIds],
  });
  return new Map(rows.map(({ id, json }) => [id, json]));
}
