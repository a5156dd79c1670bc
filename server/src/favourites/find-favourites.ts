import type { Favourite } from '@aste/domain/api/favourites';
import { findProperties } from '../catalogue/find-properties.ts';
import type { Database } from '../db/database.ts';
import { CURRENT_PLAN_TICKS } from './favourite-details.ts';

/** Returns a user's favourites, or only that of `propertyId`: newest first, without those whose lot was deleted. */
export async function findFavourites(db: Database, userId: string, propertyId?: string): Promise<Favourite[]> {
  const query = db
    .selectFrom('favourite')
    .leftJoin('favourite_details as details', (join) =>
      join
        .onRef('details.user_id', '=', 'favourite.user_id')
        .onRef('details.property_id', '=', 'favourite.property_id'),
    )
    .select(['favourite.property_id', 'created_at', 'note', 'target_price_eur', 'offer_limit_eur'])
    .select(CURRENT_PLAN_TICKS.as('plan_ticks'))
    .where('favourite.user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .orderBy('favourite.property_id');
  const favourites = await (propertyId ? query.where('favourite.property_id', '=', propertyId) : query).execute();
  const propertyIds = favourites.map((favourite) => favourite.property_id);
  const properties = await findProperties(db, propertyIds);
  const propertiesById = new Map(properties.map((property) => [property.id, property]));

  return favourites.flatMap((favourite) => {
    const property = propertiesById.get(favourite.property_id);
    return property ? [{ ...favourite, plan_ticks: favourite.plan_ticks ?? {}, property }] : [];
  });
}
