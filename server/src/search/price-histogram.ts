import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { countMatches } from './count-matches.ts';
import type { CacheReader } from './search-cache.ts';
import { buildScopeCondition, getEntryTable, type SearchScope } from './search-scope.ts';

const BUCKET_WIDTH_EUR = 5000;
const LAST_BUCKET_EUR = 1_000_000;

/** `min` and `max` are the lowest and the highest starting price of its lots. */
interface PriceBucket {
  min: number;
  max: number;
  count: number;
}

/** Each multiple of the width has a bucket to itself, so a range with round bounds holds only whole buckets. */
async function readPriceHistogram(db: Database, scope: SearchScope): Promise<PriceBucket[]> {
  const position = sql`least(starting_price_eur, ${LAST_BUCKET_EUR}) / ${BUCKET_WIDTH_EUR}`;
  const { rows } = await sql<PriceBucket>`
    select min(starting_price_eur), max(starting_price_eur), count(*)
    from ${getEntryTable(scope)} where ${buildScopeCondition(scope)}
    group by floor(${position}), ceil(${position})`.execute(db);
  return rows;
}

/**
 * Counts the matches of a price range from the cached histogram of the same search without it. A bucket that is only
 * partly in the range is counted by the database. Returns undefined if there is no range, or no frequent search.
 */
export async function countFromPriceHistogram(
  db: Database,
  cache: CacheReader,
  scope: SearchScope,
): Promise<number | undefined> {
  const { starting_price_min: min = 0, starting_price_max: max = Infinity, ...criteria } = scope.criteria;
  if (min === 0 && max === Infinity) return undefined;
  const buckets = await cache.getResultIfFrequent(['prices', criteria, scope.showPast], () =>
    readPriceHistogram(db, { ...scope, criteria }),
  );
  if (!buckets) return undefined;

  let total = 0;
  for (const bucket of buckets) {
    if (bucket.min >= min && bucket.max <= max) {
      total += bucket.count;
    } else if (bucket.max >= min && bucket.min <= max) {
      const overlap = { starting_price_min: Math.max(min, bucket.min), starting_price_max: Math.min(max, bucket.max) };
      total += await countMatches(db, { ...scope, criteria: { ...criteria, ...overlap } });
    }
  }
  return total;
}
