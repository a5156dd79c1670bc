import { z } from 'zod';
import { MAX_AMOUNT_EUR } from '../costs/cents.ts';
import { PLAN_STEPS } from '../plan.ts';
import { propertySchema } from '../property.ts';
import { createTextSchema } from '../text-schema.ts';
import type { Contract } from './contract.ts';

export const MAX_FAVOURITES = 500;
export const MAX_NOTE_LENGTH = 2000;

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const priceSchema = z.number().min(0.01).max(MAX_AMOUNT_EUR);
const planTicksSchema = z.partialRecord(z.enum(PLAN_STEPS), z.boolean());

/** What the user recorded about a favourite. */
export const favouriteDetailsSchema = z.object({
  note: z.string().nullable(),
  target_price_eur: z.number().nullable().describe('The favourites mail reports a starting price that falls to it.'),
  offer_limit_eur: z.number().nullable().describe('The most that the user intends to bid.'),
  plan_ticks: planTicksSchema.describe('True for each completed step of the plan.'),
});
export type FavouriteDetails = z.infer<typeof favouriteDetailsSchema>;

export const EMPTY_FAVOURITE_DETAILS: FavouriteDetails = {
  note: null,
  target_price_eur: null,
  offer_limit_eur: null,
  plan_ticks: {},
};

export const favouriteSchema = z.object({
  property_id: z.guid(),
  created_at: z.iso.datetime(),
  ...favouriteDetailsSchema.shape,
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

export const updateFavourite = {
  method: 'PATCH',
  url: '/favourites/:id',
  config: { access: 'user' },
  schema: {
    summary: 'Change the details of a favourite, adding it first if needed; an omitted field or step keeps its value',
    tags: ['Favourites'],
    params: paramsSchema,
    body: z.strictObject({
      note: noteSchema.transform((note) => note || null).nullish(),
      target_price_eur: priceSchema.nullish(),
      offer_limit_eur: priceSchema.nullish(),
      plan_ticks: planTicksSchema.optional(),
    }),
    response: { 200: favouriteSchema },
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

export const exportFavourites = {
  method: 'GET',
  url: '/favourites/export',
  config: { access: 'user' },
  schema: {
    summary: 'Get the favourites as a CSV file in the language of the account',
    tags: ['Favourites'],
    response: { 200: z.string() },
  },
} as const satisfies Contract;
