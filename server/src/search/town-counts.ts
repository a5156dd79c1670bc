import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Criteria } from './criteria.ts';
import { PLACE_COLUMNS } from './match-condition.ts';
import type { CacheReader } from './search-cache.ts';
import { buildScopeCondition, getEntryTable, type SearchScope } from './search-scope.ts';

/** The same object is listed under the codes of a town, of its province and of its region. */
type TownCountsByCode = Record<string, { count: number }[]>;

async function readTownCounts(db: Database, scope: SearchScope): Promise<TownCountsByCode> {
  const columns = sql.raw(PLACE_COLUMNS.join());
  const { rows } = await sql<{ codes: string[]; count: number }>`
    select json_build_array(${columns}) as codes, count(*)
    from ${getEntryTable(scope)} where ${buildScopeCondition(scope)} group by ${columns}`.execute(db);
  const townCounts: TownCountsByCode = {};
  for (const { codes, ...town } of rows) for (const code of codes) (townCounts[code] ??= []).push(town);
  return townCounts;
}

/** The counts take a scan of the country and 2 MB of memory, so only the few searches that many users share get them. */
function isCommonSearch({ categories = [], ...otherCriteria }: Criteria): boolean {
  return categories.length <= 1 && Object.values<unknown>(otherCriteria).every((value) => value === undefined);
}

/**
 * Counts the upcoming sales in several places from the cached counts by town of the same search without them. Returns
 * undefined for any other search, and until this one is frequent.
 */
export async function countFromTownCounts(
  db: Database,
  cache: CacheReader,
  scope: SearchScope,
): Promise<number | undefined> {
  const { place_codes: codes = [], ...criteria } = scope.criteria;
  if (codes.length < 2 || scope.showPast || !isCommonSearch(criteria)) return undefined;
  const townCounts = await cache.getResultIfFrequent(['towns', criteria], () =>
    readTownCounts(db, { ...scope, criteria }),
  );
  if (!townCounts) return undefined;

  const towns = new Set(codes.flatMap((code) => townCounts[code] ?? []));
  return towns.values().reduce((total, town) => total + town.count, 0);
}
