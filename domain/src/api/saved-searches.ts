import { z } from 'zod';
import { pointSchema } from '../geometry.ts';
import { filtersSchema, searchSchema } from '../search.ts';
import { createTextSchema } from '../text-schema.ts';
import type { Contract } from './contract.ts';

export const MAX_SAVED_SEARCHES = 20;
export const MAX_SEARCH_NAME_LENGTH = 60;

export const searchNameSchema = createTextSchema(MAX_SEARCH_NAME_LENGTH).min(1);

export const savedSearchSchema = z.object({
  id: z.guid(),
  name: z.string(),
  filters: filtersSchema,
  polygon: z.array(pointSchema).nullable(),
  alerts_on: z.boolean(),
  last_alert_at: z.iso.datetime().nullable(),
  created_at: z.iso.datetime(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

const paramsSchema = z.object({ id: z.guid().describe('A UUID that the client generates.') });

export const listSavedSearches = {
  method: 'GET',
  url: '/saved_searches',
  config: { access: 'user' },
  schema: {
    summary: 'List the saved searches, newest first',
    tags: ['Saved searches'],
    response: { 200: z.object({ items: z.array(savedSearchSchema) }) },
  },
} as const satisfies Contract;

export const saveSearch = {
  method: 'PUT',
  url: '/saved_searches/:id',
  config: { access: 'user' },
  schema: {
    summary: 'Create or replace a saved search (409 saved_search_limit_reached)',
    tags: ['Saved searches'],
    params: paramsSchema,
    body: z.object({ name: searchNameSchema, ...searchSchema.shape, alerts_on: z.boolean().default(true) }),
    response: { 200: savedSearchSchema },
  },
} as const satisfies Contract;

export const deleteSavedSearch = {
  method: 'DELETE',
  url: '/saved_searches/:id',
  config: { access: 'user' },
  schema: {
    summary: 'Delete a saved search',
    tags: ['Saved searches'],
    params: paramsSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const unsubscribeFromAlerts = {
  method: 'POST',
  url: '/unsubscribe/:token',
  schema: {
    summary: 'Switch off the alerts of one search with the token of a mailed link (400 invalid_token)',
    tags: ['Saved searches'],
    params: z.object({ token: z.string() }),
    response: { 200: z.object({ name: z.string().nullable().describe('Null if the search no longer exists.') }) },
  },
} as const satisfies Contract;
