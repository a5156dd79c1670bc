import type { Database } from '../db/database.ts';
import { ProblemError } from '../http/problem.ts';

/** Throws a 404 problem if `propertyId` names no lot, or a deleted one. */
export async function assertPropertyExists(db: Database, propertyId: string): Promise<void> {
  await db
    .selectFrom('property')
    .select('id')
    .where('id', '=', propertyId)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow(() => new ProblemError(404, 'not_found', `No property has id ${propertyId}`));
}
