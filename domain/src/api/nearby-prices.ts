import { z } from 'zod';
import type { Contract } from './contract.ts';

const comparisonSchema = z
  .object({
    scope: z.enum(['city', 'province']),
    lot_count: z.int().describe('The number of other lots compared.'),
    lot_eur_per_m2: z.number(),
    median_eur_per_m2: z.number(),
    axis_min_eur_per_m2: z.number(),
    axis_max_eur_per_m2: z.number(),
    bin_counts: z.array(z.int()).describe('Lots in equal parts of the axis. The outer bins include those beyond it.'),
  })
  .describe('Auction starting prices, not market values.');
export type PriceComparison = z.infer<typeof comparisonSchema>;

export const getNearbyPrices = {
  method: 'GET',
  url: '/properties/:id/nearby_prices',
  schema: {
    summary: "Compare a lot's price per m² with at least ten of its kind in its town, else its province",
    tags: ['Catalogue'],
    params: z.object({ id: z.guid() }),
    response: { 200: z.object({ comparison: comparisonSchema.nullable() }) },
  },
} as const satisfies Contract;
