import type { PageQuery } from '@aste/domain/api/staff/common';
import type { DuplicatePair } from '@aste/domain/api/staff/duplicates';
import { sql } from 'kysely';
import { findProperties } from '../../catalogue/find-properties.ts';
import type { Database } from '../../db/database.ts';
import { readPage } from '../read-page.ts';

const IS_KEPT_APART = sql`exists (
  select from distinct_lot_pair
  where least(first_id, second_id) = likely_duplicate.first_id
    and greatest(first_id, second_id) = likely_duplicate.second_id
)`;

export async function findDuplicates(
  db: Database,
  query: PageQuery,
): Promise<{ items: DuplicatePair[]; total: number }> {
  const openPairs = db
    .selectFrom('likely_duplicate')
    .select(sql<string[]>`array[first_id, second_id]`.as('ids'))
    .where(sql<boolean>`not ${IS_KEPT_APART}`)
    .orderBy('first_id')
    .orderBy('second_id');
  const { items: pairs, total } = await readPage(openPairs, query);
  const propertyIds = pairs.flatMap((pair) => pair.ids);
  const sources = await db
    .selectFrom('auction')
    .innerJoin('source', 'source.id', 'source_id')
    .select(['property_id', 'name'])
    .distinct()
    .where('property_id', '=', sql<string>`any(${propertyIds})`)
    .execute();
  const lots = (await findProperties(db, propertyIds))
    .map((lot) => ({
      ...lot,
      source_names: sources.filter((source) => source.property_id === lot.id).map((source) => source.name),
    }))
    .toSorted((first, second) => first.created_at.localeCompare(second.created_at));
  return {
    items: pairs.map(({ ids }) => ({ id: ids.join(), lots: lots.filter((lot) => ids.includes(lot.id)) })),
    total,
  };
}
