import { getNearbyPrices } from '@aste/domain/api/nearby-prices';
import { assertPropertyExists } from '../favourites/assert-property-exists.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { compareNearbyPrices } from './compare-prices.ts';

export function registerNearbyPriceRoutes(api: Api, { db, now }: Pick<Services, 'db' | 'now'>): void {
  api.route({
    ...getNearbyPrices,
    async handler({ params }) {
      await assertPropertyExists(db, params.id);
      return { comparison: await compareNearbyPrices(db, params.id, now()) };
    },
  });
}
