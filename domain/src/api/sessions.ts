import { z } from 'zod';
import { currentPasswordSchema } from '../credentials.ts';
import type { Contract } from './contract.ts';

export const MAX_LISTED_SESSIONS = 100;

export const sessionDetailsSchema = z.object({
  id: z.guid(),
  client: z.string().nullable().describe('A browser, such as "Chrome", or "Aste" for the phone app.'),
  system: z.string().nullable().describe('An operating system, such as "Windows" or "iOS".'),
  created_at: z.iso.datetime(),
  last_used_at: z.iso.datetime().describe('When tokens were last issued, so up to 15 minutes before the last call.'),
});
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;

const listedSessionSchema = sessionDetailsSchema.extend({ is_current: z.boolean() });
export type ListedSession = z.infer<typeof listedSessionSchema>;

export const listSessions = {
  method: 'GET',
  url: '/account/sessions',
  config: { access: 'user' },
  schema: {
    summary: `List up to ${MAX_LISTED_SESSIONS} sessions: the current one, then the most recently used`,
    tags: ['Account'],
    response: { 200: z.object({ items: z.array(listedSessionSchema) }) },
  },
} as const satisfies Contract;

export const endOtherSessions = {
  method: 'POST',
  url: '/account/sessions/end',
  config: { access: 'user' },
  schema: {
    summary: 'End one other session, or all of them (field error password_incorrect)',
    tags: ['Account'],
    body: z.strictObject({
      current_password: currentPasswordSchema,
      session_id: z.guid().optional().describe('Default: every session but the current one.'),
    }),
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;
