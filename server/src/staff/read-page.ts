import type { PageQuery } from '@aste/domain/api/staff/common';
import { sql, type SelectQueryBuilder } from 'kysely';

export function getOffset({ page, per_page }: PageQuery): number {
  return (page - 1) * per_page;
}

/** Returns one page of an ordered query, and the number of rows on all pages. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageQuery: PageQuery,
): Promise<{ items: Row[]; total: number }> {
  const items = await query.limit(pageQuery.per_page).offset(getOffset(pageQuery)).execute();
  const { total } = await query
    .clearSelect()
    .clearOrderBy()
    .select(sql`count(*)`.as('total'))
    .$castTo<{ total: number }>()
    .executeTakeFirstOrThrow();
  return { items, total };
}
