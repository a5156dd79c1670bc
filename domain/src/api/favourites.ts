import { z } from 'zod';
import { propertySchema } from '../property.ts';
import type { Contract } from './contract.ts';

export const MAX_FAVOURITES = 500;

export const favouriteSchema = z.object({
  property_id: z.guid(),
  created_at: z.iso.datetime(),
  property: propertySchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

const paramsSchema = z.object({ id: z.guid().describe('The id of the property.') });

export const listFavourites = {
  method: 'GET',
  url: '/favourites',
  config: { access: 'user' },
  schema: {
    summary: 'List every favourite with its lot, newest first',
    tags: ['Favourites'],
    response: { 200: z.object({ items: z.array(favouriteSchema) }) },
  },
} as const satisfies Contract;

export const addFavourite = {
  method: 'PUT',
  url: '/favourites/:id',
  config: { access: 'user' },
  schema: {
    summary: 'Add a lot to the favourites (404 not_found, 409 favourite_limit_reached)',
    tags: ['Favourites'],
    params: paramsSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const removeFavourite = {
  method: 'DELETE',
  url: '/favourites/:id',
  config: { access: 'user' },
  schema: {
    summary: 'Remove a lot from the favourites',
    tags: ['Favourites'],
    params: paramsSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;
