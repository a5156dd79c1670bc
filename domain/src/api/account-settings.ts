// Separate from account.ts, which the first screen loads, because these contracts import the phone number library.
import { z } from 'zod';
import { LANGUAGES } from '../language.ts';
import { phoneSchema } from '../phone.ts';
import { accountSchema } from './account.ts';
import { contactRequestSchema } from './contact-requests.ts';
import type { Contract } from './contract.ts';
import { favouriteSchema } from './favourites.ts';
import { savedSearchSchema } from './saved-searches.ts';
import { sessionDetailsSchema } from './sessions.ts';
import { watchExportSchema } from './watch-settings.ts';

export const updateAccount = {
  method: 'PATCH',
  url: '/account',
  config: { access: 'user' },
  schema: {
    summary: 'Change the phone number or the language; an omitted field keeps its value',
    tags: ['Account'],
    body: z.strictObject({ phone: phoneSchema.nullish(), language: z.enum(LANGUAGES).optional() }),
    response: { 200: accountSchema },
  },
} as const satisfies Contract;

export const exportAccount = {
  method: 'GET',
  url: '/account/export',
  config: { access: 'user' },
  schema: {
    summary: 'Get everything that is stored about the signed-in user',
    tags: ['Account'],
    response: {
      200: z.object({
        exported_at: z.iso.datetime(),
        account: accountSchema,
        sessions: z.array(sessionDetailsSchema),
        favourites: z.array(favouriteSchema),
        ...watchExportSchema.shape,
        saved_searches: z.array(savedSearchSchema),
        contact_requests: z.array(contactRequestSchema),
        alert_matches: z.array(
          z.object({
            saved_search_id: z.guid(),
            property_id: z.guid(),
            starting_price_eur: z.number(),
            is_pending: z.boolean(),
          }),
        ),
        alert_logs: z.array(
          z.object({
            id: z.guid(),
            saved_search_id: z.guid(),
            property_ids: z.array(z.guid()),
            sent_at: z.iso.datetime(),
            result: z.enum(['sent', 'failed']),
          }),
        ),
      }),
    },
  },
} as const satisfies Contract;
