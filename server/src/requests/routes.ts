import { listContactRequests, MAX_REQUESTS_PER_HOUR, sendContactRequest } from '@aste/domain/api/contact-requests';
import { runWithAccountLock } from '../accounts/account-queries.ts';
import { resolvePropertyId } from '../catalogue/resolve-property-id.ts';
import type { Database } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { findContactRequests, readContactRequest } from './find-contact-requests.ts';
import { assertHourElapsed } from './hourly-limit.ts';
import { registerReplyRoute } from './reply-route.ts';
import { notifyStaff } from './request-mail.ts';

async function assertBelowHourlyLimit(trx: Database, userId: string, now: Date): Promise<void> {
  const oldestCountedRequest = await trx
    .selectFrom('contact_request')
    .select('created_at')
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .offset(MAX_REQUESTS_PER_HOUR - 1)
    .limit(1)
    .executeTakeFirst();
  if (oldestCountedRequest) assertHourElapsed(oldestCountedRequest.created_at, now);
}

export function registerRequestRoutes(api: Api, { db, queue, now }: Pick<Services, 'db' | 'queue' | 'now'>): void {
  registerReplyRoute(api, { db, queue, now });

  api.route({
    ...listContactRequests,
    handler: async ({ user }) => ({ items: await findContactRequests(db, { user_id: user.id }) }),
  });

  api.route({
    ...sendContactRequest,
    handler({ user, params, body }) {
      const key = { id: params.id, user_id: user.id };

      return runWithAccountLock(db, user.id, async (trx) => {
        const [existingRequest] = await findContactRequests(trx, key);
        if (existingRequest) {
          const isRetry = existingRequest.message === body.message && existingRequest.phone === (body.phone ?? null);
          if (isRetry) return existingRequest;
          // Reporting success would silently discard the new content.
          throw new ProblemError(409, 'request_already_sent', `Request ${params.id} was sent with other content`);
        }

        const propertyId = body.property_id && (await resolvePropertyId(trx, body.property_id));
        await assertBelowHourlyLimit(trx, user.id, now());
        await trx
          .insertInto('contact_request')
          .values({ ...body, ...key, property_id: propertyId, created_at: now() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();

        // Nothing was inserted if the id belongs to another user.
        const request = await readContactRequest(trx, key);
        await notifyStaff(queue, trx, request.id);
        return request;
      });
    },
  });
}
