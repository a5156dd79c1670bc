import { z } from 'zod';
import { LANGUAGES } from '../language.ts';
import type { Contract } from './contract.ts';

export const accountSchema = z.object({
  id: z.guid(),
  email: z.string(),
  email_verified_at: z.iso.datetime().nullable().describe('Alerts wait while this is null.'),
  phone: z.string().nullable().describe('In E.164 format.'),
  language: z.enum(LANGUAGES).describe('The language of e-mails.'),
  created_at: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

export const getAccount = {
  method: 'GET',
  url: '/account',
  config: { access: 'user' },
  schema: { summary: 'Get the profile of the signed-in user', tags: ['Account'], response: { 200: accountSchema } },
} as const satisfies Contract;

export const deleteAccount = {
  method: 'DELETE',
  url: '/account',
  config: { access: 'user' },
  schema: {
    summary: 'Delete the account and its data at once, and anonymise its contact requests',
    tags: ['Account'],
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;
