import type { PageQuery } from '@aste/domain/api/staff/common';
import type { DuplicatePair } from '@aste/domain/api/staff/duplicates';
import { sql } from 'kysely';
import { findProperties } from '../../catalogue/find-properties.ts';
import type { Database } from '../../db/database.ts';
import { readPage } from '../read-page.ts';

const IS_NOT_KEPT_APART = sql<boolean>`
  not exists (select from distinct_lot_pair where (first_id, second_id) = (pair.first_id, pair.second_id))
  and not exists (select from distinct_lot_pair where (first_id, second_id) = (pair.second_id, pair.first_id))`;

export async function findDuplicates(
  db: Database,
  query: PageQuery,
): Promise<{ items: DuplicatePair[]; total: number }> {
  const openPairs = db
    .selectFrom('likely_duplicate as pair')
    .select(sql<string[]>`array[first_id, second_id]`.as('ids'))
    .where(IS_NOT_KEPT_APART)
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
