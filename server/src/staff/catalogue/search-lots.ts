import type { PageQuery } from '@aste/domain/api/staff/common';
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

/** Returns the ids on one page, newest first. A page in the second half is read from the end. */
async function readPageIds(
  db: Database,
  matches: RawBuilder<unknown>,
  total: number,
  query: PageQuery,
): Promise<string[]> {
  const start = getOffset(query);
  const end = Math.min(start + query.per_page, total);
  if (start >= end) return [];
  const isReversed = start > total / 2;
  const direction = sql.raw(isReversed ? 'asc' : 'desc');
  // The planner overestimates a rare word, and would scan most of the date index for it. OFFSET 0 hides the order.
  const candidates = total <= MAX_SORTED_MATCH_COUNT ? sql`${matches} offset 0` : matches;
  const { rows } = await sql<{ property_id: string }>`
    select property_id from (${candidates}) match order by created_at ${direction}, property_id ${direction}
    limit ${end - start} offset ${isReversed ? total - end : start}`.execute(db);
  const ids = rows.map((row) => row.property_id);
  return isReversed ? ids.toReversed() : ids;
}

export async function searchLots(
  db: Database,
  query: z.output<typeof listLots.schema.querystring>,
  now: Date,
): Promise<{ items: PropertySummary[]; total: number }> {
  const isUpcoming = buildUpcomingCondition(now);
  const all = sql`select property_id, created_at from search_entry entry where ${await buildTextCondition(db, query.q ?? '')}`;
  const matches = { all, upcoming: sql`${all} and ${isUpcoming}`, past: sql`${all} and not ${isUpcoming}` };
  const selectCount = (period: typeof query.period) => sql<number>`(select count(*) from (${matches[period]}) match)`;
  // No narrow index counts the past lots directly.
  const count =
    query.period === 'past'
      ? sql<number>`${selectCount('all')} - ${selectCount('upcoming')}`
      : selectCount(query.period);
  const { total } = await db.selectNoFrom(count.as('total')).executeTakeFirstOrThrow();

  const ids = await readPageIds(db, matches[query.period], total, query);
  const properties = await findProperties(db, ids);
  return { items: properties.toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id)), total };
}
