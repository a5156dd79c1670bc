import type { Favourite } from '@aste/domain/api/favourites';
import { findProperties } from '../catalogue/find-properties.ts';
import type { Database } from '../db/database.ts';

/** Returns a user's favourites, newest first, without those whose lot was deleted. */
export async function findFavourites(db: Database, userId: string): Promise<Favourite[]> {
  const favourites = await db
    .selectFrom('favourite')
    .select(['property_id', 'created_at'])
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .orderBy('property_id')
    .execute();
  const propertyIds = favourites.map((favourite) => favourite.property_id);
  const properties = await findProperties(db, propertyIds);
  const propertiesById = new Map(properties.map((property) => [property.id, property]));

  return favourites.flatMap((favourite) => {
    const property = propertiesById.get(favourite.property_id);
    return property ? [{ ...favourite, property }] : [];
  });
}
