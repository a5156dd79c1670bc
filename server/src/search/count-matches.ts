import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database.ts';
import { buildMatchCondition, groupPlaceCodes } from './match-condition.ts';
import { buildScopeCondition, getEntryTable, type SearchScope } from './search-scope.ts';

/** Splits a scope into disjoint parts, one for each level of its places, so that each is counted from one index. */
function buildPartConditions(scope: SearchScope): RawBuilder<unknown>[] {
  const groups = groupPlaceCodes(scope.criteria.place_codes ?? []);
  if (groups.length < 2 || scope.criteria.near_point) return [buildScopeCondition(scope)];

  return groups.map(({ codes }, index) => {
    const condition = buildScopeCondition({ ...scope, criteria: { ...scope.criteria, place_codes: codes } });
    const countedCodes = groups.slice(0, index).flatMap((group) => group.codes);
    return index === 0 ? condition : sql`${condition} and not (${buildMatchCondition({ place_codes: countedCodes })})`;
  });
}

export async function countMatches(db: Database, scope: SearchScope): Promise<number> {
  const counts = buildPartConditions(scope).map(
    (condition) => sql`(select count(*) from ${getEntryTable(scope)} where ${condition})`,
  );
  const { rows } = await sql<{ total: number }>`select ${sql.join(counts, sql` + `)} as total`.execute(db);
  return rows[0]?.total ?? 0;
}
