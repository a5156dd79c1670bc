import type { Database } from '../db/database.ts';
import { NotFoundError } from '../http/problem.ts';

/** Returns `propertyId`, or the id of the lot that it was merged into. Returns undefined for an unknown or deleted lot. */
export async function findCurrentPropertyId(db: Database, propertyId: string): Promise<string | undefined> {
  const currentId = db
    .selectFrom('property')
    .select(({ fn }) => fn.coalesce('merged_into_id', 'id').as('id'))
    .where('id', '=', propertyId);
  const property = await db
    .selectFrom('property')
    .select('id')
    .where('id', '=', currentId)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  return property?.id;
}

/** Like findCurrentPropertyId, but throws a 404 instead of returning undefined. */
export async function resolvePropertyId(db: Database, propertyId: string): Promise<string> {
  const currentId = await findCurrentPropertyId(db, propertyId);
  if (!currentId) throw new NotFoundError('property', propertyId);
  return currentId;
}
