import { z } from 'zod';
import type { Contract } from './contract.ts';
import { favouriteDetailsSchema } from './favourites.ts';

const watchSettingsSchema = z.object({
  mail_on: z.boolean().describe('Whether news about favourites is mailed.'),
  calendar_url: z.string().nullable().describe('The private iCalendar feed, or null while it is off.'),
});
export type WatchSettings = z.infer<typeof watchSettingsSchema>;

const switchesSchema = z.strictObject({ mail_on: z.boolean(), calendar_on: z.boolean() });

/** The part of an account's export that `favourites` does not hold. */
export const watchExportSchema = z.object({
  watch_settings: switchesSchema,
  removed_favourites: z
    .array(favouriteDetailsSchema.extend({ property_id: z.guid(), removed_at: z.iso.datetime().nullable() }))
    .describe('Details kept for a few days, so that a removal can be undone.'),
});
export type WatchExport = z.infer<typeof watchExportSchema>;

export const getWatchSettings = {
  method: 'GET',
  url: '/account/watch_settings',
  config: { access: 'user' },
  schema: {
    summary: 'Get the state of the favourites mail and of the calendar feed',
    tags: ['Favourites'],
    response: { 200: watchSettingsSchema },
  },
} as const satisfies Contract;

export const updateWatchSettings = {
  method: 'PATCH',
  url: '/account/watch_settings',
  config: { access: 'user' },
  schema: {
    summary: 'Switch the favourites mail or the calendar feed; switching the feed off revokes its URL for good',
    tags: ['Favourites'],
    body: switchesSchema.partial(),
    response: { 200: watchSettingsSchema },
  },
} as const satisfies Contract;

export const getCalendarFeed = {
  method: 'GET',
  url: '/calendar/:token/aste.ics',
  schema: {
    summary: "Get the offer deadlines and sales of a user's favourites as iCalendar (404 not_found once revoked)",
    tags: ['Favourites'],
    params: z.object({ token: z.string() }),
    response: { 200: z.string() },
  },
} as const satisfies Contract;
