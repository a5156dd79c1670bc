import { z } from 'zod';
import { boundsSchema } from '../geometry.ts';
import { propertySummarySchema } from '../property.ts';
import { searchSchema, SORTS } from '../search.ts';
import type { Contract } from './contract.ts';

export const PAGE_SIZE = 20;
export const MAX_MAP_POINTS = 500;

export const searchProperties = {
  method: 'POST',
  url: '/search_properties',
  schema: {
    summary: 'List the lots that match a search, 20 per page',
    tags: ['Search'],
    body: searchSchema
      .extend({
        bbox: boundsSchema.nullish(),
        sort: z.enum(SORTS).nullish(),
        cursor: z.string().max(500).nullish().describe('next_cursor of the previous page.'),
        page: z.int().min(1).max(1_000_000).nullish().describe('Page number, from 1. An alternative to cursor.'),
      })
      .refine(({ cursor, page }) => cursor == null || page == null, {
        path: ['page'],
        message: 'Expected either cursor or page, not both',
      })
      .nullish(),
    response: {
      200: z.object({
        items: z.array(propertySummarySchema),
        next_cursor: z.string().nullable(),
        total: z.int().optional().describe('Present when the request has no cursor.'),
      }),
    },
  },
} as const satisfies Contract;

const mapPointSchema = z.object({
  id: z.guid().nullable().describe('Null for a grid cell that holds several lots.'),
  lat: z.number(),
  lng: z.number(),
  starting_price_eur: z.number().describe('For a grid cell, the lowest price in it.'),
  count: z.int(),
  position: propertySummarySchema.shape.position.nullable().describe('Null when count is above 1.'),
  bbox: boundsSchema.nullable().describe('The bounds of the lots in a grid cell. Null when count is 1.'),
});
export type MapPoint = z.infer<typeof mapPointSchema>;

export const getMapPoints = {
  method: 'POST',
  url: '/map_points',
  schema: {
    summary: 'List the matching lots inside a bounding box, as grid cells when there are over 500',
    tags: ['Search'],
    body: searchSchema.extend({ bbox: boundsSchema }),
    response: {
      200: z.object({
        points: z.array(mapPointSchema),
        total: z.int().describe('The sum of count over points.'),
        truncated: z.boolean().describe('True when points are grid cells.'),
      }),
    },
  },
} as const satisfies Contract;
