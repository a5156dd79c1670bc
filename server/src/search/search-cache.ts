import { hash } from 'node:crypto';
import type { PropertySummary } from '@aste/domain/property';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { findPropertySummaries } from '../catalogue/public-property.ts';

/** Keeps one-off searches from evicting frequent ones, and from computing the map cells of the whole country. */
export const MIN_REQUEST_COUNT = 3;
const MAX_KEY_COUNT = 20_000;
// Sizes are lengths as JSON. A character stands for one or two bytes of memory.
const MAX_VALUES_LENGTH = 8_000_000;
const MAX_SUMMARIES_LENGTH = 24_000_000;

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
  /** Gives the result of findPropertySummaries, and reads only the lots that are not cached. */
  getSummaries: (propertyIds: string[]) => Promise<PropertySummary[]>;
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
    maxSize: MAX_VALUES_LENGTH,
    sizeCalculation: (value) => JSON.stringify(value).length,
    fetchMethod: (_key, _staleValue, { context: compute }) => compute(),
    // Eviction must not fail the requests that wait for the computation.
    ignoreFetchAbort: true,
  });
  const summaries = new LRUCache<string, { catalogueState: string; summary: PropertySummary }>({
    maxSize: MAX_SUMMARIES_LENGTH,
    sizeCalculation: ({ summary }) => JSON.stringify(summary).length,
  });

  async function getSummaries(propertyIds: string[], catalogueState: string): Promise<PropertySummary[]> {
    const summariesById = new Map<string, PropertySummary>();
    for (const id of propertyIds) {
      const cached = summaries.get(id);
      if (cached?.catalogueState === catalogueState) summariesById.set(id, cached.summary);
    }
    const missingIds = propertyIds.filter((id) => !summariesById.has(id));
    for (const summary of await findPropertySummaries(pool, missingIds)) {
      summariesById.set(summary.id, summary);
      summaries.set(summary.id, { catalogueState, summary });
    }
    return propertyIds.flatMap((id) => summariesById.get(id) ?? []);
  }

  function createReader(asOf: Date): CacheReader {
    // The state is read before any value, so a value is never older than the state that it is stored under.
    let catalogueState: string | undefined;
    const getCatalogueState = async (): Promise<string> => (catalogueState ??= await readCatalogueState(pool, asOf));
    return {
      async getIfFrequent<Value extends CacheValue>(key: unknown[], compute: () => Promise<Value>) {
        const keyHash = hash('sha256', JSON.stringify(key), 'base64');
        const requestCount = (requestCounts.get(keyHash) ?? 0) + 1;
        requestCounts.set(keyHash, requestCount);
        if (requestCount < MIN_REQUEST_COUNT) return undefined;
        return (await values.forceFetch((await getCatalogueState()) + keyHash, { context: compute })) as Value;
      },
      getSummaries: async (propertyIds) => getSummaries(propertyIds, await getCatalogueState()),
    };
  }
  return { createReader };
}
