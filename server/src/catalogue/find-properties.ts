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
    .where('is_duplicate', '=', false)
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

/** Returns the public form of one lot. The id of a lot that was merged into another gives that other lot. */
export async function findProperty(db: Database, propertyId: string): Promise<Property | undefined> {
  const [property] = await findProperties(db, [propertyId]);
  if (property) return property;
  const row = await db.selectFrom('property').select('merged_into_id').where('id', '=', propertyId).executeTakeFirst();
  return row?.merged_into_id ? findProperty(db, row.merged_into_id) : undefined;
}
