import type { Property } from '@aste/domain/property';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { selectPropertySummaries } from './public-property.ts';

/** Returns the public form of the given lots, in no particular order. Unknown and deleted ids are left out. */
export async function findProperties(db: Database, propertyIds: readonly string[]): Promise<Property[]> {
  const { rows: properties } = await selectPropertySummaries(
    sql`select * from search_entry where property_id = any(${propertyIds})`,
    sql`entry.is_redacted`,
    sql`case when entry.is_redacted then null else property.description end as description`,
    sql`case when entry.is_redacted then '[]' else auction.documents end as documents`,
  )
    .$castTo<Omit<Property, 'auctions'>>()
    .execute(db);

  const auctions = await db
    .selectFrom('auction')
    .selectAll()
    .where('property_id', '=', sql<string>`any(${propertyIds})`)
    .orderBy('auction_at')
    .orderBy('round_index')
    .execute();
  const auctionsByProperty = Map.groupBy(auctions, (auction) => auction.property_id);

  return properties.map((property) => ({
    ...property,
    auctions: (auctionsByProperty.get(property.id) ?? []).map((auction) =>
      property.is_redacted ? { ...auction, documents: [] } : auction,
    ),
  }));
}
