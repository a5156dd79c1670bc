import {
  closeRequest,
  getConversation,
  listInbox,
  replyToRequest,
  takeRequest,
  type Conversation,
} from '@aste/domain/api/staff/requests';
import type { Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { NotFoundError, ProblemError } from '../../http/problem.ts';
import { enqueueMail } from '../../mail/mail-queue.ts';
import { findReplies, insertReply } from '../../requests/replies.ts';
import type { Services } from '../../services.ts';
import { recordAudit } from '../audit/record-audit.ts';
import { readInboxPage, selectInbox } from './select-inbox.ts';

type RequestTable = Tables['contact_request'];

async function readConversation(db: Database, id: string): Promise<Conversation> {
  const request = await selectInbox(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('request', id));
  const replies = await findReplies(db, [request.id]);
  return { ...request, replies: replies.get(request.id) ?? [] };
}

async function updateRequest(trx: Database, id: string, columns: Updateable<RequestTable>): Promise<void> {
  await trx.updateTable('contact_request').set(columns).where('id', '=', id).execute();
}

export function registerInboxRoutes(api: Api, { db, queue }: Pick<Services, 'db' | 'queue'>): void {
  /** The row lock orders `change` with other members' changes, and with the deletion of the account. */
  function changeRequest(
    id: string,
    change: (trx: Database, request: Selectable<RequestTable> & { user_id: string }) => Promise<void>,
  ): Promise<Conversation> {
    return db.transaction().execute(async (trx) => {
      const { user_id, ...request } = await trx
        .selectFrom('contact_request')
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => new NotFoundError('request', id));
      if (user_id === null) throw new ProblemError(409, 'account_deleted', `The author of request ${id} is deleted`);
      await change(trx, { ...request, user_id });
      return readConversation(trx, id);
    });
  }

  api.route({ ...listInbox, handler: ({ query }) => readInboxPage(db, query) });

  api.route({ ...getConversation, handler: ({ params }) => readConversation(db, params.id) });

  api.route({
    ...takeRequest,
    handler: ({ actor, params, body }) =>
      changeRequest(params.id, async (trx, { id, assignee_id }) => {
        const { assignee_email } = await readConversation(trx, id);
        if (assignee_id !== actor.id && assignee_email !== body.assignee_email)
          throw new ProblemError(409, 'request_taken', `Another member has taken request ${id}`);
        await updateRequest(trx, id, { assignee_id: actor.id, status: 'in_progress', is_closed: false });
        await recordAudit(trx, actor, 'request_taken', id);
      }),
  });

  api.route({
    ...replyToRequest,
    handler: ({ actor, params, body }) =>
      changeRequest(params.id, async (trx, { id, user_id, assignee_id }) => {
        const reply = { ...body, id: params.reply_id, request_id: id, staff_id: actor.id, created_at: actor.time };
        if (!(await insertReply(trx, reply))) return;
        await updateRequest(trx, id, { assignee_id: assignee_id ?? actor.id, status: 'answered' });
        await enqueueMail(queue, trx, { kind: 'request_reply', user_id });
        await recordAudit(trx, actor, 'request_replied', id);
      }),
  });

  api.route({
    ...closeRequest,
    handler: ({ actor, params }) =>
      changeRequest(params.id, async (trx, { id }) => {
        await updateRequest(trx, id, { status: 'answered', is_closed: true });
        await recordAudit(trx, actor, 'request_closed', id);
      }),
  });
}
