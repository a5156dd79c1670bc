import { z } from 'zod';
import { createTextSchema } from '../../text-schema.ts';
import { contactReplySchema, contactRequestSchema } from '../contact-requests.ts';
import type { Contract } from '../contract.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from './common.ts';

const MAX_STAFF_REPLY_LENGTH = 5000;
export const INBOX_STATUSES = ['sent', 'in_progress', 'answered', 'closed'] as const;

const inboxItemSchema = z.object({
  id: z.guid(),
  status: z.enum(INBOX_STATUSES).describe('The user sees a closed request as answered.'),
  email: z.string().nullable().describe('Null, like message and phone, once the account is deleted.'),
  phone: z.string().nullable(),
  message: z.string().nullable(),
  property: contactRequestSchema.shape.property,
  assignee_email: z.string().nullable(),
  created_at: z.iso.datetime(),
  last_message_at: z.iso.datetime(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

const conversationSchema = inboxItemSchema.extend({ replies: z.array(contactReplySchema) });
export type Conversation = z.infer<typeof conversationSchema>;

export const listInbox = {
  method: 'GET',
  url: '/staff/requests',
  config: { access: 'staff' },
  schema: {
    summary: 'List requests of one status: open ones oldest first, the others newest first',
    tags: ['Staff'],
    querystring: pageQuerySchema.extend({ status: z.enum(INBOX_STATUSES).default('sent') }),
    response: { 200: createPageSchema(inboxItemSchema) },
  },
} as const satisfies Contract;

export const getConversation = {
  method: 'GET',
  url: '/staff/requests/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Get a request with its replies',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 200: conversationSchema },
  },
} as const satisfies Contract;

export const takeRequest = {
  method: 'POST',
  url: '/staff/requests/:id/take',
  config: { access: 'staff' },
  schema: {
    summary: 'Assign a request to oneself (409 request_taken)',
    tags: ['Staff'],
    params: idParamsSchema,
    body: z.object({ assignee_email: z.string().max(254).nullable().describe('The assignee that the caller saw.') }),
    response: { 200: conversationSchema },
  },
} as const satisfies Contract;

export const replyToRequest = {
  method: 'PUT',
  url: '/staff/requests/:id/replies/:reply_id',
  config: { access: 'staff' },
  schema: {
    summary: 'Reply and mail the user (409 account_deleted)',
    tags: ['Staff'],
    params: idParamsSchema.extend({ reply_id: z.guid() }),
    body: z.object({ message: createTextSchema(MAX_STAFF_REPLY_LENGTH).min(1) }),
    response: { 200: conversationSchema },
  },
} as const satisfies Contract;

export const closeRequest = {
  method: 'POST',
  url: '/staff/requests/:id/close',
  config: { access: 'staff' },
  schema: {
    summary: 'Close a request until the user writes again',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 200: conversationSchema },
  },
} as const satisfies Contract;
