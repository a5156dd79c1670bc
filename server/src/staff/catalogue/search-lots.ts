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
  const matches = sql`from search_entry entry where ${isInPeriod} and ${await buildTextCondition(db, query.q ?? '')}`;
  const { ids, total } = await db
    .selectNoFrom([
      sql<number>`(select count(*) ${matches})`.as('total'),
      sql<string[]>`array(
      select property_id ${matches}
      order by created_at desc, property_id desc limit ${query.per_page} offset ${getOffset(query)}
    )`.as('ids'),
    ])
    .executeTakeFirstOrThrow();
  const properties = await findProperties(db, ids);
  return { items: properties.toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id)), total };
}
