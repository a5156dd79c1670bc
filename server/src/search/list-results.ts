import type { ResponseOf } from '@aste/domain/api/contract';
import { PAGE_SIZE, type searchProperties } from '@aste/domain/api/search';
import type { PropertySummary } from '@aste/domain/property';
import type { Sort } from '@aste/domain/search';
import { sql, type RawBuilder } from 'kysely';
import { selectPropertySummaries } from '../catalogue/public-property.ts';
import type { Database } from '../db/database.ts';
import { encodeCursor, type Cursor } from './cursor.ts';
import { buildUpcomingCondition } from './match-condition.ts';

/** Results are the upcoming sales, followed by all other lots when show_past is on. */
type Segment = Cursor['segment'];

interface Ordering {
  column: string;
  isTimestamp?: true;
  direction: Record<Segment, 'asc' | 'desc'>;
}

const ORDERINGS: Record<Sort, Ordering> = {
  auction_date: { column: 'auction_at', isTimestamp: true, direction: { upcoming: 'asc', past: 'desc' } },
  price_asc: { column: 'starting_price_eur', direction: { upcoming: 'asc', past: 'asc' } },
  price_desc: { column: 'starting_price_eur', direction: { upcoming: 'desc', past: 'desc' } },
  newest: { column: 'created_at', isTimestamp: true, direction: { upcoming: 'desc', past: 'desc' } },
  discount_desc: { column: 'appraisal_ratio', direction: { upcoming: 'asc', past: 'asc' } },
  price_per_m2_asc: { column: 'price_per_m2', direction: { upcoming: 'asc', past: 'asc' } },
};

interface ListQuery {
  matchCondition: RawBuilder<unknown>;
  showPast: boolean;
  sort: Sort;
  /** The instant that separates the two segments. */
  asOf: Date;
  cursor: Cursor | undefined;
  offset: number;
}

type ResultRow = PropertySummary & { segment: Segment; sort_key: number | string };

async function countResults(db: Database, query: ListQuery): Promise<{ total: number; upcoming: number }> {
  const isUpcoming = buildUpcomingCondition(query.asOf);
  const { rows } = await sql<{ total: number; upcoming: number }>`
    select count(*) as total, count(*) filter (where ${isUpcoming}) as upcoming
    from search_entry entry
    where ${query.matchCondition} and ${query.showPast ? sql`true` : isUpcoming}`.execute(db);
  return rows[0] ?? { total: 0, upcoming: 0 };
}

/** Reads one row more than a page, which tells whether another page follows. */
async function readSegment(db: Database, query: ListQuery, segment: Segment, offset: number): Promise<ResultRow[]> {
  const { column, isTimestamp, direction } = ORDERINGS[query.sort];
  const sortKey = sql.ref(`entry.${column}`);
  const order = sql`${sortKey} ${sql.raw(direction[segment])}, entry.property_id ${sql.raw(direction[segment])}`;

  const isUpcoming = buildUpcomingCondition(query.asOf);
  const conditions = [query.matchCondition, segment === 'upcoming' ? isUpcoming : sql`not ${isUpcoming}`];
  if (query.cursor?.segment === segment) {
    const lastKey = isTimestamp ? new Date(query.cursor.key) : query.cursor.key;
    const operator = sql.raw(direction[segment] === 'asc' ? '>' : '<');
    conditions.push(sql`(${sortKey}, entry.property_id) ${operator} (${lastKey}, ${query.cursor.id})`);
  }

  const entries = sql`
    select * from search_entry entry where ${sql.join(conditions, sql` and `)}
    order by ${order} limit ${PAGE_SIZE + 1} offset ${offset}`;
  const summaries = selectPropertySummaries(entries, sql`${sql.lit(segment)} as segment`, sql`${sortKey} as sort_key`);
  const { rows } = await sql<ResultRow>`${summaries} order by ${order}`.execute(db);
  return rows;
}

function createCursorAfter(row: ResultRow, { sort, asOf }: ListQuery): string {
  const key = typeof row.sort_key === 'number' ? row.sort_key : Date.parse(row.sort_key);
  return encodeCursor({ sort, startedAt: asOf.getTime(), segment: row.segment, key, id: row.id });
}

export async function listResults(db: Database, query: ListQuery): Promise<ResponseOf<typeof searchProperties>> {
  const counts = query.cursor ? undefined : await countResults(db, query);

  const rows = query.cursor?.segment === 'past' ? [] : await readSegment(db, query, 'upcoming', query.offset);
  if (query.showPast && rows.length <= PAGE_SIZE) {
    const pastOffset = Math.max(0, query.offset - (counts?.upcoming ?? 0));
    rows.push(...(await readSegment(db, query, 'past', pastOffset)));
  }

  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    next_cursor: lastRow ? createCursorAfter(lastRow, query) : null,
    total: counts?.total,
  };
}
