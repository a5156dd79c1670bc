import { hash } from 'node:crypto';
import type { PropertySummary } from '@aste/domain/property';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { findPropertySummaries } from '../catalogue/public-property.ts';

/** A key is frequent once it is requested this often without leaving the RECENT_KEY_COUNT most recent keys. */
export const FREQUENT_REQUEST_COUNT = 5;
const RECENT_KEY_COUNT = 300;

const MAX_RESULT_COUNT = 20_000;
// Sizes are lengths as JSON. A character stands for one or two bytes of memory.
const MAX_RESULTS_LENGTH = 10_000_000;
const MAX_SUMMARIES_LENGTH = 24_000_000;

type CachedResult = number | object;

/** `compute` may depend only on `key`, on the catalogue, and on which sales are upcoming at the reader's `asOf`. */
interface CacheReader {
  getResult: <Result extends CachedResult>(key: unknown[], compute: () => Promise<Result>) => Promise<Result>;
  /** For a result that costs more than one request needs. Returns undefined until `key` is frequent. */
  getResultIfFrequent: <Result extends CachedResult>(
    key: unknown[],
    compute: () => Promise<Result>,
  ) => Promise<Result | undefined>;
  /** Gives the result of findPropertySummaries, and reads only the lots that are not cached. */
  getSummaries: (propertyIds: string[]) => Promise<PropertySummary[]>;
}

export interface SearchCache {
  /** A reader serves one request. */
  createReader: (asOf: Date) => CacheReader;
}

/** Two calls return the same text only if the catalogue is unchanged and no sale ends between their `asOf` values. */
async function readCatalogueState(pool: Pool, asOf: Date): Promise<string> {
  const { rows } = await pool.query<{ state: string }>({
    name: 'read-catalogue-state',
    text: `
      select concat(version, ' ', (select min(ends_at) from search_entry_live where is_live and ends_at > $1)) as state
      from search_version`,
    values: [asOf],
  });
  if (!rows[0]) throw new Error('The table search_version has no row');
  return rows[0].state;
}

const hashKey = (key: unknown[]): string => hash('sha256', JSON.stringify(key), 'base64');

/** Every reader asks the database for the catalogue's state, so no server copy ever returns an outdated value. */
export function createSearchCache(pool: Pool): SearchCache {
  const requestCounts = new LRUCache<string, number>({ max: RECENT_KEY_COUNT });
  // Concurrent requests for a missing result share one computation.
  const results = new LRUCache<string, CachedResult, () => Promise<CachedResult>>({
    max: MAX_RESULT_COUNT,
    maxSize: MAX_RESULTS_LENGTH,
    sizeCalculation: (result) => JSON.stringify(result).length,
    fetchMethod: (_key, _staleResult, { context: compute }) => compute(),
    // Eviction must not fail the requests that wait for the computation.
    ignoreFetchAbort: true,
  });
  const summaries = new LRUCache<string, { catalogueState: string; summary: PropertySummary }>({
    maxSize: MAX_SUMMARIES_LENGTH,
    sizeCalculation: ({ summary }) => JSON.stringify(summary).length,
  });

  function createReader(asOf: Date): CacheReader {
    // The state is read before any value, so a value is never older than the state that it is stored under.
    let catalogueState: string | undefined;

    async function getResult<Result extends CachedResult>(key: unknown[], compute: () => Promise<Result>) {
      catalogueState ??= await readCatalogueState(pool, asOf);
      return (await results.forceFetch(hashKey([catalogueState, key]), { context: compute })) as Result;
    }

    async function getResultIfFrequent<Result extends CachedResult>(key: unknown[], compute: () => Promise<Result>) {
      const keyHash = hashKey(key);
      const requestCount = (requestCounts.get(keyHash) ?? 0) + 1;
      requestCounts.set(keyHash, requestCount);
      return requestCount >= FREQUENT_REQUEST_COUNT ? await getResult(key, compute) : undefined;
    }

    async function getSummaries(propertyIds: string[]): Promise<PropertySummary[]> {
      catalogueState ??= await readCatalogueState(pool, asOf);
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

    return { getResult, getResultIfFrequent, getSummaries };
  }

  return { createReader };
}
