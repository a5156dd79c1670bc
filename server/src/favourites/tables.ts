import type { Timestamp } from '../db/column-types.ts';

export interface FavouriteTables {
  favourite: { user_id: string; property_id: string; created_at: Timestamp };
}
