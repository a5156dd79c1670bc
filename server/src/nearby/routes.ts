import { getNearbyPrices } from '@aste/domain/api/nearby-prices';
import { resolvePropertyId } from '../catalogue/resolve-property-id.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { compareNearbyPrices } from './compare-prices.ts';

export function registerNearbyPriceRoutes(api: Api, { db, now }: Pick<Services, 'db' | 'now'>): void {
  api.route({
    ...getNearbyPrices,
    async handler({ params }) {
      const propertyId = await resolvePropertyId(db, params.id);
      return { comparison: await compareNearbyPrices(db, propertyId, now()) };
    },
  });
}
