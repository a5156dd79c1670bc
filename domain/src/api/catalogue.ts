import { z } from 'zod';
import { propertySchema } from '../property.ts';
import type { Contract } from './contract.ts';

export const getProperty = {
  method: 'GET',
  url: '/properties/:id',
  schema: {
    summary: 'Get a lot with all of its auctions',
    tags: ['Catalogue'],
    params: z.object({ id: z.guid() }),
    response: { 200: propertySchema },
  },
} as const satisfies Contract;

export const listCourts = {
  method: 'GET',
  url: '/courts',
  schema: {
    summary: 'List the courts that have lots in the catalogue',
    tags: ['Catalogue'],
    response: { 200: z.object({ items: z.array(z.string()) }) },
  },
} as const satisfies Contract;
