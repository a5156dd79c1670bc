import { z } from 'zod';
import { emailSchema } from '../../credentials.ts';
import { LANGUAGES } from '../../language.ts';
import type { Contract } from '../contract.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from './common.ts';

export const ROLES = ['staff', 'admin'] as const;

export const memberSchema = z.object({
  id: z.guid(),
  email: z.string(),
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  status: z.enum(['invited', 'active', 'disabled']),
  recovery_code_count: z.int(),
  last_signed_in_at: z.iso.datetime().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const listMembers = {
  method: 'GET',
  url: '/staff/members',
  config: { access: 'admin' },
  schema: {
    summary: 'List the members',
    tags: ['Staff'],
    querystring: pageQuerySchema,
    response: { 200: createPageSchema(memberSchema) },
  },
} as const satisfies Contract;

export const inviteMember = {
  method: 'POST',
  url: '/staff/members',
  config: { access: 'admin' },
  schema: {
    summary: 'Invite a member by e-mail (409 member_exists)',
    tags: ['Staff'],
    body: z.object({ email: emailSchema, role: z.enum(ROLES), language: z.enum(LANGUAGES) }),
    response: { 200: memberSchema },
  },
} as const satisfies Contract;

export const updateMember = {
  method: 'PATCH',
  url: '/staff/members/:id',
  config: { access: 'admin' },
  schema: {
    summary: 'Change the role of another member, or disable them, and end their sessions',
    tags: ['Staff'],
    params: idParamsSchema,
    body: z.object({ role: z.enum(ROLES), is_disabled: z.boolean() }).partial(),
    response: { 200: memberSchema },
  },
} as const satisfies Contract;

export const resetMember = {
  method: 'POST',
  url: '/staff/members/:id/reset',
  config: { access: 'admin' },
  schema: {
    summary: 'Revoke the credentials of another member and invite them again',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 200: memberSchema },
  },
} as const satisfies Contract;
