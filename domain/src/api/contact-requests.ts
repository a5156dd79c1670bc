import { z } from 'zod';
import { phoneSchema } from '../phone.ts';
import { propertySummarySchema } from '../property.ts';
import { createTextSchema } from '../text-schema.ts';
import type { Contract } from './contract.ts';

export const MAX_REQUESTS_PER_HOUR = 5;
export const MAX_REPLIES_PER_HOUR = 20;
export const MAX_REPLIES_PER_REQUEST = 200;
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 1000;

const messageSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(MIN_MESSAGE_LENGTH);
const replyMessageSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1);

export const contactReplySchema = z.object({
  id: z.guid(),
  author: z.enum(['user', 'staff']),
  message: z.string(),
  created_at: z.iso.datetime(),
});
export type ContactReply = z.infer<typeof contactReplySchema>;

export const contactRequestSchema = z.object({
  id: z.guid(),
  property_id: z.guid().nullable().describe('Null for a general request.'),
  property: propertySummarySchema
    .pick({ id: true, title: true, subtype: true, city: true, province: true })
    .nullable()
    .describe('Null for a general request, and for a lot that was deleted.'),
  message: z.string(),
  phone: z.string().nullable().describe('In E.164 format.'),
  status: z.enum(['sent', 'in_progress', 'answered']),
  created_at: z.iso.datetime(),
  replies: z.array(contactReplySchema).describe('The conversation after the first message, oldest first.'),
});
export type ContactRequest = z.infer<typeof contactRequestSchema>;

export const listContactRequests = {
  method: 'GET',
  url: '/contact_requests',
  config: { access: 'user' },
  schema: {
    summary: 'List the requests that the user sent, newest first',
    tags: ['Contact requests'],
    response: { 200: z.object({ items: z.array(contactRequestSchema) }) },
  },
} as const satisfies Contract;

export const sendContactRequest = {
  method: 'PUT',
  url: '/contact_requests/:id',
  config: { access: 'user' },
  schema: {
    summary: 'Send a request to the specialists, at most 5 an hour (409 request_already_sent for other content)',
    tags: ['Contact requests'],
    params: z.object({ id: z.guid().describe('A UUID that the client generates, and reuses for a retry.') }),
    body: z.object({ property_id: z.guid().nullish(), message: messageSchema, phone: phoneSchema.nullish() }),
    response: { 200: contactRequestSchema },
  },
} as const satisfies Contract;

export const sendContactReply = {
  method: 'PUT',
  url: '/contact_requests/:id/replies/:reply_id',
  config: { access: 'user' },
  schema: {
    summary: 'Reply within a request and reopen it, at most 20 an hour (409 reply_already_sent, reply_limit_reached)',
    tags: ['Contact requests'],
    params: z.object({
      id: z.guid(),
      reply_id: z.guid().describe('A UUID that the client generates, and reuses for a retry.'),
    }),
    body: z.object({ message: replyMessageSchema }),
    response: { 200: contactRequestSchema },
  },
} as const satisfies Contract;
