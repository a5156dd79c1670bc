import { MAX_REPLIES_PER_HOUR, MAX_REPLIES_PER_REQUEST, sendContactReply } from '@aste/domain/api/contact-requests';
import { sql } from 'kysely';
import { runWithAccountLock } from '../accounts/account-queries.ts';
import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { readContactRequest } from './find-contact-requests.ts';
import { assertHourElapsed } from './hourly-limit.ts';
import { insertReply } from './replies.ts';
import { notifyStaff } from './request-mail.ts';

export function registerReplyRoute(api: Api, { db, queue, now }: Pick<Services, 'db' | 'queue' | 'now'>): void {
  api.route({
    ...sendContactReply,
    handler({ user, params, body }) {
      const key = { id: params.id, user_id: user.id };

      return runWithAccountLock(db, user.id, async (trx) => {
        const request = await readContactRequest(trx, key);
        const reply = { ...body, id: params.reply_id, request_id: request.id, staff_id: null, created_at: now() };
        if (!(await insertReply(trx, reply))) return request;

        if (request.replies.length >= MAX_REPLIES_PER_REQUEST)
          throw new ProblemError(409, 'reply_limit_reached', `A request holds ${MAX_REPLIES_PER_REQUEST} replies`);
        const oldestCountedReply = await trx
          .selectFrom('contact_reply')
          .innerJoin('contact_request', 'contact_request.id', 'request_id')
          .select('contact_reply.created_at')
          .where('user_id', '=', user.id)
          .where('staff_id', 'is', null)
          .orderBy('ordinal', 'desc')
          .offset(MAX_REPLIES_PER_HOUR)
          .limit(1)
          .executeTakeFirst();
        if (oldestCountedReply) assertHourElapsed(oldestCountedReply.created_at, now());

        await trx
          .updateTable('contact_request')
          .set({ status: sql`case when assignee_id is null then 'sent' else 'in_progress' end`, is_closed: false })
          .where('id', '=', request.id)
          .execute();
        await notifyStaff(queue, trx, request.id);
        return readContactRequest(trx, key);
      });
    },
  });
}
