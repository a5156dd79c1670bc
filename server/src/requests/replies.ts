import type { ContactReply } from '@aste/domain/api/contact-requests';
import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../db/database.ts';
import { ProblemError } from '../http/problem.ts';

/** Returns the replies of each request, oldest first, by request id. */
export async function findReplies(db: Database, requestIds: string[]): Promise<Map<string, ContactReply[]>> {
  const replies = await db
    .selectFrom('contact_reply')
    .select(['id', 'request_id', 'message', 'created_at'])
    .select(sql<ContactReply['author']>`case when staff_id is null then 'user' else 'staff' end`.as('author'))
    .where('request_id', '=', sql<string>`any(${requestIds})`)
    .orderBy('ordinal')
    .execute();
  return Map.groupBy(replies, (reply) => reply.request_id);
}

/** Returns false, and stores nothing, for a retry. Throws a 409 if `reply.id` was used for another message. */
export async function insertReply(trx: Database, reply: Insertable<Tables['contact_reply']>): Promise<boolean> {
  const insertedReply = await trx
    .insertInto('contact_reply')
    .values(reply)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedReply) return true;

  const { message, staff_id } = await trx
    .selectFrom('contact_reply')
    .select(['message', 'staff_id'])
    .where('request_id', '=', reply.request_id)
    .where('id', '=', reply.id)
    .executeTakeFirstOrThrow();
  if (message === reply.message && staff_id === reply.staff_id) return false;
  throw new ProblemError(409, 'reply_already_sent', `Reply ${reply.id} was sent with other content`);
}
