import { setImmediate } from 'node:timers/promises';
import type { Pool } from 'pg';

/** While both values stay the same, so does the answer to every search. */
export interface CatalogueState {
  version: number;
  /** When the first upcoming sale ends, in epoch milliseconds. Infinity if there is none. */
  nextSaleEndMs: number;
}

async function queryCatalogueState(pool: Pool, asOf: Date): Promise<CatalogueState> {
  const { rows } = await pool.query<{ version: number; next_sale_end_ms: number | null }>({
    name: 'read-catalogue-state',
    text: `
      select version, (
        select extract(epoch from min(ends_at)) * 1000 from search_entry_live where is_live and ends_at > $1
      ) as next_sale_end_ms
      from search_version`,
    values: [asOf.toISOString()],
  });
  if (!rows[0]) throw new Error('The table search_version has no row');
  return { version: rows[0].version, nextSaleEndMs: rows[0].next_sale_end_ms ?? Infinity };
}

/**
 * Returns a function that reads the state at `asOf`. The calls of one event loop turn share a query. It starts after
 * all of them, so it sees every change that was committed before any of them.
 */
export function createCatalogueStateReader(pool: Pool): (asOf: Date) => Promise<CatalogueState> {
  let nextQuery: { asOf: Date; result: Promise<CatalogueState> } | undefined;

  async function queryAfterTurn(asOf: Date): Promise<CatalogueState> {
    await setImmediate();
    nextQuery = undefined;
    return queryCatalogueState(pool, asOf);
  }

  return async (asOf) => {
    nextQuery ??= { asOf, result: queryAfterTurn(asOf) };
    const sharedQuery = nextQuery;
    const state = await sharedQuery.result;
    const isStateValid = sharedQuery.asOf.getTime() <= asOf.getTime() && asOf.getTime() < state.nextSaleEndMs;
    return isStateValid ? state : queryCatalogueState(pool, asOf);
  };
}
