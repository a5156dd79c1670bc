import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { findSerializedSummaries } from '../catalogue/public-property.ts';
import { createCatalogueStateReader, type CatalogueState } from './catalogue-state.ts';

/** A key is frequent once it is requested this often without leaving the RECENT_KEY_COUNT most recent keys. */
export const FREQUENT_REQUEST_COUNT = 5;
const RECENT_KEY_COUNT = 300;

const MAX_RESULT_COUNT = 20_000;
// Sizes are lengths as JSON. A character stands for one or two bytes of memory.
const MAX_RESULTS_LENGTH = 10_000_000;
const MAX_SUMMARIES_LENGTH = 24_000_000;

type CachedResult = number | object;

/** `compute` may depend only on `key`, on the catalogue, and on which sales are upcoming at the reader's `asOf`. */
export interface CacheReader {
  getResult: <Result extends CachedResult>(key: unknown[], compute: () => Promise<Result>) => Promise<Result>;
  /** For a result that costs more than one request needs. Returns undefined until `key` is frequent. */
  getResultIfFrequent: <Result extends CachedResult>(
    key: unknown[],
    compute: () => Promise<Result>,
  ) => Promise<Result | undefined>;
  /** Gives the result of findSerializedSummaries, and reads only the lots that are not cached. */
  getSummaries: (propertyIds: string[]) => Promise<Map<string, string>>;
}

export interface SearchCache {
  /** A reader serves one request. */
  createReader: (asOf: Date) => CacheReader;
}

const hashKey = (key: unknown[]): string => hash('sha256', JSON.stringify(key), 'base64');

/** Every reader asks the database for the catalogue's state, so no server copy ever returns an outdated value. */
export function createSearchCache(pool: Pool): SearchCache {
  const readCatalogueState = createCatalogueStateReader(pool);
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
  const summaries = new LRUCache<string, { version: number; json: string }>({
    maxSize: MAX_SUMMARIES_LENGTH,
    sizeCalculation: ({ json }) => json.length,
  });

  function createReader(asOf: Date): CacheReader {
    // The state is read before any value, so a value is never older than the state that it is stored under.
    let catalogueState: CatalogueState | undefined;

    async function getResult<Result extends CachedResult>(key: unknown[], compute: () => Promise<Result>) {
      catalogueState ??= await readCatalogueState(asOf);
      return (await results.forceFetch(hashKey([catalogueState, key]), { context: compute })) as Result;
    }

    async function getResultIfFrequent<Result extends CachedResult>(key: unknown[], compute: () => Promise<Result>) {
      const keyHash = hashKey(key);
      const requestCount = (requestCounts.get(keyHash) ?? 0) + 1;
      requestCounts.set(keyHash, requestCount);
      return requestCount >= FREQUENT_REQUEST_COUNT ? await getResult(key, compute) : undefined;
    }

    async function getSummaries(propertyIds: string[]): Promise<Map<string, string>> {
      const { version } = (catalogueState ??= await readCatalogueState(asOf));
      const jsonById = new Map<string, string>();
      for (const id of propertyIds) {
        const cached = summaries.get(id);
        if (cached?.version === version) jsonById.set(id, cached.json);
      }
      const missingIds = propertyIds.filter((id) => !jsonById.has(id));
      for (const [id, json] of await findSerializedSummaries(pool, missingIds)) {
        jsonById.set(id, json);
        summaries.set(id, { version, json });
      }
      return jsonById;
    }

    return { getResult, getResultIfFrequent, getSummaries };
  }

  return { createReader };
}
