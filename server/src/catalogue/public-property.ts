import type { PropertySummary } from '@aste/domain/property';
import { sql, type RawBuilder } from 'kysely';

const SUMMARY_COLUMNS = sql`
  property.id, property.title, property.category, property.subtype, property.city, property.province, property.region,
  entry.lat, entry.lng, case when entry.has_exact_position then 'exact' else 'town' end as position,
  property.area_m2, property.rooms, property.occupancy, property.right_sold, property.appraised_value_eur,
  property.court, property.case_code, property.lot_number, property.created_at, property.updated_at,
  case when entry.is_redacted then '{}' else property.photos end as photos,
  auction.status, auction.auction_at, auction.auction_has_time,
  auction.offer_deadline_at, auction.offer_deadline_has_time,
  auction.starting_price_eur, auction.minimum_offer_eur, auction.minimum_raise_eur, auction.sale_price_eur,
  auction.sale_type, auction.sale_mode, auction.round_number, auction.official_url`;

/**
 * Builds a query that returns a PropertySummary for each search_entry row that `entries` selects.
 * `extraColumns`, and clauses appended to the query, can refer to `entry`, `property` and `auction`.
 */
export function selectPropertySummaries(
  entries: RawBuilder<unknown>,
  ...extraColumns: RawBuilder<unknown>[]
): RawBuilder<PropertySummary> {
  return sql`
    select ${sql.join([SUMMARY_COLUMNS, ...extraColumns])}
    from (${entries}) entry
    join property on property.id = entry.property_id
    join auction on auction.id = entry.auction_id`;
}
