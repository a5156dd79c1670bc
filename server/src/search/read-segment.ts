import type { Sort } from '@aste/domain/search';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Cursor } from './cursor.ts';
import { buildMatchCondition, buildUpcomingCondition } from './match-condition.ts';
import { getEntryTable, type SearchScope } from './search-scope.ts';

/** Results are the upcoming sales, followed by all other lots when show_past is on. */
type Segment = Cursor['segment'];

/** A lot's position in the results. */
export type PageKey = Pick<Cursor, 'segment' | 'key' | 'id'>;

interface Ordering {
  column: string;
  isTimestamp?: true;
  directions: Record<Segment, 'asc' | 'desc'>;
}

const ORDERINGS: Record<Sort, Ordering> = {
  auction_date: { column: 'auction_at', isTimestamp: true, directions: { upcoming: 'asc', past: 'desc' } },
  price_asc: { column: 'starting_price_eur', directions: { upcoming: 'asc', past: 'asc' } },
  price_desc: { column: 'starting_price_eur', directions: { upcoming: 'desc', past: 'desc' } },
  newest: { column: 'created_at', isTimestamp: true, directions: { upcoming: 'desc', past: 'desc' } },
  discount_desc: { column: 'appraisal_ratio', directions: { upcoming: 'asc', past: 'asc' } },
  price_per_m2_asc: { column: 'price_per_m2', directions: { upcoming: 'asc', past: 'asc' } },
};

export interface ListQuery extends SearchScope {
  sort: Sort;
  cursor: Cursor | undefined;
  offset: number;
  limit: number;
}

interface SegmentPage {
  /** Up to one more than the query's limit, which tells whether another page follows. */
  keys: PageKey[];
  /** The number of rows before LIMIT and OFFSET. Known only with `shouldSortAll`, and if `keys` is not empty. */
  matchCount: number | undefined;
}

/** With `shouldSortAll` it finds every match and sorts them. Without, the planner may scan the sort key's index. */
export async function readSegment(
  db: Database,
  query: ListQuery,
  segment: Segment,
  { shouldSortAll }: { shouldSortAll: boolean },
): Promise<SegmentPage> {
  const { column, isTimestamp, directions } = ORDERINGS[query.sort];
  const sortKey = sql.ref(`entry.${column}`);
  const direction = sql.raw(directions[segment]);

  const isUpcoming = buildUpcomingCondition(query.asOf);
  const conditions = [
    buildMatchCondition(query.criteria),
    segment === 'upcoming' ? isUpcoming : sql`not ${isUpcoming}`,
  ];
  if (query.cursor?.segment === segment) {
    const lastKey = isTimestamp ? new Date(query.cursor.key) : query.cursor.key;
    const operator = sql.raw(directions[segment] === 'asc' ? '>' : '<');
    conditions.push(sql`(${sortKey}, entry.property_id) ${operator} (${lastKey}, ${query.cursor.id})`);
  }

  const matches = sql`
    select property_id as id, ${sortKey} as key from ${getEntryTable({ showPast: segment === 'past' })}
    where ${sql.join(conditions, sql` and `)}`;
  // OFFSET 0 hides the order and the limit from the planning of the subquery.
  const candidates = shouldSortAll
    ? sql`select *, count(*) over () as match_count from (${matches} offset 0) match`
    : matches;
  const { rows } = await sql<{ id: string; key: number | string; match_count?: number }>`
    ${candidates} order by key ${direction}, id ${direction} limit ${query.limit + 1} offset ${query.offset}`.execute(
    db,
  );
  return {
    keys: rows.map(({ id, key }) => ({ segment, id, key: typeof key === 'number' ? key : Date.parse(key) })),
    matchCount: rows[0]?.match_count,
  };
}
