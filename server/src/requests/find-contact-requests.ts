import type { ContactRequest } from '@aste/domain/api/contact-requests';
import type { NotNull } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../db/database.ts';
import { NotFoundError } from '../http/problem.ts';
import { findReplies } from './replies.ts';

/** Returns a user's requests, newest first, or only the one with `filter.id`. */
export async function findContactRequests(
  db: Database,
  filter: { user_id: string; id?: string },
): Promise<ContactRequest[]> {
  const requests = await db
    .selectFrom('contact_request')
    .select(['id', 'property_id', 'message', 'phone', 'status', 'created_at'])
    .select((query) =>
      jsonObjectFrom(
        query
          .selectFrom('property')
          .select(['property.id', 'title', 'subtype', 'city', 'province'])
          .whereRef('property.id', '=', 'contact_request.property_id')
          .where('deleted_at', 'is', null),
      ).as('property'),
    )
    .where((query) => query.and(filter))
    .orderBy('created_at', 'desc')
    .orderBy('id')
    .$narrowType<{ message: NotNull }>()
    .execute();
  const replies = await findReplies(
    db,
    requests.map((request) => request.id),
  );
  return requests.map((request) => ({ ...request, replies: replies.get(request.id) ?? [] }));
}

/** Throws a 404 if the request does not exist or belongs to another user. */
export async function readContactRequest(db: Database, key: { user_id: string; id: string }): Promise<ContactRequest> {
  const [request] = await findContactRequests(db, key);
  if (!request) throw new NotFoundError('contact request', key.id);
  return request;
}
