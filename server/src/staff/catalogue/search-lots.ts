import type { listLots } from '@aste/domain/api/staff/lots';
import type { PropertySummary } from '@aste/domain/property';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import { findProperties } from '../../catalogue/find-properties.ts';
import { findCurrentPropertyId } from '../../catalogue/resolve-property-id.ts';
import type { Database } from '../../db/database.ts';
import { buildCriteria } from '../../search/criteria.ts';
import { buildMatchCondition, buildUpcomingCondition } from '../../search/match-condition.ts';
import { getOffset } from '../read-page.ts';

const MAX_SORTED_MATCH_COUNT = 10_000;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

/** `text` is a lot's id or link, a source's id, or else the words of a public search. */
async function buildTextCondition(db: Database, text: string): Promise<RawBuilder<unknown>> {
  const auctions = await db
    .selectFrom('auction')
    .select('property_id')
    .where('source_id', '=', sql<number>`any(array(select id from source))`)
    .where('source_key', '=', text)
    .execute();
  const ids = auctions.map((auction) => auction.property_id);
  const linkedId = UUID_PATTERN.exec(text)?.[0];
  if (linkedId) ids.push((await findCurrentPropertyId(db, linkedId)) ?? linkedId);
  return ids.length > 0
    ? sql`entry.property_id = any(${ids})`
    : buildMatchCondition(buildCriteria({ filters: { text } }));
}

export async function searchLots(
  db: Database,
  query: z.output<typeof listLots.schema.querystring>,
  now: Date,
): Promise<{ items: PropertySummary[]; total: number }> {
  const isUpcoming = buildUpcomingCondition(now);
  const isInPeriod = { all: sql`true`, upcoming: isUpcoming, past: sql`not ${isUpcoming}` }[query.period];
  const matches = sql`
    select property_id, created_at from search_entry entry
    where ${isInPeriod} and ${await buildTextCondition(db, query.q ?? '')}`;
  const { total } = await db
    .selectNoFrom(sql<number>`(select count(*) from (${matches}) match)`.as('total'))
    .executeTakeFirstOrThrow();
  // The planner overestimates a rare word, and would scan most of the date index for it. OFFSET 0 hides the order.
  const candidates = total <= MAX_SORTED_MATCH_COUNT ? sql`${matches} offset 0` : matches;
  const { rows } = await sql<{ property_id: string }>`
    select property_id from (${candidates}) match
    order by created_at desc, property_id desc limit ${query.per_page} offset ${getOffset(query)}`.execute(db);
  const ids = rows.map((row) => row.property_id);
  const properties = await findProperties(db, ids);
  return { items: properties.toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id)), total };
}
