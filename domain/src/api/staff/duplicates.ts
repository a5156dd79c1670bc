import { z } from 'zod';
import { propertySchema } from '../../property.ts';
import type { Contract } from '../contract.ts';
import { createPageSchema, pageQuerySchema } from './common.ts';

const duplicatePairSchema = z.object({
  id: z.string(),
  lots: z.array(propertySchema.extend({ source_names: z.array(z.string()) })),
});
export type DuplicatePair = z.infer<typeof duplicatePairSchema>;

const pairSchema = z
  .object({ lot_id: z.guid().toLowerCase(), duplicate_id: z.guid().toLowerCase() })
  .refine((pair) => pair.lot_id !== pair.duplicate_id, 'Expected two different lots');

export const listDuplicates = {
  method: 'GET',
  url: '/staff/duplicates',
  config: { access: 'staff' },
  schema: {
    summary: 'List pairs of lots that are likely the same',
    tags: ['Staff'],
    querystring: pageQuerySchema,
    response: { 200: createPageSchema(duplicatePairSchema) },
  },
} as const satisfies Contract;

export const mergeLots = {
  method: 'POST',
  url: '/staff/duplicates/merge',
  config: { access: 'staff' },
  schema: {
    summary: 'Move the rounds, favourites, requests and links of duplicate_id to lot_id',
    tags: ['Staff'],
    body: pairSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const keepLotsApart = {
  method: 'POST',
  url: '/staff/duplicates/dismiss',
  config: { access: 'staff' },
  schema: {
    summary: 'Stop suggesting a pair',
    tags: ['Staff'],
    body: pairSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;
