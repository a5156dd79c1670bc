import type { PriceComparison } from '@aste/domain/api/nearby-prices';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

const MIN_LOT_COUNT = 10;
const BIN_COUNT = sql.lit(12);

/** search_entry has one row per lot, at its latest round, so a lot that returned several times counts once. */
async function compareWithin(
  db: Database,
  scope: PriceComparison['scope'],
  propertyId: string,
  now: Date,
): Promise<PriceComparison | undefined> {
  const isInScope = scope === 'city' ? sql`town_code = (select town_code from lot)` : sql`true`;
  const { rows } = await sql<PriceComparison>`
    with lot as (
      select entry.town_code, entry.province, entry.subtype, price_per_m2
      from search_entry entry join property on property.id = entry.property_id
      -- The price of a share or of bare ownership would look like a bargain beside whole properties.
      where property_id = ${propertyId} and price_per_m2 < 'Infinity' and coalesce(right_sold, 'whole') = 'whole'
    ),
    peer as (
      select price_per_m2 from search_entry
      where province = (select province from lot) and subtype = (select subtype from lot) and ${isInScope}
        and property_id <> ${propertyId} and is_whole_ownership and price_per_m2 < 'Infinity'
        and auction_at >= ${now}::timestamptz - interval '2 years'
    ),
    summary as (
      select
        count(*) as lot_count,
        percentile_cont(0.05) within group (order by price_per_m2) as low,
        percentile_cont(0.5) within group (order by price_per_m2) as median,
        percentile_cont(0.95) within group (order by price_per_m2) as high
      from peer
    ),
    -- The axis ignores outliers, and has a width even when all prices are equal.
    axis as (select least(low, median * 0.9) as axis_min, greatest(high, median * 1.1) as axis_max from summary),
    bin as (
      select greatest(1, least(${BIN_COUNT}, width_bucket(price_per_m2, axis_min, axis_max, ${BIN_COUNT}))) as bin_number,
        count(*)::int as bin_count
      from peer, axis group by bin_number
    )
    select
      ${scope}::text as scope, lot_count, lot.price_per_m2 as lot_eur_per_m2, median as median_eur_per_m2,
      axis_min as axis_min_eur_per_m2, axis_max as axis_max_eur_per_m2,
      array(
        select coalesce(bin_count, 0) from generate_series(1, ${BIN_COUNT}) bin_number
        left join bin using (bin_number) order by bin_number
      ) as bin_counts
    from lot, summary, axis
    where lot_count >= ${MIN_LOT_COUNT}`.execute(db);
  return rows[0];
}

/** Returns null if the lot cannot be compared, or if neither its town nor its province has enough similar lots. */
export async function compareNearbyPrices(
  db: Database,
  propertyId: string,
  now: Date,
): Promise<PriceComparison | null> {
  return (
    (await compareWithin(db, 'city', propertyId, now)) ?? (await compareWithin(db, 'province', propertyId, now)) ?? null
  );
}
