import type { PropertySummary } from '@aste/domain/property';
import { sql } from 'kysely';
import { selectPropertySummaries } from '../catalogue/public-property.ts';
import type { Database } from '../db/database.ts';
import type { Recipient } from '../mail/send-mail.ts';
import { buildMatchCondition, buildUpcomingCondition } from '../search/match-condition.ts';

const MAX_LISTED_LOTS = 20;

export interface PendingAlert {
  search: { id: string; name: string };
  recipient: Recipient;
  /** Every lot that the mail announces, soonest sale first. */
  propertyIds: string[];
  /** The first of those lots, which the mail lists. */
  listedLots: PropertySummary[];
}

/**
 * Drops the pending matches of a search that are no longer on sale or no longer match, and returns the others.
 * Returns undefined if none is left, or if the search was deleted or switched off.
 */
export async function preparePendingAlert(
  db: Database,
  searchId: string,
  now: Date,
): Promise<PendingAlert | undefined> {
  const search = await db
    .selectFrom('saved_search')
    .innerJoin('account', 'account.id', 'user_id')
    .select(['name', 'criteria', 'email', 'language'])
    .select(
      sql<string[]>`array(
      select property_id from alert_match where saved_search_id = ${searchId} and is_pending
    )`.as('pendingIds'),
    )
    .where('saved_search.id', '=', searchId)
    .where('alerts_on', '=', true)
    .executeTakeFirst();
  if (!search) return undefined;

  const { rows: matches } = await sql<{ property_id: string }>`
    select property_id from search_entry entry
    where property_id = any(${search.pendingIds})
      and ${buildUpcomingCondition(now)} and ${buildMatchCondition(search.criteria)}
    order by auction_at, property_id`.execute(db);
  const propertyIds = matches.map((match) => match.property_id);

  if (propertyIds.length < search.pendingIds.length) {
    await sql`
      delete from alert_match
      where saved_search_id = ${searchId} and is_pending and property_id <> all(${propertyIds})`.execute(db);
  }
  if (propertyIds.length === 0) return undefined;

  const summaries = selectPropertySummaries(
    sql`select * from search_entry where is_live and property_id = any(${propertyIds.slice(0, MAX_LISTED_LOTS)})`,
  );
  const { rows: listedLots } = await sql<PropertySummary>`
    ${summaries} order by entry.auction_at, entry.property_id`.execute(db);

  const { name, email, language } = search;
  return { search: { id: searchId, name }, recipient: { email, language }, propertyIds, listedLots };
}
