import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';

/** A search that is asked for fewer times costs no memory and no check of the catalogue's state. */
export const MIN_REQUEST_COUNT = 3;
const MAX_KEY_COUNT = 20_000;
/** The values' total length as JSON. They take about twice as many bytes in memory. */
const MAX_TOTAL_LENGTH = 8_000_000;

export type CacheValue = number | object;

export interface CacheReader {
  /**
   * Returns the result of `compute`, or undefined while `key` has been asked for too rarely to be worth keeping.
   * `compute` may depend only on `key`, on the catalogue, and on which sales are upcoming at the reader's `asOf`.
   */
  getIfFrequent: <Value extends CacheValue>(
    key: unknown[],
    compute: () => Promise<Value>,
  ) => Promise<Value | undefined>;
}

export interface SearchCache {
  /** A reader serves one request. */
  createReader: (asOf: Date) => CacheReader;
}

/** Two calls return the same text only if the catalogue is unchanged and no sale ends between their `asOf` values. */
async function readCatalogueState(pool: Pool, asOf: Date): Promise<string> {
  const { rows } = await pool.query({
    name: 'read-catalogue-state',
    text: `
      select version, (select min(ends_at) from search_entry_live where is_live and ends_at > $1) as next_sale_end
      from search_version`,
    values: [asOf],
  });
  return JSON.stringify(rows);
}

/** Every reader asks the database for the catalogue's state, so no server copy ever returns an outdated value. */
export function createSearchCache(pool: Pool): SearchCache {
  const requestCounts = new LRUCache<string, number>({ max: MAX_KEY_COUNT });
  // Concurrent requests for a missing value share one computation.
  const values = new LRUCache<string, CacheValue, () => Promise<CacheValue>>({
    max: MAX_KEY_COUNT,
    maxSize: MAX_TOTAL_LENGTH,
    sizeCalculation: (value) => JSON.stringify(value).length,
    fetchMethod: (_key, _staleValue, { context: compute }) => compute(),
    // Eviction must not fail the requests that wait for the computation.
    ignoreFetchAbort: true,
  });

  function createReader(asOf: Date): CacheReader {
    let catalogueState: string | undefined;
    return {
      async getIfFrequent<Value extends CacheValue>(key: unknown[], compute: () => Promise<Value>) {
        const keyHash = hash('sha256', JSON.stringify(key), 'base64');
        const requestCount = (requestCounts.get(keyHash) ?? 0) + 1;
        requestCounts.set(keyHash, requestCount);
        if (requestCount < MIN_REQUEST_COUNT) return undefined;

        // The state is read first, so a value is never older than the state that it is stored under.
        catalogueState ??= await readCatalogueState(pool, asOf);
        return (await values.forceFetch(catalogueState + keyHash, { context: compute })) as Value;
      },
    };
  }
  return { createReader };
}
